import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing, useStyles } from '../theme';
import IconCircle from './IconCircle';
import ModalWindow from './ModalWindow';
import Text from './Text';

/**
 * A centred question. `children` are its buttons; Android's Back calls `onClose`.
 * @param {{
 *   isVisible: boolean,
 *   onClose: () => void,
 *   icon: string,
 *   tone?: import('../theme/colors').Tone,
 *   title: string,
 *   message: string,
 *   children: import('react').ReactNode,
 * }} props
 */
export default function Dialog({ isVisible, onClose, icon, tone, title, message, children }) {
  const styles = useStyles(createStyles);
  return (
    <ModalWindow isVisible={isVisible} onClose={onClose} label={title}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content} bounces={false}>
        <View style={styles.dialog} onAccessibilityEscape={onClose}>
          <IconCircle name={icon} tone={tone} size={56} />
          <Text variant="heading" align="center" role="heading">
            {title}
          </Text>
          <Text variant="callout" color="textSecondary" align="center">
            {message}
          </Text>
          <View style={styles.actions}>{children}</View>
        </View>
      </ScrollView>
    </ModalWindow>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
    dialog: {
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.lg,
      paddingTop: spacing.xl,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
  });
