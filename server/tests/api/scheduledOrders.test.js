import { beforeAll, describe, expect, it } from 'vitest';
import { createCustomer } from '../support/accounts.js';
import { countByOutcome, runConcurrently } from '../support/concurrency.js';
import { addTariffs } from '../support/dispatch.js';
import { SCHEDULED_FOR_NOON } from '../support/fixtures.js';
import { postOrder, setUpOrderServer } from '../support/orders.js';

const server = setUpOrderServer();

const ACCEPTANCE = { status: 'created' };
const REFUSAL = { code: 'scheduled_time_out_of_range' };

async function scheduleOrder(scheduledAt, overrides) {
  const customer = await createCustomer(server, { cityId: 'moscow' });
  return (await postOrder(customer, { mode: 'scheduled', scheduledAt, ...overrides })).body;
}

it.each([
  ['2027-03-01T09:59:59Z', REFUSAL],
  ['2027-03-01T10:00:00Z', ACCEPTANCE],
  ['2027-03-15T09:00:00Z', ACCEPTANCE],
  ['2027-03-15T09:00:01Z', REFUSAL],
  ['2027-03-01T15:00:00', { code: 'validation_failed' }],
  [undefined, { code: 'validation_failed' }],
])('at 09:00 UTC on 1 March, answers scheduledAt %s with %j', async (scheduledAt, expected) => {
  expect(await scheduleOrder(scheduledAt)).toMatchObject(expected);
});

it('allows five active scheduled orders, also for concurrent requests', async () => {
  const customer = await createCustomer(server);

  const responses = await runConcurrently(8, () => postOrder(customer, SCHEDULED_FOR_NOON));

  expect(countByOutcome(responses)).toEqual({ 201: 5, scheduled_order_limit_reached: 3 });
});

describe('ordering for Vladivostok (19:00) from Moscow (12:00)', () => {
  const VLADIVOSTOK_TRIP = {
    cityId: 'vladivostok',
    pickup: { text: 'Светланская улица, 22', lat: 43.115, lon: 131.886 },
    dropoffs: [{ text: 'Русская улица, 46', lat: 43.168, lon: 131.918 }],
  };

  beforeAll(() => addTariffs(server, 'vladivostok'));

  it.each(['2027-03-02T09:00:00+10:00', '2027-03-02T02:00:00+03:00'])(
    'promises 09:00 local time for %s',
    async (scheduledAt) => {
      expect(await scheduleOrder(scheduledAt, VLADIVOSTOK_TRIP)).toMatchObject({
        scheduledAt: '2027-03-01T23:00:00.000Z',
        promisedArrivalAt: '2027-03-01T23:00:00.000Z',
      });
    },
  );

  it('refuses 19:30 local time, although 19:30 in Moscow is hours away', async () => {
    expect(await scheduleOrder('2027-03-01T19:30:00+10:00', VLADIVOSTOK_TRIP)).toMatchObject(
      REFUSAL,
    );
  });
});
