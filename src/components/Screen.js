import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useStyles, useTheme } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

/**
 * A screen with a title bar, kept clear of the system bars and the keyboard. A screen without
 * `onBack` is a tab, whose bottom inset belongs to the tab bar.
 * @param {{
 *   title: string,
 *   onBack?: () => void,
 *   headerAction?: import('react').ReactNode,
 *   footer?: import('react').ReactNode,
 *   background?: 'background' | 'surface',
 *   children: import('react').ReactNode,
 * }} props
 */
export default function Screen({
  title,
  onBack,
  headerAction,
  footer,
  background = 'background',
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = onBack ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the bottom inset, so the inset is not added to its height.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors[background] }]}
    >
      <View style={styles.header}>
        <View style={styles.headerSide}>
          {onBack && (
            <IconButton icon="chevron-back" size={24} label={t('common.back')} onPress={onBack} />
          )}
        </View>
        <Text
          variant="headline"
          align="center"
          role="heading"
          numberOfLines={2}
          style={styles.fill}
        >
          {title}
        </Text>
        <View style={styles.headerSide}>{headerAction}</View>
      </View>
      <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 52,
      paddingHorizontal: spacing.sm,
    },
    headerSide: { width: sizes.touchTarget },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
