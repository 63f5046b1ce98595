import polyline from '@mapbox/polyline';
import { appendUrlPath, sendGatewayRequest } from './gatewayRequest.js';

const DEFAULT_TIMEOUT_MS = 2000;
const SHAPE_PRECISION = 6;

// Valhalla assumes empty roads, and averages 49 km/h across Kazan. The factor makes that 31 km/h.
const TRAFFIC_FACTOR = 1.6;

// Valhalla's default would snap a point outside the map to a road up to 35 km away.
const SEARCH_CUTOFF_METERS = 1000;

// The largest vehicle class, in metres and tonnes. Truck bans start above 3.5 t, so the costing
// model is `auto`: it obeys the posted size and weight limits and ignores those bans.
const VAN_DIMENSIONS = { height: 2.9, width: 2.1, length: 6.2, weight: 3.5 };

const NO_ROUTE_ERROR_CODES = [
  170, // The locations are in unconnected regions.
  171, // No road within SEARCH_CUTOFF_METERS of a location.
  442, // No path between the locations.
];

/**
 * @typedef {object} RoadRoute
 * @property {number} durationSeconds
 * @property {number} distanceMeters
 * @property {string} polyline Encoded with precision 5.
 */

/**
 * @typedef {object} RoutingEngine
 * @property {(points: { lat: number, lon: number }[]) => Promise<RoadRoute | null>} findRoute
 *   Resolves to null when no road connects the points. Rejects on failure or timeout.
 */

/**
 * Creates a routing engine over Valhalla's HTTP API.
 * @param {{ url: string, timeoutMs?: number }} options `url` is the base URL, without `/route`.
 * @returns {RoutingEngine}
 */
export function createValhallaEngine({ url, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const routeUrl = appendUrlPath(url, '/route');

  async function findRoute(points) {
    const { status, json } = await sendGatewayRequest({
      gatewayName: 'Valhalla',
      url: routeUrl,
      timeoutMs,
      jsonBody: {
        locations: points.map(({ lat, lon }) => ({
          lat,
          lon,
          search_cutoff: SEARCH_CUTOFF_METERS,
        })),
        costing: 'auto',
        costing_options: { auto: VAN_DIMENSIONS },
        directions_type: 'none',
        units: 'kilometers',
      },
    });

    if (json?.trip) return convertTripToRoute(json.trip);
    if (NO_ROUTE_ERROR_CODES.includes(json?.error_code)) return null;
    throw new Error(
      `Valhalla returned no trip: status ${status}, error_code ${json?.error_code ?? 'absent'}`,
    );
  }

  return { findRoute };
}

function convertTripToRoute({ summary, legs }) {
  const coordinates = legs.flatMap((leg) => polyline.decode(leg.shape, SHAPE_PRECISION));
  return {
    durationSeconds: Math.round(summary.time * TRAFFIC_FACTOR),
    distanceMeters: Math.round(summary.length * 1000),
    polyline: polyline.encode(coordinates),
  };
}
