import { and, eq, inArray } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { orderStatusChanges } from '../../src/models/order.js';
import { createCustomer, createPhoneNumber } from '../support/accounts.js';
import { countByOutcome, runConcurrently } from '../support/concurrency.js';
import { postLocation, postStatus } from '../support/dispatch.js';
import { createOrderInStatus, postOrder, setUpOrderServer } from '../support/orders.js';
import { postCodeRequest, postWrongCode, requestCode } from '../support/signInCodes.js';
import { openSocket } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';

const first = setUpOrderServer();
let second;
let instances;

beforeAll(async () => {
  second = await startTestServer({ databaseUrl: first.database.url, clock: first.clock });
  instances = [first, second];
});
afterAll(() => second.stop());

async function subscribeOnSecondInstance(status) {
  const { customer, order } = await createOrderInStatus(first, status);
  const subscription = await openSocket(second, { token: customer.token, orderId: order.id });
  return { customer, order, subscription };
}

describe('a socket on another instance', () => {
  it('receives a status', async () => {
    const { order, subscription } = await subscribeOnSecondInstance('assigned');

    await postStatus(first, order, 'en_route').expect(200);

    await expect
      .poll(() => subscription.events)
      .toContainEqual(expect.objectContaining({ status: 'en_route' }));
  });

  it('receives a position', async () => {
    const { order, subscription } = await subscribeOnSecondInstance('en_route');

    await postLocation(first, order, { lat: 55.81 }).expect(200);

    expect(await subscription.waitForEvents('location')).toMatchObject([{ lat: 55.81 }]);
  });

  it.each([
    ['sign-out', 'post', '/auth/logout'],
    ['account deletion', 'delete', '/customers/me'],
  ])('closes with 4401 on %s', async (_title, method, path) => {
    const { customer, subscription } = await subscribeOnSecondInstance('cancelled');

    await customer.client[method](path).expect(204);

    expect(await subscription.closeCode).toBe(4401);
  });
});

describe('two instances', () => {
  it('process each deadline once', async () => {
    const fixtures = await runConcurrently(10, () => createOrderInStatus(first, 'searching'));
    const orderIds = fixtures.map(({ order }) => order.id);
    first.clock.advance({ minutes: 10 });

    await Promise.all(instances.map((instance) => instance.processDeadlines()));

    const { orderId, status } = orderStatusChanges;
    const isTimeout = and(inArray(orderId, orderIds), eq(status, 'no_crew'));
    expect(await first.db.$count(orderStatusChanges, isTimeout)).toBe(10);
  });

  it('create one order of 20 concurrent immediate orders', async () => {
    const { token } = await createCustomer(first);

    const responses = await runConcurrently(20, (index) =>
      postOrder({ client: instances[index % 2].createClient(token) }),
    );

    expect(countByOutcome(responses)).toEqual({ 201: 1, active_order_exists: 19 });
  });

  it('share the resend delay', async () => {
    const phoneE164 = createPhoneNumber();
    await postCodeRequest(first, phoneE164).expect(200);

    const response = await postCodeRequest(second, phoneE164);

    expect(response.body.code).toBe('rate_limited');
  });

  it("share a phone's daily limit of codes", async () => {
    const phoneE164 = createPhoneNumber();
    const responses = [];

    for (let index = 0; index < 12; index += 1) {
      responses.push(await postCodeRequest(instances[index % 2], phoneE164));
      first.clock.advance({ minutes: 1 });
    }

    expect(countByOutcome(responses)).toEqual({ 200: 10, rate_limited: 2 });
  });

  it('compare only five of 40 parallel guesses of a code', async () => {
    const credentials = await requestCode(first);

    const responses = await runConcurrently(40, (index) =>
      postWrongCode(instances[index % 2], credentials),
    );

    expect(countByOutcome(responses)).toEqual({ invalid_code: 5, too_many_attempts: 35 });
  });
});
