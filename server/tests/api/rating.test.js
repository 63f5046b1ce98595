import { expect, it } from 'vitest';
import { createOrderInStatus, setUpOrderServer } from '../support/orders.js';

const server = setUpOrderServer();

function putRating({ customer, order }, rating) {
  return customer.client.put(`/orders/${order.id}/rating`).send(rating);
}

it('shows the rating to dispatch', async () => {
  const booking = await createOrderInStatus(server, 'completed');

  await putRating(booking, { starCount: 5, comment: 'Аккуратно' }).expect(200);

  const response = await server.dispatchClient.get(`/dispatch/orders/${booking.order.id}`);
  expect(response.body.rating).toEqual({ starCount: 5, comment: 'Аккуратно' });
});

it('replaces an earlier rating', async () => {
  const booking = await createOrderInStatus(server, 'completed');
  await putRating(booking, { starCount: 2, comment: 'Опоздали' }).expect(200);

  const response = await putRating(booking, { starCount: 4 });

  expect(response.body.rating).toEqual({ starCount: 4, comment: '' });
});

it.each(['in_progress', 'cancelled'])('refuses an order in status %s', async (status) => {
  const response = await putRating(await createOrderInStatus(server, status), { starCount: 5 });

  expect(response.body.code).toBe('order_not_completed');
});

it.each([0, 4.5, 6])('refuses %s stars', async (starCount) => {
  const response = await putRating(await createOrderInStatus(server, 'completed'), { starCount });

  expect(response.body.code).toBe('validation_failed');
});
