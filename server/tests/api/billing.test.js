import { describe, expect, it } from 'vitest';
import { createCustomer } from '../support/accounts.js';
import { postStatus } from '../support/dispatch.js';
import {
  advanceOrder,
  createOrder,
  createOrderInStatus,
  earnCredit,
  getOrder,
  setUpOrderServer,
} from '../support/orders.js';

const server = setUpOrderServer();

async function startDiscountedOrder() {
  const customer = await createCustomer(server);
  await earnCredit(server, customer);
  return {
    customer,
    order: await advanceOrder(server, await createOrder(customer), 'in_progress'),
  };
}

describe('the final bill', () => {
  it('recomputes the discount on the billed hours', async () => {
    const { order } = await startDiscountedOrder();

    const response = await postStatus(server, order, 'completed', { billedHours: 2.5 });

    expect(response.body).toMatchObject({
      estimateRub: 3600,
      finalRub: 4500,
      discountRub: 500,
      finalCost: { vehicleRub: 2250, moversRub: 2750, discountRub: 500, totalRub: 4500 },
    });
  });

  it("charges the tariff's minimum hours for a shorter job", async () => {
    const { order } = await createOrderInStatus(server, 'in_progress');

    const response = await postStatus(server, order, 'completed', { billedHours: 1 });

    expect(response.body).toMatchObject({
      billedHours: 1,
      finalCost: { billableHours: 2, totalRub: 4000 },
    });
  });

  it.each([undefined, 0, 2.25, 100])('refuses billedHours %s', async (billedHours) => {
    const { order } = await createOrderInStatus(server, 'in_progress');

    const response = await postStatus(server, order, 'completed', { billedHours });

    expect(response.body.details.fields).toMatchObject([{ path: 'billedHours' }]);
  });
});

describe('the accrued cost', () => {
  it.each(['en_route', 'completed'])('is null in status %s', async (status) => {
    const { order } = await createOrderInStatus(server, status);

    expect(order.accruedCost).toBeNull();
  });

  it.each([
    { minutes: 0, totalRub: 4000 },
    { minutes: 120, totalRub: 4000 },
    { minutes: 121, totalRub: 5000 },
  ])('is $totalRub RUB $minutes minutes after arrival', async ({ minutes, totalRub }) => {
    const { customer, order } = await createOrderInStatus(server, 'en_route');
    server.clock.advance({ minutes: 20 });
    await postStatus(server, order, 'arrived').expect(200);

    server.clock.advance({ minutes });

    expect(await getOrder(customer, order)).toMatchObject({ accruedCost: { totalRub } });
  });

  it('at 2.5 hours equals the final bill for 2.5 billed hours', async () => {
    const { customer, order } = await startDiscountedOrder();
    server.clock.advance({ minutes: 150 });
    const { accruedCost } = await getOrder(customer, order);

    const response = await postStatus(server, order, 'completed', { billedHours: 2.5 }).expect(200);

    expect(response.body.finalCost).toEqual(accruedCost);
  });
});
