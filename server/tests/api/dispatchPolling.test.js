import { expect, it } from 'vitest';
import { createOrderInStatus, postCancellation, setUpOrderServer } from '../support/orders.js';

const server = setUpOrderServer();

/** Creates an order at 09:00, and advances the clock past the poll at 09:01. */
async function createPolledOrder(status) {
  const booking = await createOrderInStatus(server, status);
  server.clock.advance({ minutes: 2 });
  return booking;
}

async function pollOrder(order) {
  const response = await server.dispatchClient
    .get('/dispatch/orders')
    .query({ updatedSince: '2027-03-01T09:01:00Z' })
    .expect(200);
  return response.body.orders.find(({ id }) => id === order.id);
}

it('shows a cancellation', async () => {
  const { customer, order } = await createPolledOrder('searching');

  await postCancellation(customer, order).expect(200);

  expect(await pollOrder(order)).toMatchObject({ version: 3, status: 'cancelled' });
});

it('shows a rating', async () => {
  const { customer, order } = await createPolledOrder('completed');

  await customer.client.put(`/orders/${order.id}/rating`).send({ starCount: 5 }).expect(200);

  expect(await pollOrder(order)).toMatchObject({ version: 8, rating: { starCount: 5 } });
});

it('shows an account deletion', async () => {
  const { customer, order } = await createPolledOrder('completed');

  await customer.client.delete('/customers/me').expect(204);

  expect(await pollOrder(order)).toMatchObject({ version: 8, pickup: null });
});

it("shows the customer's new name on an active order", async () => {
  const { customer, order } = await createPolledOrder('searching');

  await customer.client.patch('/customers/me').send({ name: 'Алсу' }).expect(200);

  expect(await pollOrder(order)).toMatchObject({ version: 3, customer: { name: 'Алсу' } });
});

it.each([
  { status: 'completed', changes: { name: 'Алсу' } },
  { status: 'searching', changes: { cityId: 'ufa' } },
])('omits a $status order after the profile change $changes', async ({ status, changes }) => {
  const { customer, order } = await createPolledOrder(status);

  await customer.client.patch('/customers/me').send(changes).expect(200);

  expect(await pollOrder(order)).toBeUndefined();
});
