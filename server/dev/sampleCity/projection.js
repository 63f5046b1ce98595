/** @import { Position } from './geometry.js' */
/** @typedef {{ name: string, centerLat: number, centerLon: number }} City */
/** @typedef {{ lat: number, lon: number }} Point */

const METERS_PER_LATITUDE_DEGREE = 111_195;

/**
 * @param {City} city
 * @param {Position} position
 * @returns {Point} Rounded to about one meter.
 */
export function convertToPoint(city, [x, y]) {
  return {
    lat: roundDegrees(city.centerLat + y / METERS_PER_LATITUDE_DEGREE),
    lon: roundDegrees(city.centerLon + x / getMetersPerLongitudeDegree(city)),
  };
}

/**
 * @param {City} city
 * @param {Point} point
 * @returns {Position}
 */
export function convertToPosition(city, { lat, lon }) {
  return [
    (lon - city.centerLon) * getMetersPerLongitudeDegree(city),
    (lat - city.centerLat) * METERS_PER_LATITUDE_DEGREE,
  ];
}

function getMetersPerLongitudeDegree(city) {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((city.centerLat * Math.PI) / 180);
}

function roundDegrees(degrees) {
  return Math.round(degrees * 1e5) / 1e5;
}
