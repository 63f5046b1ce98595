import { CREW } from './crewFixtures';
import { createCost, createOrder } from './fixtures';

/** @import { Order } from '../api/schema' */

/**
 * @param {Partial<Order>} [overrides]
 * @returns {Order} By default, a discounted order of 21 December that took half an hour longer.
 */
export function createCompletedOrder(overrides) {
  return createOrder({
    id: 'order-973',
    orderNumber: 973,
    status: 'completed',
    statusTimes: {
      created: '2026-12-21T07:00:00.000Z',
      searching: '2026-12-21T07:00:00.000Z',
      assigned: '2026-12-21T07:02:00.000Z',
      en_route: '2026-12-21T07:04:00.000Z',
      arrived: '2026-12-21T07:21:00.000Z',
      in_progress: '2026-12-21T07:25:00.000Z',
      completed: '2026-12-21T09:48:00.000Z',
    },
    crew: CREW,
    canCancel: false,
    discountPercent: 10,
    estimateRub: 3600,
    estimatedCost: createCost({ discountRub: 400, totalRub: 3600 }),
    billedHours: 2.5,
    finalRub: 4500,
    finalCost: createCost({
      billableHours: 2.5,
      vehicleRub: 2250,
      moversRub: 2750,
      discountRub: 500,
      totalRub: 4500,
    }),
    createdAt: '2026-12-21T07:00:00.000Z',
    ...overrides,
  });
}
