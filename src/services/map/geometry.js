import polyline from '@mapbox/polyline';

/** @import { Point } from './mapProps' */

/**
 * @param {string} encodedPolyline Precision 5.
 * @returns {Point[]}
 */
export function decodePolyline(encodedPolyline) {
  return polyline.decode(encodedPolyline).map(([lat, lon]) => ({ lat, lon }));
}

/**
 * @param {string | null | undefined} encodedPolyline Precision 5.
 * @returns {object} A GeoJSON FeatureCollection, empty unless the route has two points or more.
 */
export function createRouteCollection(encodedPolyline) {
  const geometry = polyline.toGeoJSON(encodedPolyline ?? '');
  const isLine = geometry.coordinates.length >= 2;
  return {
    type: 'FeatureCollection',
    features: isLine ? [{ type: 'Feature', geometry, properties: {} }] : [],
  };
}

/**
 * @param {Point[]} points Their other fields become the features' properties.
 * @returns {object} A GeoJSON FeatureCollection.
 */
export function createPointCollection(points) {
  return {
    type: 'FeatureCollection',
    features: points.map(({ lat, lon, ...properties }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties,
    })),
  };
}

/**
 * @param {number | null | undefined} heading Degrees clockwise from north.
 * @returns {boolean}
 */
export function isHeadingWest(heading) {
  return heading > 180 && heading < 360;
}
