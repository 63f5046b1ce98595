import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ToastHost';
import { useServices } from './useServices';

/** @returns {(phoneE164: string) => Promise<void>} Opens the dialer, or shows the number. */
export function usePhoneCall() {
  const { t } = useTranslation();
  const { linkService } = useServices();

  return async function callPhone(phoneE164) {
    try {
      await linkService.openUrl(`tel:${phoneE164}`);
    } catch {
      showToast({ tone: 'warning', message: t('common.callFailed', { phone: phoneE164 }) });
    }
  };
}
