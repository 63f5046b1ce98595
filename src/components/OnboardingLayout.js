import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useStyles } from '../theme';
import BrandHeader from './BrandHeader';
import KeyboardForm from './KeyboardForm';
import Text from './Text';

/**
 * A form under the brand's artwork, for the screens outside the navigator.
 * @param {{
 *   title: string,
 *   subtitle: string,
 *   headerAction?: import('react').ReactNode,
 *   footer: import('react').ReactNode,
 *   children: import('react').ReactNode,
 * }} props
 */
export default function OnboardingLayout({ title, subtitle, headerAction, footer, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <KeyboardForm
        footer={<View style={styles.footer}>{footer}</View>}
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <BrandHeader action={headerAction} />
        <View style={styles.form}>
          <View style={styles.introduction}>
            <Text variant="title" role="heading" maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
            <Text variant="callout" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          {children}
        </View>
      </KeyboardForm>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    statusBar: { backgroundColor: colors.primaryMuted },
    content: { flexGrow: 1 },
    form: {
      gap: spacing.lg,
      padding: spacing.lg,
      paddingTop: spacing.xl,
      paddingBottom: spacing.xs,
    },
    introduction: { gap: spacing.xs },
    footer: {
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      backgroundColor: colors.surface,
    },
  });
