/** @import { Step } from './replayServer' */

export const ORDER_ID = 'order-1';
export const HEARTBEAT_INTERVAL_MS = 15_000;

const START_TIME_MS = Date.parse('2027-01-09T11:00:00.000Z');
const SEARCH_TIMEOUT_MS = 10 * 60_000;

const formatScriptTime = (offsetMs) => new Date(START_TIME_MS + offsetMs).toISOString();

/**
 * @param {number} [offsetMs] Since the start of the script.
 * @returns {Step}
 */
export function createHeartbeatStep(offsetMs = 0) {
  return { event: { type: 'heartbeat', time: formatScriptTime(offsetMs) } };
}

/**
 * @param {{ status: string, version: number, offsetMs?: number }} fields
 * @returns {Step}
 */
export function createStatusStep({ status, version, offsetMs = 0 }) {
  const time = formatScriptTime(offsetMs);
  return { event: { type: 'status', orderId: ORDER_ID, status, version, time } };
}

/**
 * @param {number} version
 * @returns {Step}
 */
export function createCrewStep(version) {
  return { event: { type: 'crew', orderId: ORDER_ID, crew: [], version } };
}

/**
 * @param {{ workerId: string, offsetMs: number }} fields
 * @returns {Step}
 */
export function createLocationStep({ workerId, offsetMs }) {
  const position = { lat: 55.8, lon: 49.1, heading: 90, etaSeconds: 420 };
  const recordedAt = formatScriptTime(offsetMs);
  return { event: { type: 'location', orderId: ORDER_ID, workerId, ...position, recordedAt } };
}

/** @returns {Step[]} Ten minutes of nothing but heartbeats, then `no_crew`. */
export function createNoCrewScript() {
  const heartbeatCount = SEARCH_TIMEOUT_MS / HEARTBEAT_INTERVAL_MS;
  const heartbeatSteps = Array.from({ length: heartbeatCount }, (_, index) => ({
    ...createHeartbeatStep((index + 1) * HEARTBEAT_INTERVAL_MS),
    delayMs: HEARTBEAT_INTERVAL_MS,
  }));
  return [
    createHeartbeatStep(),
    ...heartbeatSteps,
    createStatusStep({ status: 'no_crew', version: 2, offsetMs: SEARCH_TIMEOUT_MS }),
  ];
}
