import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import Notice from './Notice';

/**
 * Renders nothing while the server is reachable.
 * @param {{ message?: string, style?: import('react-native').ViewStyle }} props
 */
export default function OfflineBanner({ message, style }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={message ?? t('offline.savedData')}
      style={style}
    />
  );
}
