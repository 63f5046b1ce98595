import { randomUUID } from 'node:crypto';
import { beforeAll } from 'vitest';
import { createCustomer } from './accounts.js';
import { ORDER_REQUEST, SCHEDULED_FOR_NOON, TARIFFS_BY_CLASS } from './fixtures.js';
import { setUpTestServer } from './testServer.js';

/** @import { Test } from 'supertest' */
/** @import { TestCustomer } from './accounts.js' */
/** @import { TestServer } from './testServer.js' */

const STATUSES_AFTER_ASSIGNMENT = ['en_route', 'arrived', 'in_progress', 'completed'];

/**
 * Gives a city the three regional tariffs.
 * @param {TestServer} server
 * @param {string} [cityId]
 * @returns {Promise<void>}
 */
export async function addTariffs(server, cityId = 'kazan') {
  const tariffs = Object.values(TARIFFS_BY_CLASS).map((tariff) => ({ ...tariff, cityId }));
  await server.dispatchClient.post('/dispatch/tariffs').send({ tariffs }).expect(201);
}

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
 * Creates a worker, by default a vetted mover, and returns it.
 * @param {TestServer} server
 * @param {object} [overrides]
 * @returns {Promise<object>}
 */
export async function createWorker(server, overrides) {
  const response = await server.dispatchClient
    .put(`/dispatch/workers/${randomUUID()}`)
    .send({
      role: 'mover',
      displayName: 'Ильдар',
      vetted: true,
      phoneE164: '+79270001122',
      ...overrides,
    })
    .expect(200);
  return response.body;
}

/**
 * Creates a driver and `moverCount` movers, and returns their ids, the driver's first.
 * @param {TestServer} server
 * @param {number} [moverCount]
 * @returns {Promise<string[]>}
 */
export async function createCrew(server, moverCount = 2) {
  const workers = await Promise.all([
    createWorker(server, {
      role: 'driver',
      displayName: 'Рустам',
      vehiclePlate: 'А482ВК116',
      vehicleModel: 'ГАЗель Next',
    }),
    ...Array.from({ length: moverCount }, () => createWorker(server)),
  ]);
  return workers.map((worker) => worker.id);
}

/**
 * Returns the supertest request that assigns the workers.
 * @param {TestServer} server
 * @param {object} order
 * @param {string[]} workerIds
 * @returns {Test}
 */
export function putCrew(server, order, workerIds) {
  return server.dispatchClient.put(`/dispatch/orders/${order.id}/crew`).send({ workerIds });
}

/**
 * Returns the supertest request that withdraws the crew.
 * @param {TestServer} server
 * @param {object} order
 * @returns {Test}
 */
export function deleteCrew(server, order) {
  return server.dispatchClient.delete(`/dispatch/orders/${order.id}/crew`);
}

/**
 * Returns the supertest request that reports a status. A completion bills 2.5 hours by default.
 * @param {TestServer} server
 * @param {object} order
 * @param {string} status
 * @param {object} [overrides]
 * @returns {Test}
 */
export function postStatus(server, order, status, overrides) {
  return server.dispatchClient
    .post(`/dispatch/orders/${order.id}/status`)
    .send({ status, billedHours: 2.5, ...overrides });
}

/**
 * Returns the supertest request that reports the driver's position, 1.1 km north of the pickup.
 * @param {TestServer} server
 * @param {object} order
 * @param {object} [overrides]
 * @returns {Test}
 */
export function postLocation(server, order, overrides) {
  const location = {
    workerId: order.crewIds[0],
    orderId: order.id,
    lat: 55.8038,
    lon: 49.1277,
    heading: 180,
    recordedAt: server.clock.getCurrentTime(),
    ...overrides,
  };
  return server.dispatchClient.post('/dispatch/locations').send({ locations: [location] });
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
