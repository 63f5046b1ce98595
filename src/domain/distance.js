import turfDistance from '@turf/distance';

/** @import { Point } from '../services/map/mapProps' */

/**
 * @param {Point} start
 * @param {Point} end
 * @returns {number} The haversine distance.
 */
export function calculateDistanceMeters(start, end) {
  return turfDistance([start.lon, start.lat], [end.lon, end.lat], { units: 'meters' });
}
