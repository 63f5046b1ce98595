import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { useServerTime } from '../../hooks/useServerTime';

const TICK_INTERVAL_MS = 1_000;

/**
 * Counts down to `resendAt`, then offers a new code.
 * @param {{ resendAt: Date, isSending: boolean, onPress: () => void }} props
 */
export default function ResendButton({ resendAt, isSending, onPress }) {
  const { t } = useTranslation();
  const remainingSeconds = Math.ceil((resendAt - useServerTime(TICK_INTERVAL_MS)) / 1000);

  if (remainingSeconds > 0) {
    const title = t('signIn.code.resendIn', { seconds: remainingSeconds });
    return <Button variant="plain" title={title} disabled />;
  }
  return (
    <Button
      variant="outlined"
      icon="refresh"
      title={t('signIn.code.resend')}
      isLoading={isSending}
      onPress={onPress}
    />
  );
}
