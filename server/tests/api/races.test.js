import { describe, expect, it, vi } from 'vitest';
import { runWithLockedOrder } from '../../src/services/order/orderQueries.js';
import { countByOutcome, runConcurrently, suspendAtTable } from '../support/concurrency.js';
import { createCrew, putCrew } from '../support/dispatch.js';
import {
  createOrderInStatus,
  getOrder,
  postCancellation,
  setUpOrderServer,
} from '../support/orders.js';
import { openSocket } from '../support/sockets.js';
import { WAIT_TIMEOUT_MS } from '../support/timeouts.js';

const server = setUpOrderServer();

async function countBlockedQueries() {
  const { rowCount } = await server.db.$client.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

/** Holds the order's lock until all requests wait for it, so that they overlap in a known order. */
async function raceRequests(order, requests) {
  const pendingResponses = [];
  await runWithLockedOrder(server.db, order.id, async () => {
    for (const request of requests) {
      pendingResponses.push(Promise.resolve(request));
      await vi.waitUntil(
        async () => (await countBlockedQueries()) === pendingResponses.length,
        WAIT_TIMEOUT_MS,
      );
    }
  });
  return Promise.all(pendingResponses);
}

async function prepareAssignment() {
  const { customer, order } = await createOrderInStatus(server, 'searching');
  return { customer, order, workerIds: await createCrew(server) };
}

describe('a free cancellation racing an assignment', () => {
  it('refuses the crew when the cancellation is first', async () => {
    const { customer, order, workerIds } = await prepareAssignment();

    const responses = await raceRequests(order, [
      postCancellation(customer, order, { expectedFeeRub: 0 }),
      putCrew(server, order, workerIds),
    ]);

    expect(responses).toMatchObject([
      { body: { status: 'cancelled', cancellationFeeRub: 0 } },
      { body: { code: 'invalid_status_transition' } },
    ]);
  });

  it('warns about the fee when the assignment is first', async () => {
    const { customer, order, workerIds } = await prepareAssignment();

    const responses = await raceRequests(order, [
      putCrew(server, order, workerIds),
      postCancellation(customer, order, { expectedFeeRub: 0 }),
    ]);

    expect(responses).toMatchObject([
      { body: { status: 'assigned' } },
      { body: { code: 'cancellation_fee_changed' } },
    ]);
  });
});

describe('the search timeout racing an assignment', () => {
  it('leaves an order that an assignment has locked', async () => {
    const { customer, order } = await prepareAssignment();

    const orderDuringLock = await runWithLockedOrder(server.db, order.id, async () => {
      server.clock.advance({ minutes: 10 });
      await server.processDeadlines();
      return getOrder(customer, order);
    });

    expect(orderDuringLock.status).toBe('searching');
  });

  it('gives each of 20 orders exactly one of the two outcomes', async () => {
    const candidates = await runConcurrently(20, prepareAssignment);
    server.clock.advance({ minutes: 10 });

    const [responses] = await Promise.all([
      Promise.all(candidates.map(({ order, workerIds }) => putCrew(server, order, workerIds))),
      server.processDeadlines(),
    ]);

    const orders = await Promise.all(
      candidates.map(({ customer, order }) => getOrder(customer, order)),
    );
    expect(orders).toMatchObject(
      responses.map(({ ok }) => ({ status: ok ? 'assigned' : 'no_crew', version: 3 })),
    );
  });
});

it('assigns one crew to only one of five concurrent orders', async () => {
  const workerIds = await createCrew(server);
  const candidates = await runConcurrently(5, () => createOrderInStatus(server, 'searching'));

  const responses = await Promise.all(
    candidates.map(({ order }) => putCrew(server, order, workerIds)),
  );

  expect(countByOutcome(responses)).toEqual({ 200: 1, worker_unavailable: 4 });
});

describe('an account deletion', () => {
  it.each([
    { method: 'put', action: 'rating', body: { starCount: 4, comment: 'Поцарапали шкаф' } },
    { method: 'post', action: 'tracking-link' },
  ])('refuses a $action request that was waiting behind it', async ({ method, action, body }) => {
    const { customer, order } = await createOrderInStatus(server, 'completed');

    const responses = await raceRequests(order, [
      customer.client.delete('/customers/me'),
      customer.client[method](`/orders/${order.id}/${action}`).send(body),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([204, 404]);
  });
});

it('closes a socket whose session signs out during the handshake', async () => {
  const { customer, order } = await createOrderInStatus(server, 'searching');
  const handshake = await suspendAtTable(server.database, 'assignments', () =>
    openSocket(server, { token: customer.token, orderId: order.id }),
  );

  await customer.client.post('/auth/logout').expect(204);
  await handshake.resume();

  const connection = await handshake.outcome;
  expect(await connection.closeCode).toBe(4401);
});
