import { isOrderActive } from './orderStatus';

/** @import { Cost, Order } from '../api/schema' */

/**
 * @typedef {object} OrderAmount
 * @property {'estimate' | 'accrued' | 'bill' | 'fee' | 'none'} kind
 * @property {number} totalRub
 * @property {Cost | null} cost The lines behind `totalRub`; null if the job was not done.
 */

/**
 * Selects the server's figure that stands for the order in its current status.
 * @param {Order} order
 * @returns {OrderAmount}
 */
export function getOrderAmount(order) {
  if (order.status === 'completed') return createAmount('bill', order.finalCost);
  if (order.accruedCost) return createAmount('accrued', order.accruedCost);
  if (isOrderActive(order)) return createAmount('estimate', order.estimatedCost);
  const totalRub = order.cancellationFeeRub;
  return { kind: totalRub > 0 ? 'fee' : 'none', totalRub, cost: null };
}

/**
 * An order keeps its tariff and route, so only the hours make the bill differ from the estimate.
 * @param {Order} order A completed order.
 * @returns {{ direction: 'longer' | 'shorter' | 'none', durationMinutes: number, amountRub: number }}
 *   Both quantities are absolute values.
 */
export function getEstimateDifference({ estimatedCost, finalCost }) {
  const extraMinutes = Math.round((finalCost.billableHours - estimatedCost.billableHours) * 60);
  const direction = extraMinutes > 0 ? 'longer' : 'shorter';
  return {
    direction: extraMinutes === 0 ? 'none' : direction,
    durationMinutes: Math.abs(extraMinutes),
    amountRub: Math.abs(finalCost.totalRub - estimatedCost.totalRub),
  };
}

function createAmount(kind, cost) {
  return { kind, totalRub: cost.totalRub, cost };
}
