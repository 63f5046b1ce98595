import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { activeOrdersQuery } from '../../api/orderQueries';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import PullToRefresh from '../../components/PullToRefresh';
import Text from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCities } from '../../hooks/useReferenceData';
import { spacing } from '../../theme';
import OrderCard from './OrderCard';
import OrderCardSkeleton from './OrderCardSkeleton';
import { createOrderSections } from './orderSections';

const MOUNTED_SCREEN_COUNT = 7;

/** @param {{ history: import('@tanstack/react-query').UseInfiniteQueryResult }} props */
export default function OrderList({ history }) {
  const { t } = useTranslation();
  const cities = useCities();
  // An order scheduled long ago can be active without being on a loaded page of the history.
  const activeOrders = useQuery(activeOrdersQuery);
  const sections = useMemo(
    () => createOrderSections([...(activeOrders.data ?? []), ...history.data], { cities, t }),
    [activeOrders.data, history.data, cities, t],
  );

  function loadNextPage() {
    const canLoad = history.hasNextPage && !history.isFetchingNextPage;
    if (canLoad && !history.isFetchNextPageError) history.fetchNextPage();
  }

  return (
    <SectionList
      testID="order-list"
      sections={sections}
      renderItem={renderOrder}
      renderSectionHeader={renderSectionTitle}
      stickySectionHeadersEnabled={false}
      windowSize={MOUNTED_SCREEN_COUNT}
      onEndReached={loadNextPage}
      refreshControl={<PullToRefresh queries={[history, activeOrders]} />}
      ListEmptyComponent={NoOrders}
      ListFooterComponent={<NextPageStatus history={history} />}
      contentContainerStyle={styles.content}
    />
  );
}

function renderOrder({ item: order }) {
  return (
    <View style={styles.row}>
      <OrderCard order={order} />
    </View>
  );
}

function renderSectionTitle({ section }) {
  return (
    <Text
      variant="callout"
      weight="semibold"
      color="textSecondary"
      role="heading"
      style={styles.sectionTitle}
    >
      {section.title}
    </Text>
  );
}

function NoOrders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('orders.emptyTitle')}
      message={t('orders.emptyMessage')}
    >
      <Button title={t('orders.emptyAction')} onPress={() => navigation.navigate('Home')} />
    </EmptyState>
  );
}

function NextPageStatus({ history }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!history.hasNextPage || !isOnline) return null;
  if (!history.isFetchNextPageError || history.isFetchingNextPage) return <OrderCardSkeleton />;
  return (
    <Notice
      tone="danger"
      message={t('orders.nextPageFailed')}
      onPress={() => history.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
  sectionTitle: { padding: spacing.xs, paddingBottom: spacing.sm },
});
