import polyline from '@mapbox/polyline';
import { along } from '@turf/along';
import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { bearingToAzimuth } from '@turf/helpers';
import { length } from '@turf/length';
import { isCrewApproaching } from '../../src/domain/orderStatus.js';

const VAN_APPROACH = { lengthKm: 2.8, bearingOffset: 0 };
const LONE_MOVER_APPROACH = { lengthKm: 1.2, bearingOffset: 110 };
// Consecutive order numbers get clearly different directions of approach.
const BEARING_PER_ORDER = 137;
// The route starts farther out than the worker does, because its first stretch can be off-road.
const ORIGIN_DISTANCE_FACTOR = 1.5;
const HEADING_SPAN_KM = 0.02;

/**
 * Calculates where each crew member is. Movers ride in the van, except that the last of two or
 * more travels to the pickup alone.
 * @param {object} order An order with a crew.
 * @param {import('./scenarios.js').Step} step
 * @param {import('../../src/gateways/valhallaEngine.js').RoutingEngine} routingEngine
 * @returns {Promise<{ workerId: string, lat: number, lon: number, heading: number, etaSeconds?: number }[]>}
 */
export async function locateCrew(order, step, routingEngine) {
  const locateWorker = (approach) =>
    isCrewApproaching(order.status)
      ? locateBeforePickup({ order, step, approach, routingEngine })
      : locateAfterPickup(order, step);

  const loneMover = order.moverCount >= 2 ? order.crew.at(-1) : null;
  const vanLocation = await locateWorker(VAN_APPROACH);
  const loneMoverLocation = loneMover && (await locateWorker(LONE_MOVER_APPROACH));
  return order.crew.map((member) => ({
    workerId: member.id,
    ...(member === loneMover ? loneMoverLocation : vanLocation),
  }));
}

async function locateBeforePickup({ order, step, approach, routingEngine }) {
  const route = await routingEngine.findRoute([getOrigin(order, approach), order.pickup]);
  const progress = order.status === 'en_route' ? step.progress : 0;
  const location = locateOnRoute(route, progress, approach.lengthKm);
  // A late or waiting crew needs longer than the driving time.
  const etaSeconds = Math.max(location.etaSeconds, Math.round(step.remainingSeconds));
  return { ...location, etaSeconds };
}

function locateAfterPickup(order, step) {
  const route = { polyline: order.routePolyline, durationSeconds: order.routeDurationSeconds };
  if (order.status === 'in_progress') return locateOnRoute(route, step.progress);

  const { heading } = locateOnRoute(route, 0);
  return { lat: order.pickup.lat, lon: order.pickup.lon, heading };
}

function getOrigin({ pickup, orderNumber }, { lengthKm, bearingOffset }) {
  const origin = destination(
    [pickup.lon, pickup.lat],
    lengthKm * ORIGIN_DISTANCE_FACTOR,
    (orderNumber * BEARING_PER_ORDER + bearingOffset) % 360,
  );
  const [lon, lat] = origin.geometry.coordinates;
  return { lat, lon };
}

// `progress` spans the last `maxLengthKm` of the route. The ETA is the real driving time of the
// remaining distance, although the simulation is faster.
function locateOnRoute(route, progress, maxLengthKm = Infinity) {
  const line = polyline.toGeoJSON(route.polyline);
  const routeKm = length(line);
  const remainingKm = Math.min(routeKm, maxLengthKm) * (1 - progress);
  const getPoint = (offsetKm) => along(line, Math.max(0, routeKm - remainingKm + offsetKm));

  const [lon, lat] = getPoint(0).geometry.coordinates;
  const heading = bearing(getPoint(-HEADING_SPAN_KM), getPoint(HEADING_SPAN_KM));
  return {
    lat,
    lon,
    heading: bearingToAzimuth(Math.round(heading)),
    etaSeconds: Math.round((route.durationSeconds * remainingKm) / routeKm),
  };
}
