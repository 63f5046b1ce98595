import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { isOrderActive } from '../domain/orderStatus';
import { referralsQuery } from './customers';
import { ESTIMATES_QUERY_KEY } from './estimates';
import { fetchOrder, fetchOrderPage } from './orders';
import { PERSISTED_QUERY, queryClient } from './queryClient';

/** @import { UseQueryOptions } from '@tanstack/react-query' */
/** @import { Order } from './schema' */

const PAGE_SIZE = 20;
const ERROR_REFETCH_INTERVAL_MS = 5_000;

const statusListeners = new Set();

const getOrderQueryKey = (orderId) => ['order', orderId];

/** Every order, newest first. `data` is the orders of all loaded pages. */
export const orderHistoryQuery = infiniteQueryOptions({
  ...PERSISTED_QUERY,
  queryKey: ['orderHistory'],
  queryFn: async ({ pageParam }) => {
    const page = await fetchOrderPage({ cursor: pageParam, limit: PAGE_SIZE });
    const orders = page.orders.map(reconcileListedOrder);
    if (orders.some(isMissingFromActiveOrders)) invalidateQueries([activeOrdersQuery.queryKey]);
    return { ...page, orders };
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
    const { orders } = await fetchOrderPage({ isActive: true });
    await refetchEndedOrders(orders);
    return orders.map(reconcileListedOrder).filter(isOrderActive);
  },
  // No screen has a Retry button for this query, and the order sockets depend on it.
  refetchInterval: (query) => (query.state.error ? ERROR_REFETCH_INTERVAL_MS : false),
});

/**
 * Starts from the copy in a cached list, so every listed order opens at once, also offline.
 * @param {string} orderId
 * @returns {UseQueryOptions<Order>}
 */
export function createOrderQuery(orderId) {
  return {
    queryKey: getOrderQueryKey(orderId),
    queryFn: () => refetchOrder(orderId),
    initialData: () => findCachedOrder(orderId),
    staleTime: 0,
  };
}

/**
 * Always sends a request of its own, since one in flight may predate the change being fetched.
 * @param {string} orderId
 * @returns {Promise<Order>} The version that the cache now holds.
 */
export async function refetchOrder(orderId) {
  return cacheOrder(await fetchOrder(orderId));
}

/**
 * Refetches the order for the screen that shows it; while offline, the request waits.
 * @param {string} orderId
 * @returns {void}
 */
export function invalidateOrder(orderId) {
  invalidateQueries([getOrderQueryKey(orderId)]);
}

/**
 * Refetches what a failed order request may have changed: the price or, if only the response was
 * lost, the order lists.
 * @returns {void}
 */
export function invalidateOrderPlacement() {
  invalidateQueries([ESTIMATES_QUERY_KEY, activeOrdersQuery.queryKey, orderHistoryQuery.queryKey]);
}

/**
 * Writes an order into every query that shows it, unless a higher version is cached.
 * @param {Order} order
 * @returns {Order} The version that the cache now holds.
 */
export function cacheOrder(order) {
  const cachedOrder = findCachedOrder(order.id);
  if (cachedOrder && cachedOrder.version > order.version) return cachedOrder;

  queryClient.setQueryData(getOrderQueryKey(order.id), order);
  queryClient.setQueryData(activeOrdersQuery.queryKey, (orders) =>
    orders ? upsertOrder(orders, order).filter(isOrderActive) : undefined,
  );
  queryClient.setQueryData(orderHistoryQuery.queryKey, (history) =>
    history ? upsertInHistory(history, order) : undefined,
  );

  if (!cachedOrder) {
    invalidateQueries([activeOrdersQuery.queryKey, orderHistoryQuery.queryKey]);
  }
  if (!cachedOrder || isOrderActive(cachedOrder) !== isOrderActive(order)) {
    // The order may have taken, used or released a referral credit.
    invalidateQueries([referralsQuery.queryKey, ESTIMATES_QUERY_KEY]);
  }
  if (cachedOrder && cachedOrder.status !== order.status) {
    statusListeners.forEach((listener) => listener(order));
  }
  return order;
}

/**
 * Calls `listener` once for each status change of a cached order, whichever request brought it.
 * @param {(order: Order) => void} listener
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToStatusChanges(listener) {
  statusListeners.add(listener);
  return () => statusListeners.delete(listener);
}

function findCachedOrder(orderId) {
  const historyPages = queryClient.getQueryData(orderHistoryQuery.queryKey)?.pages ?? [];
  const copies = [
    queryClient.getQueryData(getOrderQueryKey(orderId)),
    ...getCachedActiveOrders(),
    ...historyPages.flatMap((page) => page.orders),
  ].filter((order) => order?.id === orderId);
  return copies.sort((first, second) => second.version - first.version)[0];
}

function getCachedActiveOrders() {
  return queryClient.getQueryData(activeOrdersQuery.queryKey) ?? [];
}

// True for an order that was placed on another phone.
function isMissingFromActiveOrders(order) {
  return isOrderActive(order) && !getCachedActiveOrders().some(({ id }) => id === order.id);
}

// A list can be newer or older than the other queries; the higher version wins in all of them.
function reconcileListedOrder(order) {
  const cachedOrder = findCachedOrder(order.id);
  return cachedOrder && cachedOrder.version !== order.version ? cacheOrder(order) : order;
}

// An order that ended while the app was closed is absent from the active list.
function refetchEndedOrders(activeOrders) {
  const activeIds = activeOrders.map(({ id }) => id);
  const endedOrders = getCachedActiveOrders().filter(({ id }) => !activeIds.includes(id));
  return Promise.allSettled(endedOrders.map(({ id }) => refetchOrder(id)));
}

function invalidateQueries(queryKeys) {
  queryKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
}

function upsertOrder(orders, order) {
  return [order, ...orders.filter(({ id }) => id !== order.id)].sort(
    (first, second) => second.orderNumber - first.orderNumber,
  );
}

// The order belongs to the first page that reaches down to its number; that page may not be loaded.
function upsertInHistory(history, order) {
  const targetPage = history.pages.find(
    ({ orders, nextCursor }) => !nextCursor || orders.at(-1).orderNumber <= order.orderNumber,
  );
  const pages = history.pages.map((page) =>
    page === targetPage ? { ...page, orders: upsertOrder(page.orders, order) } : page,
  );
  return { ...history, pages };
}
