import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';
import KeyboardForm from './KeyboardForm';
import ScreenFooter from './ScreenFooter';
import ScreenHeader from './ScreenHeader';
import { CONTENT_STYLE } from './ScrollContent';

/**
 * A screen of fields under a title bar. `footer` is its button, which stays above the keyboard.
 * @param {{
 *   title: string,
 *   onBack: () => void,
 *   footer: import('react').ReactNode,
 *   children: import('react').ReactNode,
 * }} props
 */
export default function FormScreen({ title, onBack, footer, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.screen}>
      <ScreenHeader title={title} onBack={onBack} />
      <KeyboardForm
        contentContainerStyle={CONTENT_STYLE}
        footer={<ScreenFooter>{footer}</ScreenFooter>}
      >
        {children}
      </KeyboardForm>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
  });
