import { apiClient } from './client';

/** @import { Route } from './schema' */

/**
 * @param {string} cityId
 * @param {{ lat: number, lon: number }} start
 * @param {{ lat: number, lon: number }} end
 * @returns {Promise<Route>}
 */
export async function fetchDrivingRoute(cityId, start, end) {
  const points = `${start.lat},${start.lon};${end.lat},${end.lon}`;
  const response = await apiClient.get('/route', { params: { cityId, points } });
  return response.data;
}
