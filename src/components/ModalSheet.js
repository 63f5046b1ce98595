import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useStyles } from '../theme';
import IconButton from './IconButton';
import ModalWindow from './ModalWindow';
import Sheet from './Sheet';
import Text from './Text';

/**
 * A sheet over a dimmed screen. A swipe down, the backdrop and Android's Back call `onClose`.
 * It does not avoid the keyboard: text input belongs on a `FormScreen`.
 * @param {{
 *   isVisible: boolean,
 *   onClose: () => void,
 *   title: string,
 *   children: import('react').ReactNode,
 * }} props
 */
export default function ModalSheet({ isVisible, onClose, title, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <ModalWindow isVisible={isVisible} onClose={onClose} label={title}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <Sheet enablePanDownToClose onClose={onClose} topInset={insets.top + spacing.lg}>
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              <View style={styles.header}>
                <Text variant="heading" role="heading" style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </Sheet>
      </GestureHandlerRootView>
    </ModalWindow>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
    header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  });
