import { calculateDistanceMeters } from './distance';

/** @import { City } from '../api/schema' */

/**
 * Suggests a city for a position. The server alone decides whether an address is served.
 * @param {City[]} cities
 * @param {{ lat: number, lon: number }} point
 * @returns {City | undefined} The city that contains `point`, else the nearest one whose suburbs do.
 */
export function findCityAtPoint(cities, point) {
  const getDistanceKm = (city) =>
    calculateDistanceMeters({ lat: city.centerLat, lon: city.centerLon }, point) / 1000;
  const [nearestCity] = cities
    .filter((city) => getDistanceKm(city) <= city.suburbRadiusKm)
    .sort((first, second) => getDistanceKm(first) - getDistanceKm(second));
  return cities.find((city) => isInsideBbox(city.bbox, point)) ?? nearestCity;
}

function isInsideBbox([minLon, minLat, maxLon, maxLat], { lat, lon }) {
  return lon >= minLon && lon <= maxLon && lat >= minLat && lat <= maxLat;
}
