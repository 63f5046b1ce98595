import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useStyles } from '../theme';
import BrandHeader from './BrandHeader';
import Text from './Text';

// The space that an error or a notice needs under the focused field's caret.
const FIELD_MESSAGE_HEIGHT = 80;

/**
 * A form under the brand's artwork, for the screens outside the navigator. `footer` stays above
 * the keyboard, and the focused field above `footer`.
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
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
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
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </View>
      </KeyboardStickyView>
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
