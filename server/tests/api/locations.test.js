import { expect, it } from 'vitest';
import { dumpDatabase } from '../support/database.js';
import { postLocation, postStatus } from '../support/dispatch.js';
import { createOrderInStatus, getOrder, setUpOrderServer } from '../support/orders.js';

const server = setUpOrderServer();

async function getDriverLocation(customer, order) {
  return (await getOrder(customer, order)).crew[0].location;
}

/** Sends `count` points of the driver, newest first; the newest has heading 0. */
function postBatch(order, count) {
  const locations = Array.from({ length: count }, (_, index) => ({
    workerId: order.crewIds[0],
    orderId: order.id,
    lat: 55.80381234567891,
    lon: 49.12771234567891,
    heading: index / 3,
    etaSeconds: 420,
    recordedAt: new Date(server.clock.getCurrentTime() - index * 1000),
  }));
  return server.dispatchClient.post('/dispatch/locations').send({ locations });
}

it('has no position until dispatch sends one', async () => {
  const { customer, order } = await createOrderInStatus(server, 'assigned');

  expect(await getDriverLocation(customer, order)).toBeNull();
});

it('shows the last position with the ETA that dispatch sent', async () => {
  const { customer, order } = await createOrderInStatus(server, 'assigned');

  await postLocation(server, order, { etaSeconds: 420 }).expect(200);

  expect(await getDriverLocation(customer, order)).toEqual({
    lat: 55.8038,
    lon: 49.1277,
    heading: 180,
    recordedAt: '2027-03-01T09:00:00.000Z',
    etaSeconds: 420,
  });
});

it.each([
  { status: 'en_route', etaSeconds: 187 },
  { status: 'in_progress', etaSeconds: null },
])('fills a missing ETA with $etaSeconds in status $status', async ({ status, etaSeconds }) => {
  const { customer, order } = await createOrderInStatus(server, status);

  await postLocation(server, order).expect(200);

  expect(await getDriverLocation(customer, order)).toMatchObject({ etaSeconds });
});

it('estimates no ETA from a point over a day away', async () => {
  const { customer, order } = await createOrderInStatus(server, 'en_route');

  await postLocation(server, order, { lat: 0, lon: 0 }).expect(200);

  expect(await getDriverLocation(customer, order)).toMatchObject({ etaSeconds: null });
});

it('drops a point older than the stored one', async () => {
  const { customer, order } = await createOrderInStatus(server, 'en_route');
  await postLocation(server, order, { heading: 10 }).expect(200);

  await postLocation(server, order, { heading: 20, recordedAt: '2027-03-01T08:59:59Z' }).expect(
    200,
  );

  expect(await getDriverLocation(customer, order)).toMatchObject({ heading: 10 });
});

it('accepts later points after one dated in the future', async () => {
  const { customer, order } = await createOrderInStatus(server, 'en_route');
  await postLocation(server, order, { heading: 10, recordedAt: '2027-03-01T12:00:00Z' }).expect(
    200,
  );
  server.clock.advance({ seconds: 5 });

  await postLocation(server, order, { heading: 20 }).expect(200);

  expect(await getDriverLocation(customer, order)).toMatchObject({ heading: 20 });
});

it('keeps the newest of 500 points in one batch', async () => {
  const { customer, order } = await createOrderInStatus(server, 'en_route');

  await postBatch(order, 500).expect(200);

  expect(await getDriverLocation(customer, order)).toMatchObject({ heading: 0 });
});

it('refuses a batch of 501 points', async () => {
  const { order } = await createOrderInStatus(server, 'en_route');

  expect(await postBatch(order, 501)).toMatchObject({ status: 400 });
});

it("skips a point that names another order than the worker's", async () => {
  const { order } = await createOrderInStatus(server, 'en_route');
  const { order: otherOrder } = await createOrderInStatus(server, 'en_route');

  const response = await postLocation(server, order, { orderId: otherOrder.id });

  expect(response.body).toEqual({ storedCount: 0 });
});

it('skips a point of an ended order', async () => {
  const { order } = await createOrderInStatus(server, 'completed');

  const response = await postLocation(server, order);

  expect(response.body).toEqual({ storedCount: 0 });
});

it('deletes positions when the order ends', async () => {
  const { order } = await createOrderInStatus(server, 'in_progress');
  await postLocation(server, order, { lat: 55.765432 }).expect(200, { storedCount: 1 });

  await postStatus(server, order, 'completed').expect(200);

  expect(await dumpDatabase(server.db)).not.toContain('55.765432');
});
