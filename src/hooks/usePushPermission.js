import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

/**
 * The notification permission, read again whenever the app returns to the foreground.
 * `requestPermission` shows the system prompt, which only an undetermined permission has.
 * @returns {{ status?: 'granted' | 'denied' | 'undetermined', requestPermission: () => void }}
 */
export function usePushPermission() {
  const { t } = useTranslation();
  const { pushService } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => pushService.getPermissionStatus(),
    networkMode: 'always',
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => pushService.register({ channelName: t('push.channelName') }),
    onSettled: () => refetch(),
  });
  return { status, requestPermission };
}
