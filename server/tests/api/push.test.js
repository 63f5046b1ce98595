import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { deliverStatusPush } from '../../src/services/pushService.js';
import { createCustomer } from '../support/accounts.js';
import { dumpDatabase } from '../support/database.js';
import { deleteCrew, postStatus } from '../support/dispatch.js';
import { createFakePushGateway } from '../support/fakes.js';
import { createOrderInStatus, postCancellation, setUpOrderServer } from '../support/orders.js';

const server = setUpOrderServer({ pushGateway: createFakePushGateway() });

function registerDevice({ client }, device) {
  return client
    .post('/devices')
    .send({ platform: 'android', ...device })
    .expect(204);
}

/** Returns an assigned order whose customer has just registered a device. */
async function createOrderWithDevice(locale) {
  const { customer, order } = await createOrderInStatus(server, 'assigned');
  const token = randomUUID();
  await registerDevice(customer, { token, locale });
  return { customer, order, token };
}

function listMessages(token) {
  return server.pushGateway.messages.filter((message) => message.token === token);
}

async function listJobs(order) {
  const { rows } = await server.db.$client.query(
    "select * from pgboss.job where data ->> 'orderId' = $1",
    [order.id],
  );
  return rows;
}

/** Replaces the gateway's behaviour for one token until the returned spy is restored. */
function overrideGateway(token, sendPush) {
  return vi
    .spyOn(server.pushGateway, 'sendPush')
    .mockImplementation(async (message) =>
      message.token === token ? sendPush(message) : { isTokenInvalid: false },
    );
}

describe('delivery', () => {
  it.each([
    { locale: undefined, title: /^Заказ № \d+$/, body: 'Бригада выехала к вам.' },
    { locale: 'en', title: /^Order #\d+$/, body: 'Your crew is on the way.' },
  ])('sends $body for locale $locale', async ({ locale, title, body }) => {
    const { order, token } = await createOrderWithDevice(locale);

    await postStatus(server, order, 'en_route').expect(200);

    await expect
      .poll(() => listMessages(token))
      .toEqual([
        {
          token,
          platform: 'android',
          title: expect.stringMatching(title),
          body,
          data: { orderId: order.id, status: 'en_route' },
        },
      ]);
  });

  it('explains a crew withdrawal', async () => {
    const { order, token } = await createOrderWithDevice('en');

    await deleteCrew(server, order).expect(200);

    await expect
      .poll(() => listMessages(token))
      .toMatchObject([{ body: 'Your crew cannot come. We are looking for another.' }]);
  });

  it('keeps the order of queued messages when the older one is slower to send', async () => {
    const { order, token } = await createOrderWithDevice();
    const backlog = Promise.withResolvers();
    const deliveredStatuses = [];
    overrideGateway(token, async ({ data: { status } }) => {
      await backlog.promise;
      await setTimeout(status === 'in_progress' ? 200 : 0);
      deliveredStatuses.push(status);
      return { isTokenInvalid: false };
    });

    for (const status of ['en_route', 'arrived', 'in_progress', 'completed']) {
      await postStatus(server, order, status).expect(200);
    }
    backlog.resolve();

    await expect.poll(() => deliveredStatuses).toHaveLength(4);
    expect(deliveredStatuses).toEqual(['en_route', 'arrived', 'in_progress', 'completed']);
  });

  it('deletes a token that the gateway reports as invalid', async () => {
    const { order, token } = await createOrderWithDevice();
    overrideGateway(token, () => ({ isTokenInvalid: true }));

    await postStatus(server, order, 'en_route').expect(200);

    await expect.poll(() => dumpDatabase(server.db)).not.toContain(token);
  });
});

describe('after a gateway failure', () => {
  async function failFirstDelivery() {
    const { order, token } = await createOrderWithDevice();
    const spy = overrideGateway(token, () => Promise.reject(new Error(`Cannot reach ${token}`)));
    await postStatus(server, order, 'en_route').expect(200);
    await expect.poll(() => listJobs(order)).toMatchObject([{ state: 'retry' }]);
    spy.mockRestore();
    return { order, token };
  }

  it('retries the message', async () => {
    const { token } = await failFirstDelivery();

    await expect.poll(() => listMessages(token)).toHaveLength(1);
  });

  it('stores no token in the job', async () => {
    const { order, token } = await failFirstDelivery();

    expect(JSON.stringify(await listJobs(order))).not.toContain(token);
  });

  it('drops a retry once the order has a newer status', async () => {
    const { order } = await createOrderWithDevice();
    await postStatus(server, order, 'en_route').expect(200);
    const [{ data }] = await listJobs(order);
    await postStatus(server, order, 'arrived').expect(200);
    const pushGateway = createFakePushGateway();

    await deliverStatusPush({ db: server.db, pushGateway }, { data, retryCount: 1 });

    expect(pushGateway.messages).toEqual([]);
  });
});

describe('enqueueing', () => {
  it("skips the customer's own cancellation", async () => {
    const { customer, order } = await createOrderWithDevice();

    await postCancellation(customer, order).expect(200);

    expect(await listJobs(order)).toEqual([]);
  });

  it('skips a device that has signed out', async () => {
    const { customer, order } = await createOrderWithDevice();
    await customer.client.post('/auth/logout').expect(204);

    await postStatus(server, order, 'en_route').expect(200);

    expect(await listJobs(order)).toEqual([]);
  });

  it('skips a device that another customer has registered since', async () => {
    const { order, token } = await createOrderWithDevice();
    await registerDevice(await createCustomer(server), { token });

    await postStatus(server, order, 'en_route').expect(200);

    expect(await listJobs(order)).toEqual([]);
  });

  it('uses only the latest token of a session', async () => {
    const { customer, order } = await createOrderWithDevice();
    await registerDevice(customer, { token: randomUUID() });

    await postStatus(server, order, 'en_route').expect(200);

    expect(await listJobs(order)).toHaveLength(1);
  });
});
