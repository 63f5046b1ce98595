import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import { formatError } from '../i18n/format';
import { radii, spacing, useStyles } from '../theme';
import { playErrorHaptic } from './haptics';
import IconCircle from './IconCircle';
import ListRow from './ListRow';

const TOAST_DURATION_MS = 4_000;
const ICON_BY_TONE = {
  success: 'checkmark',
  info: 'notifications',
  warning: 'alert',
  danger: 'alert',
};
const TOAST_CONFIG = { default: ({ props, hide }) => <ToastCard {...props} onHide={hide} /> };

/**
 * Shows a message above every screen and announces it to screen readers. A modal covers it, so
 * sheets and dialogs show their errors inline.
 * @param {{
 *   message: string,
 *   detail?: string,
 *   tone?: keyof typeof ICON_BY_TONE,
 *   onPress?: () => void,
 * }} toast
 * @returns {void}
 */
export function showToast(toast) {
  Toast.show({ type: 'default', props: toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

/**
 * @param {{ code?: string }} error
 * @returns {void}
 */
export function showErrorToast(error) {
  playErrorHaptic();
  showToast({ tone: 'danger', message: formatError(error) });
}

/** Renders the toasts; mounted once, above the navigator. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <ToastManager
      config={TOAST_CONFIG}
      duration={TOAST_DURATION_MS}
      topOffset={insets.top + spacing.sm}
      showProgressBar={false}
      // The default modal blocks touches on the screen under the toast.
      useModal={false}
    />
  );
}

function ToastCard({ message, detail, tone = 'success', onPress, onHide }) {
  const styles = useStyles(createStyles);

  function handlePress() {
    onHide();
    onPress?.();
  }

  return (
    <Animated.View entering={FadeInUp} style={styles.card}>
      <ListRow
        title={message}
        subtitle={detail}
        leading={<IconCircle name={ICON_BY_TONE[tone]} tone={tone} size={32} />}
        onPress={handlePress}
      />
    </Animated.View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      alignSelf: 'stretch',
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: `0 6px 24px ${colors.shadow}`,
    },
  });
