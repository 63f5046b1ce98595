import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { isOrderActive } from '../domain/orderStatus';
import { referralsQuery } from './customers';
import { ESTIMATES_QUERY_KEY } from './estimates';
import { fetchOrder, fetchOrderPage } from './orders';
import { PERSISTED_QUERY, queryClient } from './queryClient';

/** @import { UseQueryOptions } from '@tanstack/react-query' */
/** @import { Order } from './schema' */

const PAGE_SIZE = 20;

const getOrderQueryKey = (orderId) => ['order', orderId];

/** Every order, newest first. `data` is the orders of all loaded pages. */
export const orderHistoryQuery = infiniteQueryOptions({
  ...PERSISTED_QUERY,
  queryKey: ['orderHistory'],
  queryFn: async ({ pageParam }) => {
    const page = await fetchOrderPage({ cursor: pageParam, limit: PAGE_SIZE });
    return { ...page, orders: page.orders.map(getLatestVersion) };
  },
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: (history) => history.pages.flatMap((page) => page.orders),
});

/** The orders that have not ended, newest first. */
export const activeOrdersQuery = queryOptions({
  ...PERSISTED_QUERY,
  queryKey: ['activeOrders'],
  queryFn: async () => {
    const page = await fetchOrderPage({ isActive: true });
    return page.orders.map(getLatestVersion).filter(isOrderActive);
  },
});

/**
 * Starts from the copy in a cached list, so every listed order opens at once, also offline.
 * @param {string} orderId
 * @returns {UseQueryOptions<Order>}
 */
export function createOrderQuery(orderId) {
  return {
    queryKey: getOrderQueryKey(orderId),
    queryFn: async () => cacheOrder(await fetchOrder(orderId)),
    initialData: () => findCachedOrder(orderId),
    staleTime: 0,
  };
}

/**
 * @param {string} orderId
 * @returns {Order | undefined} The highest version of the order in any query.
 */
export function findCachedOrder(orderId) {
  const historyPages = queryClient.getQueryData(orderHistoryQuery.queryKey)?.pages ?? [];
  const copies = [
    queryClient.getQueryData(getOrderQueryKey(orderId)),
    ...(queryClient.getQueryData(activeOrdersQuery.queryKey) ?? []),
    ...historyPages.flatMap((page) => page.orders),
  ].filter((order) => order?.id === orderId);
  return copies.sort((first, second) => second.version - first.version)[0];
}

/**
 * Writes an order into every query that shows it, unless a higher version is cached.
 * @param {Order} receivedOrder
 * @returns {Order} The version that the cache now holds.
 */
export function cacheOrder(receivedOrder) {
  const previousOrder = findCachedOrder(receivedOrder.id);
  const order = getLatestVersion(receivedOrder);

  queryClient.setQueryData(getOrderQueryKey(order.id), order);
  queryClient.setQueryData(activeOrdersQuery.queryKey, (orders) =>
    orders ? replaceInActiveOrders(orders, order) : undefined,
  );
  queryClient.setQueryData(orderHistoryQuery.queryKey, (history) =>
    history ? replaceInHistory(history, order) : undefined,
  );

  const hasStartedOrEnded = !previousOrder || isOrderActive(previousOrder) !== isOrderActive(order);
  if (hasStartedOrEnded) {
    queryClient.invalidateQueries({ queryKey: activeOrdersQuery.queryKey });
    queryClient.invalidateQueries({ queryKey: orderHistoryQuery.queryKey });
    // The order may have taken, used or released a referral credit.
    queryClient.invalidateQueries({ queryKey: referralsQuery.queryKey });
    queryClient.invalidateQueries({ queryKey: ESTIMATES_QUERY_KEY });
  }
  return order;
}

function getLatestVersion(order) {
  const cachedOrder = findCachedOrder(order.id);
  return cachedOrder && cachedOrder.version > order.version ? cachedOrder : order;
}

function replaceInActiveOrders(orders, order) {
  return [order, ...orders.filter(({ id }) => id !== order.id)]
    .filter(isOrderActive)
    .sort((first, second) => second.orderNumber - first.orderNumber);
}

function replaceInHistory(history, order) {
  const pages = history.pages.map((page) => ({
    ...page,
    orders: page.orders.map((listedOrder) => (listedOrder.id === order.id ? order : listedOrder)),
  }));
  return { ...history, pages };
}
