import { describe, expect, it, onTestFinished } from 'vitest';
import { addTariffs, deleteCrew } from '../support/dispatch.js';
import {
  advanceOrder,
  createOrderInStatus,
  getOrder,
  setUpOrderServer,
} from '../support/orders.js';
import { createMigratedDatabase, startTestServer } from '../support/testServer.js';

const server = setUpOrderServer();

async function advanceTime(duration) {
  server.clock.advance(duration);
  await server.processDeadlines();
}

it.each([
  { seconds: 599, status: 'searching' },
  { seconds: 600, status: 'no_crew' },
])('an unassigned immediate order is $status after $seconds s', async ({ seconds, status }) => {
  const { customer, order } = await createOrderInStatus(server, 'searching');

  await advanceTime({ seconds });

  expect(await getOrder(customer, order)).toMatchObject({ status });
});

it('an assigned order outlives its search deadline', async () => {
  const { customer, order } = await createOrderInStatus(server, 'assigned');

  await advanceTime({ minutes: 11 });

  expect(await getOrder(customer, order)).toMatchObject({ status: 'assigned' });
});

it.each([
  { leadMinutes: 46, status: 'created' },
  { leadMinutes: 45, status: 'searching' },
  { leadMinutes: 16, status: 'searching' },
  { leadMinutes: 15, status: 'no_crew' },
])(
  'a scheduled order is $status $leadMinutes minutes before its time',
  async ({ leadMinutes, status }) => {
    const { customer, order } = await createOrderInStatus(server, 'created');

    await advanceTime({ minutes: 180 - leadMinutes });

    expect(await getOrder(customer, order)).toMatchObject({ status });
  },
);

describe('a crew withdrawal', () => {
  it('gives the search 10 more minutes', async () => {
    const { order } = await createOrderInStatus(server, 'en_route');
    await advanceTime({ minutes: 12 });

    const response = await deleteCrew(server, order);

    expect(response.body.searchDeadlineAt).toBe('2027-03-01T09:22:00.000Z');
  });

  it('keeps a deadline that is further away', async () => {
    const { order } = await createOrderInStatus(server, 'created');
    await advanceTime({ minutes: 135 });
    await advanceOrder(server, order, 'assigned');

    const response = await deleteCrew(server, order);

    expect(response.body.searchDeadlineAt).toBe('2027-03-01T11:45:00.000Z');
  });
});

it('a restarted server processes a stored deadline unprompted', async () => {
  const database = await createMigratedDatabase();
  onTestFinished(database.drop);
  const firstInstance = await startTestServer({ databaseUrl: database.url });
  await addTariffs(firstInstance);
  const { customer, order } = await createOrderInStatus(firstInstance, 'searching');
  await firstInstance.stop();

  const secondInstance = await startTestServer({ databaseUrl: database.url });
  onTestFinished(secondInstance.stop);
  secondInstance.clock.advance({ minutes: 10 });

  const client = secondInstance.createClient(customer.token);
  await expect.poll(() => getOrder({ client }, order)).toMatchObject({ status: 'no_crew' });
});
