import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { orderHistoryQuery } from '../../api/orderQueries';
import OfflineBanner from '../../components/OfflineBanner';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Skeleton from '../../components/Skeleton';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { spacing } from '../../theme';
import OrderCardSkeleton from './OrderCardSkeleton';
import OrderList from './OrderList';

/** The customer's active and past orders. */
export default function OrdersScreen() {
  const { t } = useTranslation();
  const history = useInfiniteQuery(orderHistoryQuery);
  useRefetchOnFocus(history);

  return (
    <Screen title={t('tabs.Orders')}>
      {history.data ? (
        <>
          <OfflineBanner style={styles.banner} />
          <OrderList history={history} />
        </>
      ) : (
        <QueryFallback query={history} skeleton={<OrdersSkeleton />} />
      )}
    </Screen>
  );
}

function OrdersSkeleton() {
  return (
    <ScrollContent scrollEnabled={false}>
      <Skeleton width={80} height={17} />
      <OrderCardSkeleton />
      <OrderCardSkeleton />
      <OrderCardSkeleton />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
});
