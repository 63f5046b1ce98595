import { CREW_STATUSES } from './orderStatus';

/** @import { Order } from '../api/schema' */

const STATUS_SEQUENCE = [
  'created',
  'searching',
  ...CREW_STATUSES,
  'completed',
  'cancelled',
  'no_crew',
];

/**
 * @param {Order} order
 * @returns {string} The time that the order was placed for, in ISO 8601.
 */
export function getOrderTime(order) {
  return order.scheduledAt ?? order.createdAt;
}

/**
 * @param {Order} order
 * @returns {{ status: Order['status'], time: string }[]} Oldest first, so a search that resumed
 *   after the crew withdrew follows `assigned`. Equal times keep the usual sequence.
 */
export function listStatusTimes({ statusTimes }) {
  return STATUS_SEQUENCE.filter((status) => statusTimes[status])
    .map((status) => ({ status, time: statusTimes[status] }))
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}
