import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import VanScene from './artwork/VanScene';
import Text from './Text';

/**
 * Artwork, a title and what to do next. `children` are the buttons.
 * @param {{
 *   icon: string,
 *   tone?: import('../theme/colors').Tone,
 *   title: string,
 *   message: string,
 *   children?: import('react').ReactNode,
 * }} props
 */
export default function EmptyState({ icon, tone = 'success', title, message, children }) {
  return (
    <View style={styles.container}>
      <VanScene icon={icon} tone={tone} />
      <Text variant="heading" align="center" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text variant="callout" color="textSecondary" align="center">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
