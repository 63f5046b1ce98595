import { queryOptions } from '@tanstack/react-query';

import { apiClient } from './client';
import { PUBLIC_QUERY } from './queryClient';

/** @import { UseQueryOptions } from '@tanstack/react-query' */
/** @import { Tariff } from './schema' */

const REFERENCE_STALE_TIME_MS = 10 * 60_000;

export const configQuery = queryOptions({
  ...PUBLIC_QUERY,
  queryKey: ['config'],
  queryFn: async () => (await apiClient.get('/config')).data,
  staleTime: REFERENCE_STALE_TIME_MS,
});

export const citiesQuery = queryOptions({
  ...PUBLIC_QUERY,
  queryKey: ['cities'],
  queryFn: async () => (await apiClient.get('/cities')).data.cities,
  staleTime: REFERENCE_STALE_TIME_MS,
});

/**
 * @param {string} cityId
 * @returns {UseQueryOptions<Tariff[]>} The tariffs in force, smallest class first.
 */
export function createTariffsQuery(cityId) {
  return {
    ...PUBLIC_QUERY,
    queryKey: ['tariffs', cityId],
    queryFn: async () => (await apiClient.get('/tariffs', { params: { cityId } })).data.tariffs,
  };
}
