import polyline from '@mapbox/polyline';
import { calculateDistanceMeters } from './serviceArea.js';

// Streets are longer than the straight line, and a van averages 30 km/h in city traffic.
const DETOUR_FACTOR = 1.4;
const SPEED_METERS_PER_SECOND = 30_000 / 3600;

/**
 * Estimates a drive from straight-line distances.
 * @param {import('./serviceArea.js').Point[]} points
 * @returns {{ durationSeconds: number, distanceMeters: number, polyline: string }}
 */
export function approximateRoute(points) {
  let distanceMeters = 0;
  for (let index = 1; index < points.length; index += 1) {
    distanceMeters += calculateDistanceMeters(points[index - 1], points[index]) * DETOUR_FACTOR;
  }
  return {
    durationSeconds: Math.round(distanceMeters / SPEED_METERS_PER_SECOND),
    distanceMeters: Math.round(distanceMeters),
    polyline: polyline.encode(points.map(({ lat, lon }) => [lat, lon])),
  };
}
