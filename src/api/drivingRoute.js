import { apiClient } from './client';

/** @import { Route } from './schema' */

/**
 * @param {string} cityId
 * @param {{ lat: number, lon: number }} start
 * @param {{ lat: number, lon: number }} end
 * @returns {Promise<Route>}
 */
export async function fetchDrivingRoute(cityId, start, end) {
  const points = formatPointsParameter([start, end]);
  const response = await apiClient.get('/route', { params: { cityId, points } });
  return response.data;
}

/**
 * @param {{ lat: number, lon: number }[]} points
 * @returns {string} The `points` query parameter: `lat,lon;lat,lon`.
 */
export function formatPointsParameter(points) {
  return points.map(({ lat, lon }) => `${lat},${lon}`).join(';');
}
