/** @import { Order } from '../api/schema' */

const FINAL_STATUSES = ['completed', 'cancelled', 'no_crew'];

/** The statuses in which an order has a crew, in the order they occur. */
export const CREW_STATUSES = ['assigned', 'en_route', 'arrived', 'in_progress'];

/**
 * @param {Pick<Order, 'status'>} order
 * @returns {boolean}
 */
export function isOrderActive(order) {
  return !FINAL_STATUSES.includes(order.status);
}
