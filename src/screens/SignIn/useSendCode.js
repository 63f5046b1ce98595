import { useMutation } from '@tanstack/react-query';
import { addSeconds } from 'date-fns/addSeconds';

import { requestSignInCode } from '../../api/auth';
import { getServerTime } from '../../api/serverClock';
import { playErrorHaptic } from '../../components/haptics';
import { i18n } from '../../i18n';
import { formatDuration, formatError } from '../../i18n/format';

/** @typedef {{ phoneE164: string, resendAt: Date }} SentCode */

// The server stores this with the customer. Change it whenever the `signIn.consent` strings change.
const CONSENT_VERSION = '2027-01';

/**
 * @param {(sentCode: SentCode) => void} onSent
 * @returns {{ sendCode: (phoneE164: string) => void, isSending: boolean, errorMessage: string | null }}
 */
export function useSendCode(onSent) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: (phoneE164) => requestSignInCode({ phoneE164, consentVersion: CONSENT_VERSION }),
    onSuccess: ({ resendAfterSeconds }, phoneE164) =>
      onSent({ phoneE164, resendAt: addSeconds(getServerTime(), resendAfterSeconds) }),
    onError: playErrorHaptic,
  });
  return { sendCode: mutate, isSending: isPending, errorMessage: error && formatSendError(error) };
}

function formatSendError(error) {
  const retryAfterSeconds = error.details?.retryAfterSeconds;
  if (!retryAfterSeconds) return formatError(error);
  const duration = formatDuration(Math.ceil(retryAfterSeconds / 60));
  return i18n.t('signIn.retryAfter', { duration });
}
