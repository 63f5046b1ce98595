import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { orderStatusChanges } from '../../src/models/order.js';
import { createCrew, deleteCrew, postStatus, putCrew } from '../support/dispatch.js';
import { advanceOrder, createOrderInStatus, setUpOrderServer } from '../support/orders.js';

const server = setUpOrderServer();

const REPORTABLE_STATUSES = {
  created: ['cancelled'],
  searching: ['no_crew', 'cancelled'],
  assigned: ['en_route', 'cancelled'],
  en_route: ['arrived', 'cancelled'],
  arrived: ['in_progress', 'cancelled'],
  in_progress: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
  no_crew: [],
};
const STATUSES = Object.keys(REPORTABLE_STATUSES);
const REFUSAL = { status: 409, body: { code: 'invalid_status_transition' } };

function listStatusesExcept(...excludedStatuses) {
  return STATUSES.filter((status) => !excludedStatuses.includes(status));
}

describe.each(STATUSES)('a status report for an order in status %s', (currentStatus) => {
  const allowedStatuses = REPORTABLE_STATUSES[currentStatus];

  it.each(allowedStatuses)('moves it to %s', async (status) => {
    const { order } = await createOrderInStatus(server, currentStatus);

    expect(await postStatus(server, order, status)).toMatchObject({ body: { status } });
  });

  it.each(listStatusesExcept(currentStatus, ...allowedStatuses))(
    'cannot move it to %s',
    async (status) => {
      const { order } = await createOrderInStatus(server, currentStatus);

      expect(await postStatus(server, order, status)).toMatchObject(REFUSAL);
    },
  );

  it('changes nothing when it repeats the status', async () => {
    const { order } = await createOrderInStatus(server, currentStatus);

    const response = await postStatus(server, order, currentStatus, { billedHours: 9 }).expect(200);

    expect(response.body).toMatchObject(order);
  });
});

it.each(listStatusesExcept('searching'))('refuses a new crew in status %s', async (status) => {
  const { order } = await createOrderInStatus(server, status);

  expect(await putCrew(server, order, await createCrew(server))).toMatchObject(REFUSAL);
});

it.each(['assigned', 'en_route'])(
  'returns to searching after a withdrawal in status %s',
  async (status) => {
    const { order } = await createOrderInStatus(server, status);

    expect(await deleteCrew(server, order)).toMatchObject({
      body: { status: 'searching', crew: [] },
    });
  },
);

it('changes nothing on a withdrawal in status searching', async () => {
  const { order } = await createOrderInStatus(server, 'searching');

  expect(await deleteCrew(server, order)).toMatchObject({ status: 200, body: order });
});

it.each(listStatusesExcept('searching', 'assigned', 'en_route'))(
  'refuses a withdrawal in status %s',
  async (status) => {
    const { order } = await createOrderInStatus(server, status);

    expect(await deleteCrew(server, order)).toMatchObject(REFUSAL);
  },
);

describe('a repeated status', () => {
  async function reassignAfterFiveMinutes() {
    const { order } = await createOrderInStatus(server, 'assigned');
    server.clock.advance({ minutes: 5 });
    await deleteCrew(server, order).expect(200);
    return advanceOrder(server, order, 'assigned');
  }

  it('has its latest time in statusTimes', async () => {
    const order = await reassignAfterFiveMinutes();

    expect(order.statusTimes.assigned).toBe('2027-03-01T09:05:00.000Z');
  });

  it('is appended to the status history', async () => {
    const order = await reassignAfterFiveMinutes();

    const history = await server.db
      .select()
      .from(orderStatusChanges)
      .where(eq(orderStatusChanges.orderId, order.id))
      .orderBy(orderStatusChanges.version);

    expect(history.map(({ status }) => status)).toEqual([
      'created',
      'searching',
      'assigned',
      'searching',
      'assigned',
    ]);
  });
});
