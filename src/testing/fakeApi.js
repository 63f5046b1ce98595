import { AxiosError } from 'axios';

import { isOrderActive } from '../domain/orderStatus';
import { CONFIG, CUSTOMER, KAZAN, SERVER_TIME, TARIFFS, VLADIVOSTOK } from './fixtures';

/**
 * Response bodies by `METHOD /path`. A function receives `{ params, body, headers }`.
 * @typedef {Record<string, unknown>} Routes
 */

/** As a route's response: the request gets no answer. */
export const NETWORK_FAILURE = Symbol('network failure');

const DEFAULT_ROUTES = {
  'GET /health': {},
  'GET /config': CONFIG,
  'GET /cities': { cities: [KAZAN, VLADIVOSTOK] },
  'GET /tariffs': { tariffs: TARIFFS },
  'GET /customers/me': CUSTOMER,
  'GET /orders': { orders: [], nextCursor: null },
  'POST /devices': {},
};

/**
 * @param {number} status
 * @param {string} code
 * @param {object} [details]
 * @returns {object} As a route's response: an API error.
 */
export function createErrorResponse(status, code, details) {
  return { errorStatus: status, code, message: code, details };
}

/**
 * Creates an axios adapter that answers from `routes`. A test may change `routes` and
 * `serverTime` on the result at any time.
 * @param {Routes} routes
 * @returns {{
 *   routes: Routes,
 *   serverTime: string,
 *   adapter: import('axios').AxiosAdapter,
 *   getRequests: (route: string) => { params: object, body: object, headers: object }[],
 * }}
 */
export function createFakeApi(routes) {
  const requests = [];
  const api = {
    routes: { ...DEFAULT_ROUTES, ...routes },
    serverTime: SERVER_TIME,
    adapter: handleRequest,
    getRequests: (route) => requests.filter((request) => request.route === route),
  };

  async function handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = config.data && JSON.parse(config.data);
    const request = { route, body, params: config.params, headers: config.headers };
    requests.push(request);

    const handler = api.routes[route] ?? createErrorResponse(404, 'not_found');
    const data = typeof handler === 'function' ? await handler(request) : handler;
    if (data === NETWORK_FAILURE) throw new AxiosError('Network Error', 'ERR_NETWORK', config);

    const headers = { 'x-server-time': api.serverTime };
    const response = { status: data.errorStatus ?? 200, data, headers, config };
    if (data.errorStatus) throw new AxiosError(data.code, 'ERR_BAD_REQUEST', config, {}, response);
    return response;
  }

  return api;
}

/**
 * @param {import('../api/schema').Order[]} orders
 * @returns {Routes} Routes that serve `orders`, as one page and one by one.
 */
export function createOrderRoutes(orders) {
  return {
    'GET /orders': ({ params }) => ({
      orders: params.isActive ? orders.filter(isOrderActive) : orders,
      nextCursor: null,
    }),
    ...Object.fromEntries(orders.map((order) => [`GET /orders/${order.id}`, order])),
  };
}
