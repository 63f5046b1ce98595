import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { registerDevice } from '../api/customers';
import { useIsOnline } from './useIsOnline';
import { usePushPermission } from './usePushPermission';
import { useServices } from './useServices';

/**
 * Asks for the notification permission once there is an order to be notified about. While it is
 * granted, keeps the device token and the app's language current on the server.
 * @param {{ hasActiveOrder: boolean }} options
 * @returns {void}
 */
export function useDeviceRegistration({ hasActiveOrder }) {
  const { t, i18n } = useTranslation();
  const { pushService } = useServices();
  const { status, requestPermission } = usePushPermission();
  const isOnline = useIsOnline();

  const { mutate: sendDeviceToken } = useMutation({
    mutationFn: async (locale) => {
      const token = await pushService.register({ channelName: t('push.channelName') });
      if (token) await registerDevice({ token, platform: pushService.platform, locale });
    },
  });

  useEffect(() => {
    if (hasActiveOrder && status === 'undetermined') requestPermission();
  }, [hasActiveOrder, status, requestPermission]);

  useEffect(() => {
    if (isOnline && status === 'granted') sendDeviceToken(i18n.language);
  }, [isOnline, status, i18n.language, sendDeviceToken]);
}
