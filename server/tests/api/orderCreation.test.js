import { describe, expect, it } from 'vitest';
import { createCustomer } from '../support/accounts.js';
import { countByOutcome, runConcurrently } from '../support/concurrency.js';
import {
  DROPOFF,
  PICKUP,
  REMOTE_ADDRESS,
  SCHEDULED_FOR_NOON,
  SUBURB_ADDRESS,
} from '../support/fixtures.js';
import {
  createOrder,
  createOrderInStatus,
  postOrder,
  setUpOrderServer,
} from '../support/orders.js';

const server = setUpOrderServer();

async function postFirstOrder(overrides) {
  return postOrder(await createCustomer(server), overrides);
}

describe('an immediate order', () => {
  it('records created and searching together', async () => {
    const { body } = await postFirstOrder();

    expect(body).toMatchObject({
      status: 'searching',
      statusTimes: { created: '2027-03-01T09:00:00.000Z', searching: '2027-03-01T09:00:00.000Z' },
    });
  });

  it('promises arrival in 30 minutes', async () => {
    const { body } = await postFirstOrder();

    expect(body.promisedArrivalAt).toBe('2027-03-01T09:30:00.000Z');
  });

  it('states its cost lines', async () => {
    const { body } = await postFirstOrder({ expectedEstimateRub: 4000 });

    expect(body).toMatchObject({
      estimateRub: 4000,
      estimatedCost: { billableHours: 2, vehicleRub: 1800, moversRub: 2200, totalRub: 4000 },
    });
  });

  it('states the price of a further half hour', async () => {
    const { body } = await postFirstOrder();

    expect(body.extraHalfHourRub).toBe(1000);
  });

  it('is refused while another is active, naming that order', async () => {
    const { customer, order } = await createOrderInStatus(server, 'in_progress');

    expect(await postOrder(customer)).toMatchObject({
      status: 409,
      body: { code: 'active_order_exists', details: { orderId: order.id } },
    });
  });

  it('is created once from 20 concurrent requests', async () => {
    const customer = await createCustomer(server);

    const responses = await runConcurrently(20, () => postOrder(customer));

    expect(countByOutcome(responses)).toEqual({ 201: 1, active_order_exists: 19 });
  });

  it.each(['completed', 'cancelled', 'no_crew'])(
    'may follow one that ended as %s',
    async (status) => {
      const { customer } = await createOrderInStatus(server, status);

      expect(await postOrder(customer)).toMatchObject({ status: 201 });
    },
  );

  it('may coexist with a scheduled order', async () => {
    const { customer } = await createOrderInStatus(server, 'created');

    expect(await postOrder(customer)).toMatchObject({ status: 201 });
  });
});

describe('validation', () => {
  it.each([
    { path: 'dropoffs', value: [] },
    { path: 'dropoffs', value: Array(6).fill(DROPOFF) },
    { path: 'moverCount', value: 5 },
    { path: 'comment', value: 'я'.repeat(501) },
    { path: 'scheduledAt', value: '2027-03-01T12:00:00Z' },
  ])('names an invalid $path', async ({ path, value }) => {
    const { body } = await postFirstOrder({ [path]: value });

    expect(body).toMatchObject({ code: 'validation_failed', details: { fields: [{ path }] } });
  });

  it('accepts an order at every limit', async () => {
    const response = await postFirstOrder({
      dropoffs: Array(5).fill(DROPOFF),
      moverCount: 4,
      comment: 'я'.repeat(500),
    });

    expect(response.status).toBe(201);
  });

  it('refuses a pickup outside the service area', async () => {
    const { body } = await postFirstOrder({ pickup: REMOTE_ADDRESS });

    expect(body).toMatchObject({
      code: 'address_outside_service_area',
      details: { pointIndex: 0 },
    });
  });

  it('refuses a drop-off 49 m from the pickup', async () => {
    const { body } = await postFirstOrder({ dropoffs: [DROPOFF, { ...PICKUP, lat: 55.79424 }] });

    expect(body).toMatchObject({ code: 'dropoff_too_close', details: { pointIndex: 2 } });
  });

  it('accepts a drop-off 51 m from the pickup', async () => {
    const response = await postFirstOrder({ dropoffs: [{ ...PICKUP, lat: 55.79426 }] });

    expect(response.status).toBe(201);
  });
});

describe('the price', () => {
  it.each([3999, 4001])(
    'is refused when the customer expects %i RUB',
    async (expectedEstimateRub) => {
      const { body } = await postFirstOrder({ expectedEstimateRub });

      expect(body).toMatchObject({
        code: 'estimate_changed',
        details: { cost: { totalRub: 4000 } },
      });
    },
  );

  it("sums suburb kilometres over all addresses, ignoring the client's values", async () => {
    const { body } = await postFirstOrder({
      pickup: { ...SUBURB_ADDRESS, inCity: true, kmOutsideCity: 0 },
      dropoffs: [{ ...SUBURB_ADDRESS, lat: 55.96 }],
    });

    expect(body).toMatchObject({
      pickup: { inCity: false, kmOutsideCity: 12 },
      dropoffs: [{ kmOutsideCity: 3 }],
      estimatedCost: { suburbKm: 15, suburbRub: 450 },
    });
  });
});

describe('Idempotency-Key', () => {
  function postKeyedOrder(customer, overrides) {
    return postOrder(customer, overrides).set('Idempotency-Key', 'draft-1');
  }

  it('returns one order to 20 concurrent requests', async () => {
    const customer = await createCustomer(server);

    const responses = await runConcurrently(20, () =>
      postKeyedOrder(customer, SCHEDULED_FOR_NOON).expect(201),
    );

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  it('returns the original order when its scheduled time has become too early', async () => {
    const customer = await createCustomer(server);
    const original = await postKeyedOrder(customer, SCHEDULED_FOR_NOON);
    server.clock.advance({ minutes: 125 });

    const retry = await postKeyedOrder(customer, SCHEDULED_FOR_NOON).expect(201);

    expect(retry.body.id).toBe(original.body.id);
  });

  it('refuses a different body, naming the original order', async () => {
    const customer = await createCustomer(server);
    const original = await postKeyedOrder(customer);

    const { body } = await postKeyedOrder(customer, { moverCount: 3 });

    expect(body).toMatchObject({
      code: 'idempotency_key_reused',
      details: { orderId: original.body.id },
    });
  });

  it('is scoped to the customer', async () => {
    await postKeyedOrder(await createCustomer(server)).expect(201);
    const customer = await createCustomer(server);

    const { body } = await postKeyedOrder(customer);

    expect(body.customerId).toBe(customer.id);
  });

  it('is optional: identical requests without it create separate orders', async () => {
    const customer = await createCustomer(server);
    const firstOrder = await createOrder(customer, SCHEDULED_FOR_NOON);

    const secondOrder = await createOrder(customer, SCHEDULED_FOR_NOON);

    expect(secondOrder.id).not.toBe(firstOrder.id);
  });
});
