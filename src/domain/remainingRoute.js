import polyline from '@mapbox/polyline';
import findNearestPointOnLine from '@turf/nearest-point-on-line';

/** @import { Point } from '../services/map/mapProps' */

const MAX_ROUTE_DEVIATION_METERS = 150;

/**
 * Removes the part of a route that lies behind `position`.
 * @param {string} routePolyline
 * @param {Point} position
 * @returns {string | null} A polyline that starts at `position`, or null if that is off the route.
 */
export function getRemainingRoute(routePolyline, { lat, lon }) {
  const line = polyline.toGeoJSON(routePolyline);
  const { dist: deviationMeters, index: segmentIndex } = findNearestPointOnLine(line, [lon, lat], {
    units: 'meters',
  }).properties;
  if (deviationMeters > MAX_ROUTE_DEVIATION_METERS) return null;

  const coordinates = [[lon, lat], ...line.coordinates.slice(segmentIndex + 1)];
  return polyline.fromGeoJSON({ type: 'LineString', coordinates });
}
