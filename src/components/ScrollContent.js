import { ScrollView } from 'react-native';

import { spacing } from '../theme';

export const CONTENT_STYLE = {
  flexGrow: 1,
  gap: spacing.md,
  padding: spacing.lg,
  paddingTop: spacing.xs,
};

/**
 * The scrolling body of a screen, with the gutter and the gap between cards.
 * @param {import('react-native').ScrollViewProps} props
 */
export default function ScrollContent(props) {
  return <ScrollView contentContainerStyle={CONTENT_STYLE} {...props} />;
}
