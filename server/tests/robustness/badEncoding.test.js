import { expect, it } from 'vitest';
import { createOrderInStatus, setUpOrderServer } from '../support/orders.js';
import { openSocket } from '../support/sockets.js';

const server = setUpOrderServer();

it.each([
  ['Content-Type', 'application/json; charset=windows-1251'],
  ['Content-Encoding', 'gzip'],
  ['Content-Encoding', 'unknown'],
])('refuses a plain JSON body sent with %s: %s', async (headerName, headerValue) => {
  const response = await server.publicClient
    .post('/auth/code')
    .set(headerName, headerValue)
    .send('{"phoneE164":"+79171234567"}');

  expect([response.status, response.body.code]).toEqual([400, 'validation_failed']);
});

it.each([
  ['/dispatch/orders/%E0%A4%A', 400],
  ['/dispatch/orders?cityId=%FF', 400],
  ['/track/%E0%A4%A', 400],
  ['/track/a%00b', 404],
])('answers GET %s with %i', async (url, expectedStatus) => {
  const response = await server.dispatchClient.get(url);

  expect(response.status).toBe(expectedStatus);
});

it('closes a socket that sends a large message with 1009', async () => {
  const { customer, order } = await createOrderInStatus(server, 'searching');
  const subscription = await openSocket(server, { token: customer.token, orderId: order.id });

  subscription.socket.send('x'.repeat(2000));

  expect(await subscription.closeCode).toBe(1009);
});
