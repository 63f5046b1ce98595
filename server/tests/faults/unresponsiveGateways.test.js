import { describe, expect, it, vi } from 'vitest';
import { createGorushGateway } from '../../src/gateways/gorushGateway.js';
import { createKannelGateway } from '../../src/gateways/kannelGateway.js';
import { createValhallaEngine } from '../../src/gateways/valhallaEngine.js';
import { createCustomer, createPhoneNumber } from '../support/accounts.js';
import { countByOutcome, runConcurrently } from '../support/concurrency.js';
import { postStatus } from '../support/dispatch.js';
import { createFakePushGateway } from '../support/fakes.js';
import { startUnresponsiveStub } from '../support/httpStub.js';
import {
  advanceOrder,
  createOrderInStatus,
  postOrder,
  setUpOrderServer,
} from '../support/orders.js';

const SHORT_TIMEOUT_MS = 100;
// Longer than the test's timeout: a request that waited for the gateway would fail the test.
const LONG_TIMEOUT_MS = 600_000;

const server = setUpOrderServer({ pushGateway: createFakePushGateway() });

/** Redirects a fake gateway's method to the production adapter, whose peer never responds. */
async function makeUnresponsive(fakeGateway, methodName, createAdapter, timeoutMs) {
  const stub = await startUnresponsiveStub();
  const adapter = createAdapter({ url: stub.url, timeoutMs });
  vi.spyOn(fakeGateway, methodName).mockImplementation(adapter[methodName]);
  return stub;
}

describe('an unresponsive routing engine', () => {
  it('makes estimates approximate', async () => {
    const customer = await createCustomer(server);
    await makeUnresponsive(
      server.routingEngine,
      'findRoute',
      createValhallaEngine,
      SHORT_TIMEOUT_MS,
    );

    const response = await customer.client.get(
      '/estimates?cityId=kazan&points=55.79,49.12;55.82,49.11',
    );

    expect(response.body.route.isApproximate).toBe(true);
  });

  it('does not prevent orders', async () => {
    const customers = await runConcurrently(20, () => createCustomer(server));
    await makeUnresponsive(
      server.routingEngine,
      'findRoute',
      createValhallaEngine,
      SHORT_TIMEOUT_MS,
    );

    const responses = await Promise.all(customers.map((customer) => postOrder(customer)));

    expect(countByOutcome(responses)).toEqual({ 201: 20 });
  });
});

describe('an unresponsive push gateway', () => {
  it('does not block status changes', async () => {
    const { customer, order } = await createOrderInStatus(server, 'searching');
    await customer.client.post('/devices').send({ token: 'c3d4', platform: 'android' }).expect(204);
    const stub = await makeUnresponsive(
      server.pushGateway,
      'sendPush',
      createGorushGateway,
      LONG_TIMEOUT_MS,
    );
    await advanceOrder(server, order, 'in_progress');
    await expect.poll(() => stub.requests.length).toBeGreaterThan(0);

    const response = await postStatus(server, order, 'completed');

    expect(response.body.status).toBe('completed');
  });
});

describe('an unresponsive SMS gateway', () => {
  it('fails the request for a code with sms_unavailable', async () => {
    await makeUnresponsive(server.smsGateway, 'sendSms', createKannelGateway, SHORT_TIMEOUT_MS);

    const response = await server.publicClient
      .post('/auth/code')
      .send({ phoneE164: createPhoneNumber() });

    expect(response).toMatchObject({ status: 503, body: { code: 'sms_unavailable' } });
  });
});
