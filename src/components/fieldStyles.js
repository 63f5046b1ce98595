import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../theme';

/**
 * @param {import('../theme/colors').Colors} colors
 * @returns {Record<string, import('react-native').ViewStyle>} The container and frame of a form field.
 */
export function createFieldStyles(colors) {
  return StyleSheet.create({
    field: { gap: spacing.xs },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      borderWidth: 2,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.danger },
  });
}
