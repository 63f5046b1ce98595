import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';

/**
 * The scrolling body of a screen, with the gutter and the gap between cards.
 * @param {import('react-native').ScrollViewProps} props
 */
export default function ScrollContent(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
