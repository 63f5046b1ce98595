import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ToastHost';
import { useServices } from './useServices';

/**
 * Returns a function that asks for the location permission and resolves to the phone's position.
 * It explains a refusal or a failure to the customer and then resolves to null.
 * @returns {() => Promise<{ lat: number, lon: number } | null>}
 */
export function useCurrentPosition() {
  const { t } = useTranslation();
  const { locationService, linkService } = useServices();

  return async function requestPosition() {
    if ((await locationService.requestPermission()) !== 'granted') {
      showToast({
        tone: 'warning',
        message: t('location.denied'),
        detail: t('location.deniedDetail'),
        onPress: () => linkService.openSettings(),
      });
      return null;
    }
    const position = await locationService.getCurrentPosition();
    if (!position) showToast({ tone: 'warning', message: t('location.unavailable') });
    return position;
  };
}
