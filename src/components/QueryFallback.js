import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { formatError } from '../i18n/format';
import Button from './Button';
import EmptyState from './EmptyState';

/**
 * Stands in for a query that has no data: the offline state, the error with Retry, or `skeleton`.
 * @param {{
 *   query: import('@tanstack/react-query').UseQueryResult,
 *   skeleton: import('react').ReactNode,
 * }} props
 */
export default function QueryFallback({ query, skeleton }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert"
        tone="danger"
        title={t('loadError.title')}
        message={formatError(query.error)}
      >
        <Button title={t('common.retry')} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return skeleton;
}
