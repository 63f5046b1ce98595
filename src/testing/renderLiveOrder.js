import { act } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { isOrderActive } from '../domain/orderStatus';
import FakeWebSocket from './FakeWebSocket';
import { createLocation } from './orderFixtures';
import { advanceTime, renderApp } from './renderApp';

/** @import { Order } from '../api/schema' */

/** The server's side of one order: its HTTP routes and its socket. */
class FakeOrderServer {
  constructor(order) {
    this.order = order;
    this.routes = {
      [`GET /orders/${order.id}`]: () => this.order,
      'GET /orders': ({ params }) => ({
        orders: params.isActive ? [this.order].filter(isOrderActive) : [this.order],
        nextCursor: null,
      }),
    };
  }

  /** @param {Order} order Stored, and reported with a status event. */
  publishOrder(order) {
    this.order = order;
    return this.#emitEvent({ type: 'status', status: order.status, version: order.version });
  }

  /**
   * @param {string} workerId
   * @param {object} [overrides]
   */
  publishLocation(workerId, overrides) {
    return this.#emitEvent({ type: 'location', workerId, ...createLocation(overrides) });
  }

  /** @param {string} time The server's new time; the phone's clock advances by one tick only. */
  async setTime(time) {
    this.api.serverTime = time;
    await this.#emitEvent({ type: 'heartbeat', time });
    await advanceTime(1_000);
  }

  /** @param {number} closeCode */
  async closeSocket(closeCode) {
    await act(() => FakeWebSocket.getOpenInstances()[0].emitClose(closeCode));
    await advanceTime(0);
  }

  async #emitEvent(event) {
    const [socket] = FakeWebSocket.getOpenInstances();
    await act(() => socket.emitMessage({ orderId: this.order.id, ...event }));
    await advanceTime(0);
  }
}

/**
 * Launches the app on Home, for a customer who has `order`.
 * @param {Order} order
 * @param {Parameters<typeof renderApp>[0]} [options]
 * @returns {Promise<Awaited<ReturnType<typeof renderApp>> & { server: FakeOrderServer }>}
 */
export async function renderAppWithOrder(order, options) {
  const server = new FakeOrderServer(order);
  const app = await renderApp({ ...options, routes: { ...server.routes, ...options?.routes } });
  server.api = app.api;
  await advanceTime(0);
  return { ...app, server };
}

/**
 * Launches the app through the deep link to `order`.
 * @param {Order} order
 * @param {import('./fakeApi').Routes} [routes]
 * @returns {ReturnType<typeof renderAppWithOrder>}
 */
export function renderActiveOrder(order, routes) {
  jest.spyOn(Linking, 'getLinkingURL').mockReturnValueOnce(`kuzovok://orders/${order.id}`);
  return renderAppWithOrder(order, { routes });
}
