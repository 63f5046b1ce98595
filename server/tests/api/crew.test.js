import { describe, expect, it } from 'vitest';
import { createCrew, createWorker, deleteCrew, putCrew, putWorker } from '../support/dispatch.js';
import {
  createOrderInStatus,
  getOrder,
  postCancellation,
  setUpOrderServer,
} from '../support/orders.js';

const server = setUpOrderServer();

async function assignToNewOrder(workerIds) {
  const { order } = await createOrderInStatus(server, 'searching');
  return putCrew(server, order, workerIds);
}

describe('assignment', () => {
  it('lists the driver first', async () => {
    const workerIds = await createCrew(server);

    const { body } = await assignToNewOrder(workerIds.toReversed());

    expect(body.crew).toMatchObject([
      { role: 'driver', vehiclePlate: 'А482ВК116' },
      { role: 'mover' },
      { role: 'mover' },
    ]);
  });

  it('refuses a worker who is not vetted', async () => {
    const mover = await createWorker(server, { vetted: false });

    const { body } = await assignToNewOrder([...(await createCrew(server, 1)), mover.id]);

    expect(body).toMatchObject({ code: 'worker_not_vetted', details: { workerIds: [mover.id] } });
  });

  it.each([
    { roles: ['driver', 'mover'] },
    { roles: ['driver', 'mover', 'mover', 'mover'] },
    { roles: ['mover', 'mover'] },
    { roles: ['driver', 'driver', 'mover', 'mover'] },
  ])('refuses $roles for an order with two movers', async ({ roles }) => {
    const workers = await Promise.all(roles.map((role) => createWorker(server, { role })));

    const { body } = await assignToNewOrder(workers.map((worker) => worker.id));

    expect(body.code).toBe('crew_mismatch');
  });

  it('refuses one mover listed twice', async () => {
    const [driverId, moverId] = await createCrew(server, 1);

    expect(await assignToNewOrder([driverId, moverId, moverId])).toMatchObject({ status: 400 });
  });

  it('refuses an unknown worker', async () => {
    expect(await assignToNewOrder(['unknown'])).toMatchObject({ status: 404 });
  });

  it('refuses a worker on another active order', async () => {
    const { order } = await createOrderInStatus(server, 'in_progress');
    const busyMoverId = order.crewIds[1];

    const { body } = await assignToNewOrder([...(await createCrew(server, 1)), busyMoverId]);

    expect(body).toMatchObject({
      code: 'worker_unavailable',
      details: { workerIds: [busyMoverId] },
    });
  });

  it('changes nothing when it repeats the current crew', async () => {
    const { order } = await createOrderInStatus(server, 'assigned');

    const { body } = await putCrew(server, order, order.crewIds);

    expect(body).toEqual(order);
  });

  it('refuses the former crew of an ended order', async () => {
    const { order } = await createOrderInStatus(server, 'completed');

    const { body } = await putCrew(server, order, order.crewIds);

    expect(body.code).toBe('invalid_status_transition');
  });

  it('keeps a crew reserved when another order ends', async () => {
    const { order } = await createOrderInStatus(server, 'assigned');
    await createOrderInStatus(server, 'cancelled');

    const { body } = await assignToNewOrder(order.crewIds);

    expect(body.code).toBe('worker_unavailable');
  });
});

describe('a crew becomes available', () => {
  it('after completion', async () => {
    const { order } = await createOrderInStatus(server, 'completed');

    expect(await assignToNewOrder(order.crewIds)).toMatchObject({ status: 200 });
  });

  it('after cancellation', async () => {
    const { customer, order } = await createOrderInStatus(server, 'assigned');
    await postCancellation(customer, order).expect(200);

    expect(await assignToNewOrder(order.crewIds)).toMatchObject({ status: 200 });
  });

  it('after withdrawal', async () => {
    const { order } = await createOrderInStatus(server, 'assigned');
    await deleteCrew(server, order).expect(200);

    expect(await assignToNewOrder(order.crewIds)).toMatchObject({ status: 200 });
  });
});

it.each([
  { status: 'en_route', expectedPhones: ['+79270001122', null, null] },
  { status: 'completed', expectedPhones: [null, null, null] },
])('shows the phones $expectedPhones in status $status', async ({ status, expectedPhones }) => {
  const { customer, order } = await createOrderInStatus(server, status);

  const { crew } = await getOrder(customer, order);

  expect(crew.map((worker) => worker.phoneE164)).toEqual(expectedPhones);
});

it.each([
  { status: 'en_route', expectedPlate: 'Е777КХ716' },
  { status: 'completed', expectedPlate: 'А482ВК116' },
])(
  'shows $expectedPlate in status $status after the driver changes vans',
  async ({ status, expectedPlate }) => {
    const { customer, order } = await createOrderInStatus(server, status);
    const [driver] = order.crew;

    await putWorker(server, { ...driver, vehiclePlate: 'Е777КХ716' }).expect(200);

    expect((await getOrder(customer, order)).crew[0].vehiclePlate).toBe(expectedPlate);
  },
);

it("keeps a worker's role for the rest of the order", async () => {
  const { customer, order } = await createOrderInStatus(server, 'assigned');

  await putWorker(server, { ...order.crew[0], role: 'mover' }).expect(200);

  expect((await getOrder(customer, order)).crew[0].role).toBe('driver');
});
