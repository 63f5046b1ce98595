import { StyleSheet, View } from 'react-native';

import { spacing, useStyles } from '../theme';

/**
 * The bar that holds a screen's main button.
 * @param {{ bottomInset?: number, children: import('react').ReactNode }} props
 */
export default function ScreenFooter({ bottomInset = 0, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{children}</View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
