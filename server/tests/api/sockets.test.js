import { describe, expect, it } from 'vitest';
import { createCustomer, signIn } from '../support/accounts.js';
import { runConcurrently } from '../support/concurrency.js';
import { deleteCrew, postLocation, postStatus, putWorker } from '../support/dispatch.js';
import { advanceOrder, createOrderInStatus, setUpOrderServer } from '../support/orders.js';
import { openSocket } from '../support/sockets.js';

const server = setUpOrderServer();

async function watchOrderInStatus(status) {
  const { customer, order } = await createOrderInStatus(server, status);
  const connection = await openSocket(server, { token: customer.token, orderId: order.id });
  return { customer, order, connection };
}

describe('events', () => {
  it('start with a heartbeat', async () => {
    const { connection } = await watchOrderInStatus('searching');

    expect(await connection.waitForEvents('heartbeat')).toEqual([
      { type: 'heartbeat', time: '2027-03-01T09:00:00.000Z' },
    ]);
  });

  it('include periodic heartbeats with the server time', async () => {
    const { connection } = await watchOrderInStatus('searching');
    server.clock.advance({ seconds: 15 });

    await server.sendHeartbeats();

    await expect
      .poll(() => connection.events)
      .toContainEqual({ type: 'heartbeat', time: '2027-03-01T09:00:15.000Z' });
  });

  it('report every status in order, with increasing versions', async () => {
    const { order, connection } = await watchOrderInStatus('searching');

    await advanceOrder(server, order, 'completed');

    expect(await connection.waitForEvents('status', 5)).toMatchObject([
      { status: 'assigned', version: 3, orderId: order.id, time: '2027-03-01T09:00:00.000Z' },
      { status: 'en_route', version: 4 },
      { status: 'arrived', version: 5 },
      { status: 'in_progress', version: 6 },
      { status: 'completed', version: 7 },
    ]);
  });

  it('report the assigned crew', async () => {
    const { order, connection } = await watchOrderInStatus('searching');

    const { crew } = await advanceOrder(server, order, 'assigned');

    expect(await connection.waitForEvents('crew')).toEqual([
      { type: 'crew', orderId: order.id, crew, version: 3 },
    ]);
  });

  it('report a withdrawal as an empty crew', async () => {
    const { order, connection } = await watchOrderInStatus('en_route');

    await deleteCrew(server, order).expect(200);

    expect(await connection.waitForEvents('crew')).toMatchObject([{ crew: [] }]);
  });

  it('report a change to a crew member', async () => {
    const { order, connection } = await watchOrderInStatus('en_route');

    await putWorker(server, { ...order.crew[0], vehiclePlate: 'Е777КХ716' }).expect(200);

    const [{ crew }] = await connection.waitForEvents('crew');
    expect(crew[0].vehiclePlate).toBe('Е777КХ716');
  });

  it('report a position', async () => {
    const { order, connection } = await watchOrderInStatus('en_route');

    await postLocation(server, order, { etaSeconds: 420 }).expect(200);

    expect(await connection.waitForEvents('location')).toEqual([
      {
        type: 'location',
        workerId: order.crewIds[0],
        orderId: order.id,
        lat: 55.8038,
        lon: 49.1277,
        heading: 180,
        recordedAt: '2027-03-01T09:00:00.000Z',
        etaSeconds: 420,
      },
    ]);
  });

  it('of another order are not delivered', async () => {
    const { order, connection } = await watchOrderInStatus('created');
    await createOrderInStatus(server, 'en_route');

    await postStatus(server, order, 'cancelled').expect(200);

    expect(await connection.waitForEvents('status')).toMatchObject([{ orderId: order.id }]);
  });
});

describe('access', () => {
  it('selects the bearer subprotocol, not the token', async () => {
    const { connection } = await watchOrderInStatus('searching');

    expect(connection.socket.protocol).toBe('bearer');
  });

  it('closes with 4401 for an unknown token', async () => {
    const { order } = await createOrderInStatus(server, 'searching');

    const connection = await openSocket(server, { token: 'unknown', orderId: order.id });

    expect(await connection.closeCode).toBe(4401);
  });

  it("closes with 4404 for another customer's order", async () => {
    const { order } = await createOrderInStatus(server, 'searching');
    const { token } = await createCustomer(server);

    const connection = await openSocket(server, { token, orderId: order.id });

    expect(await connection.closeCode).toBe(4404);
  });

  it('closes with 4404 for a malformed order id', async () => {
    const { token } = await createCustomer(server);

    const connection = await openSocket(server, { token, orderId: '42' });

    expect(await connection.closeCode).toBe(4404);
  });

  it.each([
    { method: 'post', path: '/auth/logout' },
    { method: 'delete', path: '/customers/me' },
  ])('closes with 4401 after $method $path', async ({ method, path }) => {
    const { customer, connection } = await watchOrderInStatus('cancelled');

    await customer.client[method](path).expect(204);

    expect(await connection.closeCode).toBe(4401);
  });

  it("closes a session's oldest socket when it opens its 21st", async () => {
    const { customer, order, connection } = await watchOrderInStatus('searching');

    await runConcurrently(20, () =>
      openSocket(server, { token: customer.token, orderId: order.id }),
    );

    expect(await connection.closeCode).toBe(1008);
  });

  it('stays open when another session of the customer signs out', async () => {
    const { customer, order, connection } = await watchOrderInStatus('created');
    const otherSession = await signIn(server, customer.phoneE164);
    await otherSession.client.post('/auth/logout').expect(204);

    await postStatus(server, order, 'cancelled').expect(200);

    expect(await connection.waitForEvents('status')).toMatchObject([{ status: 'cancelled' }]);
  });
});
