import { api, dispatch } from '../support/index.js';

/** @import { Order, OrderRequest } from '../../src/api/schema' */

/**
 * Creates a customer with an order, and launches the app through the order's deep link.
 * @param {import('../support/PreviewApp.js').PreviewApp} app
 * @param {{ status?: Order['status'] } & Partial<OrderRequest>} [options] `status` is a status
 *   with a crew; without it the order keeps its initial status.
 * @returns {Promise<{ customer: object, order: Order }>}
 */
export async function launchActiveOrder(app, { status, ...orderFields } = {}) {
  const customer = await api.createCustomer({ cityId: orderFields.cityId ?? 'kazan' });
  const order = await api.createOrder(customer, orderFields);
  if (status) await dispatch.advanceOrder(order, status);
  await app.launch({ customer, path: `/orders/${order.id}` });
  return { customer, order };
}

/**
 * Posts a crew member's position at an address.
 * @param {{ customer: object, order: Order }} activeOrder
 * @param {string} addressQuery
 * @param {{ heading?: number, etaSeconds?: number, crewIndex?: number }} [fields]
 * @returns {Promise<{ lat: number, lon: number }>}
 */
export async function postPositionAt({ customer, order }, addressQuery, fields) {
  const { lat, lon } = await api.findAddress(customer, addressQuery);
  await dispatch.postPosition(order, { lat, lon, ...fields });
  return { lat, lon };
}
