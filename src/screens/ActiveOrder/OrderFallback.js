import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useIsOnline } from '../../hooks/useIsOnline';
import TrackerSkeleton from './TrackerSkeleton';

/**
 * The screen while it has no order: loading, offline, failed or not found.
 * @param {{ query: import('@tanstack/react-query').UseQueryResult }} props
 */
export default function OrderFallback({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (isOnline && !query.isError) return <TrackerSkeleton />;
  return (
    <Screen title={t('activeOrder.title')} onBack={navigation.goBack}>
      <ScrollContent>
        {query.error?.code === 'not_found' ? (
          <EmptyState
            icon="search"
            tone="warning"
            title={t('errors.not_found')}
            message={t('activeOrder.notFound.message')}
          >
            <Button
              title={t('activeOrder.notFound.action')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Orders' })}
            />
          </EmptyState>
        ) : (
          <QueryFallback query={query} skeleton={null} />
        )}
      </ScrollContent>
    </Screen>
  );
}
