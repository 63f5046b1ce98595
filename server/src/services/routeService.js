import { approximateRoute } from '../domain/approximateRoute.js';
import { classifyPoint } from '../domain/serviceArea.js';
import { ApiError } from '../errors.js';

/**
 * @typedef {object} DrivingRoute
 * @property {number} durationSeconds
 * @property {number} distanceMeters
 * @property {string} polyline
 * @property {boolean} isApproximate
 */

async function findEngineRoute({ routingEngine, logger }, points) {
  try {
    return await routingEngine?.findRoute(points.map(({ lat, lon }) => ({ lat, lon })));
  } catch (error) {
    logger.warn({ err: error }, 'Routing engine failed; using an approximate route');
    return null;
  }
}

/**
 * Returns the drive through points of a city's service area. It is approximate when the routing
 * engine is unset, fails or finds no route.
 * @param {import('../app.js').Context} context
 * @param {import('../domain/serviceArea.js').City} city
 * @param {import('../domain/serviceArea.js').Point[]} points The pickup, then the drop-offs.
 * @returns {Promise<DrivingRoute>}
 */
export async function getRoute(context, city, points) {
  const pointIndex = points.findIndex((point) => !classifyPoint(city, point).inServiceArea);
  if (pointIndex !== -1) {
    const message = `Point ${pointIndex} is outside the service area of ${city.id}`;
    throw new ApiError('address_outside_service_area', message, { pointIndex });
  }

  const engineRoute = await findEngineRoute(context, points);
  if (!engineRoute) {
    return { ...approximateRoute(points), isApproximate: true };
  }
  return {
    durationSeconds: Math.round(engineRoute.durationSeconds),
    distanceMeters: Math.round(engineRoute.distanceMeters),
    polyline: engineRoute.polyline,
    isApproximate: false,
  };
}
