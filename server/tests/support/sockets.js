import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { WAIT_TIMEOUT_MS } from './timeouts.js';

/**
 * Opens `/ws` for the rest of the test. `events` collects its messages, and `closeCode` resolves
 * when it closes.
 * @param {import('./testServer.js').TestServer} server
 * @param {{ token: string, orderId: string }} subscription
 * @returns {Promise<{ socket: WebSocket, events: object[], closeCode: Promise<number>, waitForEvents: Function }>}
 */
export async function openSocket(server, { token, orderId }) {
  const socket = new WebSocket(`${server.url}/ws?orderId=${orderId}`, ['bearer', token]);
  const events = [];
  socket.on('message', (data) => events.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  /** Resolves with the events of `type` once there are `count` of them. */
  function waitForEvents(type, count = 1) {
    const findEvents = () => {
      const matchingEvents = events.filter((event) => event.type === type);
      return matchingEvents.length >= count && matchingEvents;
    };
    return vi.waitUntil(findEvents, { timeout: WAIT_TIMEOUT_MS, interval: 10 });
  }

  return { socket, events, closeCode, waitForEvents };
}
