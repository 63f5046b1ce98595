import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';
import ScreenFooter from './ScreenFooter';
import ScreenHeader from './ScreenHeader';

/**
 * A screen with a title bar. The keyboard shortens it, which suits a search field above a list;
 * forms use `FormScreen`. Without `onBack` it is a tab, whose bottom inset belongs to the tab bar.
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
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = onBack ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the bottom inset, so the inset is not added to its height.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <ScreenHeader title={title} onBack={onBack} action={headerAction} />
      <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer && <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
