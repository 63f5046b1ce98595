import { StyleSheet, View } from 'react-native';

import { radii, spacing, useStyles } from '../../theme';

/**
 * A tinted block inside a sheet.
 * @param {import('react-native').ViewProps} props
 */
export default function InsetCard({ style, ...props }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...props} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.surfaceMuted,
    },
  });
