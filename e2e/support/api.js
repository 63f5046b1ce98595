// Client of the customer API, for arranging and inspecting state without the user interface.
import { randomInt } from 'node:crypto';

import { getSmsCode } from './devServer.js';
import { sendRequest } from './http.js';

/** @import { Customer, GeocodedAddress, Order, OrderRequest } from '../../src/api/schema' */
/** @typedef {Customer & { token: string }} SignedInCustomer */

/** @returns {string} A random mobile number in E.164 format. */
export function createPhoneNumber() {
  return `+7917${randomInt(1_000_000, 10_000_000)}`;
}

/**
 * Signs in with a new phone number. The session has no profile.
 * @returns {Promise<{ token: string, phoneE164: string }>}
 */
export async function createSession() {
  const phoneE164 = createPhoneNumber();
  await sendRequest('POST', '/auth/code', { body: { phoneE164 } });
  const code = await getSmsCode(phoneE164);
  const { token } = await sendRequest('POST', '/auth/verify', { body: { phoneE164, code } });
  return { token, phoneE164 };
}

/**
 * @param {{ name?: string, cityId?: string, referralCode?: string }} [overrides]
 * @returns {Promise<SignedInCustomer>}
 */
export async function createCustomer(overrides) {
  const { token } = await createSession();
  const body = { name: 'Алия', cityId: 'kazan', ...overrides };
  const customer = await sendRequest('POST', '/customers', { token, body });
  return { ...customer, token };
}

/**
 * @param {SignedInCustomer} customer
 * @param {string} query
 * @returns {Promise<GeocodedAddress>} The best match in the customer's city.
 */
export async function findAddress({ token, cityId }, query) {
  const searchParams = new URLSearchParams({ q: query, cityId });
  const { addresses } = await sendRequest('GET', `/geocode?${searchParams}`, { token });
  if (addresses.length === 0) {
    throw new Error(`No address matches query "${query}" for cityId ${cityId}`);
  }
  return addresses[0];
}

/**
 * @param {SignedInCustomer} customer
 * @param {Partial<OrderRequest>} [overrides]
 * @returns {Promise<Order>}
 */
export async function createOrder(customer, overrides) {
  const body = {
    cityId: customer.cityId,
    pickup: await findAddress(customer, 'улица Пушкина, 52'),
    dropoffs: [await findAddress(customer, 'Чистопольская улица, 33')],
    vehicleClass: 'medium',
    moverCount: 2,
    mode: 'now',
    ...overrides,
  };
  return sendRequest('POST', '/orders', { token: customer.token, body });
}

/**
 * @param {SignedInCustomer} customer
 * @returns {Promise<Order[]>} The first page, newest first.
 */
export async function getOrders({ token }) {
  const { orders } = await sendRequest('GET', '/orders', { token });
  return orders;
}

/**
 * @param {SignedInCustomer} customer
 * @param {Order} order
 * @param {{ reason?: string }} [body]
 * @returns {Promise<Order>}
 */
export function cancelOrder({ token }, order, body = {}) {
  return sendRequest('POST', `/orders/${order.id}/cancel`, { token, body });
}
