import { describe, expect, it, vi } from 'vitest';
import { createCustomer } from '../support/accounts.js';
import { countByOutcome, runConcurrently } from '../support/concurrency.js';
import { createFakePushGateway } from '../support/fakes.js';
import {
  advanceOrder,
  createOrderInStatus,
  getOrder,
  postOrder,
  setUpOrderServer,
} from '../support/orders.js';
import { openSocket } from '../support/sockets.js';
import { WAIT_TIMEOUT_MS } from '../support/timeouts.js';
import { startOutage, suspendOrderCreation } from './databaseFaults.js';

const server = setUpOrderServer({ pushGateway: createFakePushGateway() });

// Until LISTEN resumes, the server closes a new socket instead of sending its first heartbeat.
function subscribeWithRetry(customer, order) {
  return vi.waitFor(async () => {
    const subscription = await openSocket(server, { token: customer.token, orderId: order.id });
    const { socket, events } = subscription;
    await vi.waitUntil(
      () => events.length > 0 || socket.readyState !== socket.OPEN,
      WAIT_TIMEOUT_MS,
    );
    expect(events).not.toEqual([]);
    return subscription;
  }, WAIT_TIMEOUT_MS);
}

describe('during a database outage', () => {
  it('reports 503 on /health', async () => {
    await startOutage(server.database);

    const response = await server.publicClient.get('/health');

    expect(response.status).toBe(503);
  });

  it('answers requests with database_unavailable', async () => {
    const customer = await createCustomer(server);
    await startOutage(server.database);

    const responses = await runConcurrently(20, () => postOrder(customer));

    expect(countByOutcome(responses)).toEqual({ database_unavailable: 20 });
  });

  it('answers an interrupted transaction with database_unavailable', async () => {
    const customer = await createCustomer(server);
    const creation = await suspendOrderCreation(server.database, postOrder(customer));

    await server.db.execute(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
    `);

    expect(await creation.outcome).toMatchObject({
      status: 503,
      body: { code: 'database_unavailable' },
    });
  });

  it('closes open sockets with 1013, so that clients reconnect and refetch', async () => {
    const { customer, order } = await createOrderInStatus(server, 'searching');
    const subscription = await subscribeWithRetry(customer, order);

    await startOutage(server.database);

    expect(await subscription.closeCode).toBe(1013);
  });

  it('closes a new socket with 1013, which does not sign the customer out', async () => {
    const { customer, order } = await createOrderInStatus(server, 'searching');
    await startOutage(server.database);

    const subscription = await openSocket(server, { token: customer.token, orderId: order.id });

    expect(await subscription.closeCode).toBe(1013);
  });
});

describe('after a database outage', () => {
  async function simulateOutage() {
    const outage = await startOutage(server.database);
    await outage.end();
  }

  it('accepts orders', async () => {
    const customer = await createCustomer(server);
    await simulateOutage();

    const response = await postOrder(customer);

    expect(response.status).toBe(201);
  });

  it('delivers socket events', async () => {
    const { customer, order } = await createOrderInStatus(server, 'searching');
    await simulateOutage();
    const subscription = await subscribeWithRetry(customer, order);

    await advanceOrder(server, order, 'assigned');

    expect(await subscription.waitForEvents('status')).toMatchObject([{ status: 'assigned' }]);
  });

  it('delivers push messages', async () => {
    const { customer, order } = await createOrderInStatus(server, 'searching');
    await customer.client.post('/devices').send({ token: 'a1b2', platform: 'ios' }).expect(204);
    await simulateOutage();

    await advanceOrder(server, order, 'assigned');

    await expect.poll(() => server.pushGateway.messages).toMatchObject([{ token: 'a1b2' }]);
  });

  it('processes a deadline that passed meanwhile', async () => {
    const { customer, order } = await createOrderInStatus(server, 'searching');
    const outage = await startOutage(server.database);
    server.clock.advance({ minutes: 10 });
    await server.processDeadlines();
    await outage.end();

    await server.processDeadlines();

    expect(await getOrder(customer, order)).toMatchObject({ status: 'no_crew' });
  });
});
