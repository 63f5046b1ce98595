/* global afterEach, beforeEach, jest */
import { focusManager, onlineManager } from '@tanstack/react-query';
import { setImmediate as waitForIo } from 'node:timers/promises';
import { WebSocket as NodeWebSocket } from 'ws';

import { ORDER_ID } from './replayScripts';
import { startReplayServer } from './replayServer';
import { OrderSocket } from '../../src/api/orderSocket';

let server;
let socket;

// The connections are real, and the timers of both the client and the server are fake.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  // Unlike a phone's WebSocket, Node's throws an error that has no listener.
  globalThis.WebSocket = jest.fn((url, protocols) =>
    new NodeWebSocket(url, protocols).on('error', () => {}),
  );
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

afterEach(async () => {
  socket.close();
  await server.stop();
  server = null;
});

/**
 * Opens an `OrderSocket` to a replay server, with mock callbacks and no backoff jitter.
 * @param {...import('./replayServer').Step[]} scripts One for each connection.
 * @returns {Promise<object>} The callbacks, the `socket` and the `server`.
 */
export async function openReplaySocket(...scripts) {
  server = await startReplayServer(scripts);
  const callbacks = {
    refetchOrder: jest.fn(async () => {}),
    onLocation: jest.fn(),
    onStateChange: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  socket = new OrderSocket({
    apiUrl: server.apiUrl,
    token: 'session-token',
    orderId: ORDER_ID,
    ...callbacks,
  });
  socket.open();
  return { ...callbacks, socket, server };
}

/**
 * Processes network events until `condition` holds or the test ends. It advances no timer.
 * @param {() => boolean} condition
 * @returns {Promise<void>}
 */
export async function waitUntil(condition) {
  while (server && !condition()) await waitForIo();
}

/**
 * @param {jest.Mock} callback
 * @param {number} callCount
 * @returns {Promise<void>}
 */
export function waitForCalls(callback, callCount) {
  return waitUntil(() => callback.mock.calls.length >= callCount);
}

/** @returns {Promise<void>} Resolves once the client's latest connection has closed. */
export function waitForClose() {
  return waitUntil(() => WebSocket.mock.results.at(-1).value.readyState === NodeWebSocket.CLOSED);
}
