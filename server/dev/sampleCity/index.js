import polyline from '@mapbox/polyline';
import { featureCollection, lineString, point, polygon } from '@turf/helpers';

import { calculateDistanceMeters, getCityCenter } from '../../src/domain/serviceArea.js';
import { getLengthMeters, getSegments } from './geometry.js';
import { listHouses } from './houses.js';
import { convertToPoint, convertToPosition } from './projection.js';
import { createRoadGraph } from './roadGraph.js';
import { canals, findArea, mainRoads, naturalAreas, urbanAreas } from './schematic.js';
import { generateStreets } from './streetGenerator.js';

/** @import { City, Point } from './projection.js' */

const VAN_SPEED_METERS_PER_SECOND = 6.2;

const { minorStreets, driveways, lawns } = generateStreets();
const houses = mainRoads
  .filter((road) => road.houses)
  .flatMap(listHouses)
  .filter(({ position }) => !findArea(naturalAreas, position));

/**
 * @param {City} city
 * @returns {{ locality: string, street: string, house: string, lat: number, lon: number }[]}
 */
export function createSampleAddresses(city) {
  return houses.map(({ street, house, position }) => ({
    locality: findArea(urbanAreas, position)?.name || city.name,
    street,
    house,
    ...convertToPoint(city, position),
  }));
}

/**
 * @param {City} city
 * @returns {object} A GeoJSON FeatureCollection whose features have a `kind`, and a `name`
 *   or `house_num` as in Mapbox's tiles.
 */
export function createBaseMap(city) {
  function convertToCoordinates(position) {
    const { lat, lon } = convertToPoint(city, position);
    return [lon, lat];
  }

  return featureCollection([
    ...[...lawns, ...naturalAreas].map(({ kind, name, positions }) =>
      polygon([positions.map(convertToCoordinates)], { kind, name }),
    ),
    ...[...canals, ...driveways, ...minorStreets, ...mainRoads].map(({ kind, name, positions }) =>
      lineString(positions.map(convertToCoordinates), { kind, name }),
    ),
    ...houses.map(({ house, position }) =>
      point(convertToCoordinates(position), { kind: 'house', house_num: house }),
    ),
  ]);
}

/**
 * Creates a routing engine over the sample roads of the city nearest to a route's first point.
 * @param {City[]} cities
 * @returns {{ findRoute: (points: Point[]) => Promise<{ durationSeconds: number, distanceMeters: number, polyline: string }> }}
 */
export function createSampleRoutingEngine(cities) {
  const roadGraph = createRoadGraph([...mainRoads, ...minorStreets]);

  async function findRoute(points) {
    const city = findNearestCity(cities, points[0]);
    const legs = getSegments(points.map((waypoint) => convertToPosition(city, waypoint)));
    const path = legs.flatMap(({ start, end }) => roadGraph.findPath(start, end));
    const pathPoints = path.map((position) => convertToPoint(city, position));
    const distanceMeters = Math.round(getLengthMeters(path));
    return {
      durationSeconds: Math.round(distanceMeters / VAN_SPEED_METERS_PER_SECOND),
      distanceMeters,
      polyline: polyline.encode(pathPoints.map(({ lat, lon }) => [lat, lon])),
    };
  }

  return { findRoute };
}

/**
 * @param {City[]} cities
 * @param {Point} point
 * @returns {City}
 */
export function findNearestCity(cities, { lat, lon }) {
  const getCenterDistanceMeters = (city) =>
    calculateDistanceMeters({ lat, lon }, getCityCenter(city));
  return cities.reduce((nearest, city) =>
    getCenterDistanceMeters(city) < getCenterDistanceMeters(nearest) ? city : nearest,
  );
}
