import { useInfiniteQuery } from '@tanstack/react-query';

import { orderHistoryQuery } from '../api/orderQueries';
import { useCurrentCity } from './useReferenceData';

/** @returns {import('../api/schema').Order[]} The loaded orders in the current city, newest first. */
export function useCityOrders() {
  const city = useCurrentCity();
  const { data: orders = [] } = useInfiniteQuery({ ...orderHistoryQuery, staleTime: 5 * 60_000 });
  return orders.filter((order) => order.cityId === city.id);
}
