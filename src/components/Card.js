import { StyleSheet, View } from 'react-native';

import { radii, spacing, useStyles } from '../theme';

/** @param {import('react-native').ViewProps} props */
export default function Card({ style, ...props }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...props} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: `0 1px 4px ${colors.cardShadow}`,
    },
  });
