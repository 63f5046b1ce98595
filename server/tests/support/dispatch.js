import { randomUUID } from 'node:crypto';
import { TARIFFS_BY_CLASS } from './fixtures.js';

/** @import { Test } from 'supertest' */
/** @import { TestServer } from './testServer.js' */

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
 * Returns the supertest request that creates or replaces the worker.
 * @param {TestServer} server
 * @param {{ id: string }} worker
 * @returns {Test}
 */
export function putWorker(server, worker) {
  return server.dispatchClient.put(`/dispatch/workers/${worker.id}`).send(worker);
}

/**
 * Creates a worker, by default a vetted mover, and returns it.
 * @param {TestServer} server
 * @param {object} [overrides]
 * @returns {Promise<object>}
 */
export async function createWorker(server, overrides) {
  const response = await putWorker(server, {
    id: randomUUID(),
    role: 'mover',
    displayName: 'Ильдар',
    vetted: true,
    phoneE164: '+79270001122',
    ...overrides,
  }).expect(200);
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
