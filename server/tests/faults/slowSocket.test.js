import { expect, it } from 'vitest';
import { publishEvents } from '../../src/realtime/eventChannel.js';
import { createOrderInStatus, setUpOrderServer } from '../support/orders.js';
import { openSocket } from '../support/sockets.js';

// The kernel buffers several megabytes before the server's own buffer grows. Padded events fill it
// sooner; one batch of 56 KB stays below the server's limit.
const PADDING = 'x'.repeat(7000);
const BATCH_SIZE = 8;
const MAX_EVENT_COUNT = 5000;

const server = setUpOrderServer();

it("drops a socket that stops reading, and keeps the order's other socket", async () => {
  const { customer, order } = await createOrderInStatus(server, 'searching');
  const paused = await openSocket(server, { token: customer.token, orderId: order.id });
  const reading = await openSocket(server, { token: customer.token, orderId: order.id });
  // `index` keeps NOTIFY from merging the events as duplicates.
  const batch = Array.from({ length: BATCH_SIZE }, (_, index) => ({
    type: 'location',
    orderId: order.id,
    index,
    padding: PADDING,
  }));
  paused.socket.pause();

  let eventCount = 0;
  while (paused.socket.readyState === WebSocket.OPEN && eventCount < MAX_EVENT_COUNT) {
    await publishEvents(server.db, batch);
    eventCount += BATCH_SIZE;
    await reading.waitForEvents('location', eventCount);
    // A client that does not read notices the disconnection only when it writes. It writes a pong,
    // because ws itself drops a client with too many unanswered pings.
    paused.socket.pong();
  }

  expect(paused.socket.readyState).not.toBe(WebSocket.OPEN);
  expect(reading.socket.readyState).toBe(WebSocket.OPEN);
});
