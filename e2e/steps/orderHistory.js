import { api, devServer, dispatch } from '../support/index.js';

/** @import { Order, OrderRequest } from '../../src/api/schema' */
/** @import { SignedInCustomer } from '../support/api.js' */

const DELAY_MINUTES_BY_STATUS = { assigned: 2, en_route: 2, arrived: 17, in_progress: 4 };

/**
 * Runs an order through every status, minutes apart, and bills it for 2.5 hours.
 * @param {SignedInCustomer} customer
 * @param {Partial<OrderRequest>} [overrides]
 * @returns {Promise<Order>} The order as it was created.
 */
export async function createCompletedOrder(customer, overrides) {
  const order = await api.createOrder(customer, overrides);
  for (const [status, minutes] of Object.entries(DELAY_MINUTES_BY_STATUS)) {
    await devServer.advanceClock({ minutes });
    await dispatch.advanceOrder(order, status);
  }
  await devServer.advanceClock({ minutes: 143 });
  await dispatch.completeOrder(order, { billedHours: 2.5 });
  return order;
}

/**
 * Cancels an order after its crew is assigned, which costs the fee.
 * @param {SignedInCustomer} customer
 * @returns {Promise<Order>}
 */
export async function createCancelledOrder(customer) {
  const order = await api.createOrder(customer, {
    pickup: await api.findAddress(customer, 'улица Баумана, 44'),
    dropoffs: [await api.findAddress(customer, 'улица Адоратского, 25')],
    moverCount: 0,
  });
  await dispatch.assignCrew(order);
  await devServer.advanceClock({ minutes: 6 });
  return api.cancelOrder(customer, order, { reason: 'Изменились планы' });
}
