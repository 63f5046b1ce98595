import { apiClient } from './client';
import { formatPointsParameter } from './drivingRoute';

/** @import { UseQueryOptions } from '@tanstack/react-query' */
/** @import { Estimate, EstimateList } from './schema' */

export const ESTIMATES_QUERY_KEY = ['estimates'];

/**
 * @param {string} cityId
 * @param {{ lat: number, lon: number }[]} stops The pickup, then the drop-offs.
 * @returns {UseQueryOptions<EstimateList>} Prices for every class and mover count.
 */
export function createEstimatesQuery(cityId, stops) {
  const params = { cityId, points: formatPointsParameter(stops) };
  return {
    queryKey: [...ESTIMATES_QUERY_KEY, params],
    queryFn: async ({ signal }) => (await apiClient.get('/estimates', { params, signal })).data,
  };
}

/**
 * @param {EstimateList | undefined} estimateList
 * @param {Pick<Estimate, 'vehicleClass' | 'moverCount'>} selection
 * @returns {Estimate | undefined}
 */
export function findEstimate(estimateList, { vehicleClass, moverCount }) {
  return estimateList?.estimates.find(
    (estimate) => estimate.vehicleClass === vehicleClass && estimate.moverCount === moverCount,
  );
}
