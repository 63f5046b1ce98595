import { fileURLToPath } from 'node:url';
import supertest from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';
import { systemClock } from '../../src/clock.js';
import { createCustomer } from '../support/accounts.js';
import { startProcess } from '../support/childProcess.js';
import { runConcurrently } from '../support/concurrency.js';
import { TARIFFS_BY_CLASS } from '../support/fixtures.js';
import { createOrderInStatus, postOrder } from '../support/orders.js';
import { openSocket } from '../support/sockets.js';
import { TEST_ENV } from '../support/testEnv.js';
import { setUpTestServer } from '../support/testServer.js';
import { suspendOrderCreation } from './databaseFaults.js';

const ENTRY_PATH = fileURLToPath(new URL('../../src/index.js', import.meta.url));

// This instance outlives the production entry's process, and shares its database and its clock.
const server = setUpTestServer({ clock: { ...systemClock, reset() {} } });

beforeAll(async () => {
  const tariffs = [{ ...TARIFFS_BY_CLASS.medium, cityId: 'kazan', validFrom: new Date() }];
  await server.dispatchClient.post('/dispatch/tariffs').send({ tariffs }).expect(201);
});

async function startProductionEntry() {
  const env = { ...TEST_ENV, DATABASE_URL: server.database.url };
  const child = await startProcess(process.execPath, [ENTRY_PATH], { env });
  const [, port] = await child.waitForOutput(/"port":(\d+),"msg":"Server started"/);
  return { ...child, url: `http://127.0.0.1:${port}` };
}

function postIdempotentOrder({ url }, customer) {
  const client = supertest.agent(url).auth(customer.token, { type: 'bearer' });
  return postOrder({ client }).set('Idempotency-Key', customer.id);
}

async function listOrderIds(customer) {
  const response = await customer.client.get('/orders').expect(200);
  return response.body.orders.map((order) => order.id);
}

/** Kills the process at the first response. A submission without a response has no `orderId`. */
async function killDuringConcurrentOrders() {
  const customers = await runConcurrently(30, () => createCustomer(server));
  const entry = await startProductionEntry();
  const submissions = customers.map(async (customer) => {
    const response = await postIdempotentOrder(entry, customer).catch(() => null);
    return { customer, orderId: response?.body.id };
  });
  await Promise.race(submissions);
  await entry.stop('SIGKILL');
  return Promise.all(submissions);
}

describe('SIGKILL during order creation', () => {
  it('loses no acknowledged order', async () => {
    const submissions = await killDuringConcurrentOrders();

    const acknowledged = submissions.filter(({ orderId }) => orderId);
    expect(acknowledged).not.toEqual([]);
    for (const { customer, orderId } of acknowledged) {
      expect(await listOrderIds(customer)).toEqual([orderId]);
    }
  });

  it('leaves each customer with one order after a retry', async () => {
    const submissions = await killDuringConcurrentOrders();

    for (const { customer } of submissions) {
      const response = await postIdempotentOrder(server, customer).expect(201);
      expect(await listOrderIds(customer)).toEqual([response.body.id]);
    }
  });

  it('leaves nothing of an uncommitted order', async () => {
    const customer = await createCustomer(server);
    const entry = await startProductionEntry();
    const creation = await suspendOrderCreation(
      server.database,
      postIdempotentOrder(entry, customer),
    );

    await entry.stop('SIGKILL');
    await creation.resume();

    const response = await postOrder(customer).expect(201);
    expect(await listOrderIds(customer)).toEqual([response.body.id]);
  });
});

describe('SIGTERM', () => {
  it('finishes a request in progress before exiting', async () => {
    const customer = await createCustomer(server);
    const entry = await startProductionEntry();
    const creation = await suspendOrderCreation(
      server.database,
      postIdempotentOrder(entry, customer),
    );

    entry.stop('SIGTERM');
    await entry.waitForOutput(/Server stopping/);
    await creation.resume();

    expect(await creation.outcome).toMatchObject({ status: 201 });
    expect(await entry.waitForExit()).toBe(0);
  });

  it('closes sockets with 1012, so that clients reconnect to another instance', async () => {
    const { customer, order } = await createOrderInStatus(server, 'searching');
    const entry = await startProductionEntry();
    const subscription = await openSocket(entry, { token: customer.token, orderId: order.id });

    await entry.stop('SIGTERM');

    expect(await subscription.closeCode).toBe(1012);
  });
});
