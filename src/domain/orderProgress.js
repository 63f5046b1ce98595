/** @import { Order } from '../api/schema' */

const BILLING_STEP_MS = 30 * 60_000;

/**
 * @param {Order} order
 * @returns {boolean} Whether a crew is assigned and has not reached the pickup.
 */
export function isCrewApproaching(order) {
  return order.status === 'assigned' || order.status === 'en_route';
}

/**
 * @param {Order} order
 * @returns {boolean}
 */
export function hasCrewWithdrawn(order) {
  return order.status === 'searching' && 'assigned' in order.statusTimes;
}

/**
 * @param {Order} order
 * @param {number} nowMs The server's time.
 * @returns {boolean} Whether the promised arrival time has passed with no crew at the pickup.
 */
export function isCrewLate(order, nowMs) {
  const isAwaitingCrew = order.status === 'searching' || isCrewApproaching(order);
  return isAwaitingCrew && nowMs > Date.parse(order.promisedArrivalAt);
}

/**
 * @param {Order} order
 * @param {number} nowMs The server's time.
 * @returns {number} The half hours begun since the crew arrived; 0 unless it is working.
 */
export function countBillingSteps(order, nowMs) {
  if (!order.accruedCost) return 0;
  return Math.ceil((nowMs - Date.parse(order.statusTimes.arrived)) / BILLING_STEP_MS);
}
