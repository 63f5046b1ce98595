import { createCustomer, createPhoneNumber, signIn } from '../support/accounts.js';
import { createCrew } from '../support/dispatch.js';
import {
  DROPOFF,
  ORDER_REQUEST,
  PICKUP,
  SCHEDULED_FOR_NOON,
  TARIFFS_BY_CLASS,
} from '../support/fixtures.js';
import { createOrderInStatus } from '../support/orders.js';
import { requestCode } from '../support/signInCodes.js';
import { TEST_ENV } from '../support/testEnv.js';

/** @import { TestServer } from '../support/testServer.js' */
/** @typedef {{ token?: string, path?: object, query?: object, header?: object, body?: unknown }} Request */

const ROUTE_QUERY = { cityId: 'kazan', points: '55.79,49.12;55.82,49.11' };
const DETAILED_ORDER_REQUEST = {
  ...ORDER_REQUEST,
  ...SCHEDULED_FOR_NOON,
  pickup: { ...PICKUP, details: {} },
  dropoffs: [{ ...DROPOFF, details: {} }],
  cargoItems: [{ itemId: 'sofa', name: 'Диван', count: 1 }],
};

const defineCustomerRequest = (request) => async (server) => {
  const { token } = await createCustomer(server);
  return { token, ...request };
};

const defineDispatchRequest = (request) => () => ({ token: TEST_ENV.DISPATCH_API_KEY, ...request });

const defineOrderRequest = (status, request) => async (server) => {
  const { customer, order } = await createOrderInStatus(server, status, { moverCount: 0 });
  return { token: customer.token, path: { id: order.id }, ...request };
};

const defineDispatchOrderRequest = (status, body) =>
  defineOrderRequest(status, { token: TEST_ENV.DISPATCH_API_KEY, body });

// Tariffs and the service area change in Omsk, so that the orders in Kazan are unaffected.
const REQUEST_FACTORIES = {
  'GET /health': () => ({}),
  'GET /config': () => ({}),
  'GET /cities': () => ({}),
  'POST /auth/code': () => ({ body: { phoneE164: createPhoneNumber() } }),
  'POST /auth/verify': async (server) => ({ body: await requestCode(server) }),
  'POST /auth/logout': defineCustomerRequest(),
  'POST /customers': async (server) => {
    const { token } = await signIn(server);
    return { token, body: { name: 'Алия', cityId: 'kazan' } };
  },
  'GET /customers/me': defineCustomerRequest(),
  'PATCH /customers/me': defineCustomerRequest({ body: { name: 'Динара' } }),
  'DELETE /customers/me': defineCustomerRequest(),
  'GET /referrals': defineCustomerRequest(),
  'POST /devices': defineCustomerRequest({ body: { token: 'a1b2', platform: 'ios' } }),
  'GET /tariffs': defineCustomerRequest({ query: { cityId: 'kazan' } }),
  'GET /geocode': defineCustomerRequest({ query: { cityId: 'kazan', q: 'Пушкина 52' } }),
  'GET /geocode/reverse': defineCustomerRequest({
    query: { cityId: 'kazan', lat: 55.8, lon: 49.1 },
  }),
  'GET /route': defineCustomerRequest({ query: ROUTE_QUERY }),
  'GET /estimates': defineCustomerRequest({ query: ROUTE_QUERY }),
  'POST /orders': defineCustomerRequest({ body: DETAILED_ORDER_REQUEST }),
  'GET /orders': defineCustomerRequest(),
  'GET /orders/{id}': defineOrderRequest('searching'),
  'POST /orders/{id}/cancel': defineOrderRequest('searching', { body: {} }),
  'PUT /orders/{id}/rating': defineOrderRequest('completed', { body: { starCount: 5 } }),
  'POST /orders/{id}/tracking-link': defineOrderRequest('searching'),
  'GET /dispatch/orders': defineDispatchRequest(),
  'GET /dispatch/orders/{id}': defineDispatchOrderRequest('searching'),
  'PUT /dispatch/orders/{id}/crew': async (server) => {
    const workerIds = await createCrew(server, 0);
    return defineDispatchOrderRequest('searching', { workerIds })(server);
  },
  'DELETE /dispatch/orders/{id}/crew': defineDispatchOrderRequest('assigned'),
  'POST /dispatch/orders/{id}/status': defineDispatchOrderRequest('in_progress', {
    status: 'completed',
    billedHours: 2,
  }),
  'PUT /dispatch/workers/{id}': defineDispatchRequest({
    path: { id: 'worker-1' },
    body: { role: 'driver', displayName: 'Рустам', vetted: true },
  }),
  'POST /dispatch/locations': async (server) => {
    const { order } = await createOrderInStatus(server, 'assigned', { moverCount: 0 });
    const position = { lat: 55.8, lon: 49.1, heading: 90, recordedAt: order.createdAt };
    const locations = [{ ...position, orderId: order.id, workerId: order.crewIds[0] }];
    return { token: TEST_ENV.DISPATCH_API_KEY, body: { locations } };
  },
  'POST /dispatch/tariffs': defineDispatchRequest({
    body: { tariffs: [{ ...TARIFFS_BY_CLASS.small, cityId: 'omsk' }] },
  }),
  'PATCH /dispatch/cities/{id}': defineDispatchRequest({
    path: { id: 'omsk' },
    body: { bbox: [73.1, 54.8, 73.7, 55.2] },
  }),
};

/**
 * Creates the data that an operation needs, and returns a request that succeeds once.
 * @param {TestServer} server
 * @param {{ name: string }} operation
 * @returns {Promise<Request>}
 */
export async function createValidRequest(server, { name }) {
  if (!REQUEST_FACTORIES[name]) throw new Error(`REQUEST_FACTORIES has no entry for ${name}`);
  return { query: {}, header: {}, ...(await REQUEST_FACTORIES[name](server)) };
}

/**
 * @param {TestServer} server
 * @param {{ method: string, pathTemplate: string }} operation
 * @param {Request & { rawBody?: string }} request `rawBody` replaces the JSON of `body`.
 * @returns {import('supertest').Test}
 */
export function sendRequest(server, { method, pathTemplate }, request) {
  const { token, path, query, header, body, rawBody = JSON.stringify(body) } = request;
  const url = pathTemplate.replace(/{(\w+)}/, (_, name) => encodeURIComponent(path[name]));
  return server.publicClient[method](url)
    .query(query)
    .set({ ...header, ...(token && { Authorization: `Bearer ${token}` }) })
    .type('json')
    .send(rawBody);
}
