/** @import { City } from '../api/schema' */

const KM_PER_DEGREE = 111.2;

/**
 * Suggests a city for a position. The server alone decides whether an address is served.
 * @param {City[]} cities
 * @param {{ lat: number, lon: number }} point
 * @returns {City | undefined} The city that contains `point`, else the nearest one whose suburbs do.
 */
export function findCityAtPoint(cities, point) {
  const [nearestCity] = cities
    .filter((city) => estimateDistanceKm(city, point) <= city.suburbRadiusKm)
    .sort((first, second) => estimateDistanceKm(first, point) - estimateDistanceKm(second, point));
  return cities.find((city) => isInsideBbox(city.bbox, point)) ?? nearestCity;
}

function isInsideBbox([minLon, minLat, maxLon, maxLat], { lat, lon }) {
  return lon >= minLon && lon <= maxLon && lat >= minLat && lat <= maxLat;
}

// The equirectangular approximation, which is accurate enough at the scale of a city.
function estimateDistanceKm({ centerLat, centerLon }, { lat, lon }) {
  const longitudeScale = Math.cos((centerLat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(lat - centerLat, (lon - centerLon) * longitudeScale);
}
