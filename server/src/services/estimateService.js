import { LIMITS } from '../domain/limits.js';
import { calculateCost, calculateExtraHalfHourRub, estimateHours } from '../domain/pricing.js';
import { calculateDistanceMeters, classifyPoint } from '../domain/serviceArea.js';
import { ApiError } from '../errors.js';
import { getCity } from './cityService.js';
import { getNextDiscount } from './referralService.js';
import { getRoute } from './routeService.js';
import { listCurrentTariffs } from './tariffService.js';

/** @import { Context } from '../app.js' */
/** @import { Point } from '../domain/serviceArea.js' */
/** @import { Tariff } from './tariffService.js' */

/**
 * @typedef {object} Trip
 * @property {(Point & { inCity: boolean, kmOutsideCity: number })[]} stops
 * @property {number} suburbKm
 * @property {import('./routeService.js').DrivingRoute} route
 * @property {Tariff[]} tariffs
 */

const MOVER_COUNTS = Array.from({ length: LIMITS.maxMoverCount + 1 }, (_, index) => index);

function assertDropoffDistances([pickup, ...dropoffs]) {
  const dropoffIndex = dropoffs.findIndex(
    (dropoff) => calculateDistanceMeters(pickup, dropoff) <= LIMITS.minDropoffDistanceMeters,
  );
  if (dropoffIndex !== -1) {
    const pointIndex = dropoffIndex + 1;
    const message = `Point ${pointIndex} is within ${LIMITS.minDropoffDistanceMeters} m of the pickup`;
    throw new ApiError('dropoff_too_close', message, { pointIndex });
  }
}

/**
 * Validates the points of an estimate or an order, and loads what its price depends on.
 * @param {Context} context
 * @param {string} cityId
 * @param {Point[]} points The pickup, then the drop-offs. Other properties are kept in `stops`.
 * @returns {Promise<Trip>}
 */
export async function planTrip(context, cityId, points) {
  const city = await getCity(context.db, cityId);
  assertDropoffDistances(points);
  const route = await getRoute(context, city, points);
  const tariffs = await listCurrentTariffs(context, city);
  if (tariffs.length === 0) {
    throw new ApiError('tariff_unavailable', `No tariff is in force in ${cityId}`);
  }

  const stops = points.map((point) => {
    const { inCity, kmOutsideCity } = classifyPoint(city, point);
    return { ...point, inCity, kmOutsideCity };
  });
  const suburbKm = stops.reduce((sum, stop) => sum + stop.kmOutsideCity, 0);
  return { stops, suburbKm, route, tariffs };
}

/**
 * @param {Trip} trip
 * @param {{ tariff: Tariff, moverCount: number, discountPercent: number }} options
 * @returns {import('../domain/pricing.js').Cost}
 */
export function estimateTripCost(
  { stops, suburbKm, route },
  { tariff, moverCount, discountPercent },
) {
  const hours = estimateHours({
    driveSeconds: route.durationSeconds,
    stopCount: stops.length,
    moverCount,
  });
  return calculateCost({ tariff, moverCount, suburbKm, discountPercent }, hours);
}

/**
 * Prices a trip for every vehicle class and mover count.
 * @param {Context} context
 * @param {string} customerId
 * @param {{ cityId: string, points: Point[] }} request
 * @returns {Promise<{ estimates: object[], route: object, discountPercent: number }>}
 */
export async function listEstimates(context, customerId, { cityId, points }) {
  const trip = await planTrip(context, cityId, points);
  const { discountPercent } = await getNextDiscount(context.db, customerId);
  const estimates = trip.tariffs.flatMap((tariff) =>
    MOVER_COUNTS.map((moverCount) => ({
      vehicleClass: tariff.vehicleClass,
      moverCount,
      cost: estimateTripCost(trip, { tariff, moverCount, discountPercent }),
      extraHalfHourRub: calculateExtraHalfHourRub({ tariff, moverCount }),
    })),
  );
  return { estimates, route: trip.route, discountPercent };
}
