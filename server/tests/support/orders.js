import { beforeAll } from 'vitest';
import { createCustomer } from './accounts.js';
import { addTariffs, createCrew, postStatus, putCrew } from './dispatch.js';
import { ORDER_REQUEST, SCHEDULED_FOR_NOON } from './fixtures.js';
import { setUpTestServer } from './testServer.js';

/** @import { Test } from 'supertest' */
/** @import { TestCustomer } from './accounts.js' */
/** @import { TestServer } from './testServer.js' */

const STATUSES_AFTER_ASSIGNMENT = ['en_route', 'arrived', 'in_progress', 'completed'];

/**
 * As `setUpTestServer`, with tariffs in Kazan.
 * @param {object} [options]
 * @returns {TestServer}
 */
export function setUpOrderServer(options) {
  const server = setUpTestServer(options);
  beforeAll(() => addTariffs(server));
  return server;
}

/**
 * Sends ORDER_REQUEST with `overrides`, and returns the supertest request.
 * @param {TestCustomer} customer
 * @param {object} [overrides]
 * @returns {Test}
 */
export function postOrder(customer, overrides) {
  return customer.client.post('/orders').send({ ...ORDER_REQUEST, ...overrides });
}

/**
 * Creates an order and returns it.
 * @param {TestCustomer} customer
 * @param {object} [overrides]
 * @returns {Promise<object>}
 */
export async function createOrder(customer, overrides) {
  return (await postOrder(customer, overrides).expect(201)).body;
}

/**
 * Returns the order as its customer sees it now.
 * @param {TestCustomer} customer
 * @param {object} order
 * @returns {Promise<object>}
 */
export async function getOrder(customer, order) {
  return (await customer.client.get(`/orders/${order.id}`).expect(200)).body;
}

/**
 * Returns the supertest request that cancels the order as its customer.
 * @param {TestCustomer} customer
 * @param {object} order
 * @param {object} [body]
 * @returns {Test}
 */
export function postCancellation(customer, order, body) {
  return customer.client.post(`/orders/${order.id}/cancel`).send(body);
}

/**
 * Takes a searching order to `status` through the dispatch API, and returns it.
 * @param {TestServer} server
 * @param {object} order
 * @param {string} status
 * @returns {Promise<object>}
 */
export async function advanceOrder(server, order, status) {
  if (status === 'cancelled' || status === 'no_crew') {
    return (await postStatus(server, order, status).expect(200)).body;
  }
  let response = await putCrew(server, order, await createCrew(server, order.moverCount)).expect(
    200,
  );
  const stepCount = STATUSES_AFTER_ASSIGNMENT.indexOf(status) + 1;
  for (const nextStatus of STATUSES_AFTER_ASSIGNMENT.slice(0, stepCount)) {
    response = await postStatus(server, order, nextStatus).expect(200);
  }
  return response.body;
}

/**
 * Creates a customer with one order in `status`, and returns `{ customer, order }`.
 * @param {TestServer} server
 * @param {string} status
 * @param {object} [overrides]
 * @returns {Promise<{ customer: TestCustomer, order: object }>}
 */
export async function createOrderInStatus(server, status, overrides) {
  const customer = await createCustomer(server);
  const order = await createOrder(customer, {
    ...(status === 'created' && SCHEDULED_FOR_NOON),
    ...overrides,
  });
  return {
    customer,
    order: order.status === status ? order : await advanceOrder(server, order, status),
  };
}

/**
 * Makes one credit available to `inviter`: an invitee signs up and completes an order.
 * @param {TestServer} server
 * @param {TestCustomer} inviter
 * @returns {Promise<TestCustomer>} The invitee.
 */
export async function earnCredit(server, inviter) {
  const invitee = await createCustomer(server, { referralCode: inviter.referralCode });
  await advanceOrder(server, await createOrder(invitee), 'completed');
  return invitee;
}
