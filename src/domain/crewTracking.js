import { calculateDistanceMeters } from './distance';

/** @import { CrewMember } from '../api/schema' */

/** @typedef {CrewMember['location']} Location */
/** @typedef {CrewMember & { isStale: boolean }} LiveCrewMember */

const MAX_LOCATION_AGE_MS = 60_000;
// Phones in one van report up to 10 s apart, which is 170 m at 60 km/h.
const MAX_PASSENGER_DISTANCE_METERS = 200;

/**
 * @param {Location | null} fetchedLocation From the order.
 * @param {Location | undefined} streamedLocation From the order's socket.
 * @returns {Location | null}
 */
export function getLatestLocation(fetchedLocation, streamedLocation) {
  if (!streamedLocation) return fetchedLocation;
  if (!fetchedLocation) return streamedLocation;
  const isFetchedNewer =
    Date.parse(fetchedLocation.recordedAt) > Date.parse(streamedLocation.recordedAt);
  return isFetchedNewer ? fetchedLocation : streamedLocation;
}

/**
 * @param {Location} location
 * @param {number} nowMs The server's time.
 * @returns {boolean}
 */
export function isLocationStale(location, nowMs) {
  return nowMs - Date.parse(location.recordedAt) > MAX_LOCATION_AGE_MS;
}

/**
 * @param {LiveCrewMember | undefined} member
 * @returns {number | null} At least 1, or null without a current estimate.
 */
export function getEtaMinutes(member) {
  const etaSeconds = member?.location?.etaSeconds ?? null;
  if (etaSeconds === null || member.isStale) return null;
  return Math.max(1, Math.ceil(etaSeconds / 60));
}

/**
 * Splits the movers that have a location into those in the van and those travelling alone.
 * @param {LiveCrewMember[]} crew The driver first.
 * @returns {{ passengers: LiveCrewMember[], loneMovers: LiveCrewMember[] }}
 */
export function partitionMovers([driver, ...movers]) {
  const locatedMovers = movers.filter((mover) => mover.location);
  const isPassenger = (mover) =>
    driver.location !== null &&
    calculateDistanceMeters(mover.location, driver.location) <= MAX_PASSENGER_DISTANCE_METERS;
  return {
    passengers: locatedMovers.filter(isPassenger),
    loneMovers: locatedMovers.filter((mover) => !isPassenger(mover)),
  };
}
