import { expect, it } from 'vitest';
import { createCustomer, signIn } from '../support/accounts.js';
import { addTariffs } from '../support/dispatch.js';
import { REMOTE_ADDRESS, TARIFFS_BY_CLASS } from '../support/fixtures.js';
import {
  advanceOrder,
  createOrderInStatus,
  postOrder,
  setUpOrderServer,
} from '../support/orders.js';

const server = setUpOrderServer();

async function listTariffs(cityId) {
  const { client } = await signIn(server);
  return (await client.get('/tariffs').query({ cityId }).expect(200)).body.tariffs;
}

function postMediumTariffs(...versions) {
  const tariffs = versions.map((version) => ({ ...TARIFFS_BY_CLASS.medium, ...version }));
  return server.dispatchClient.post('/dispatch/tariffs').send({ tariffs });
}

it('lists the classes from small to large, with their body size', async () => {
  expect(await listTariffs('kazan')).toMatchObject([
    { vehicleClass: 'small', bodyDims: '170 × 100 × 90' },
    { vehicleClass: 'medium', bodyDims: '260 × 130 × 150' },
    { vehicleClass: 'large', bodyDims: '380 × 180 × 180' },
  ]);
});

it.each([
  { minutes: 59, hourlyRateRub: 900 },
  { minutes: 60, hourlyRateRub: 1000 },
])(
  'charges $hourlyRateRub after $minutes minutes when a new version starts in 60',
  async ({ minutes, hourlyRateRub }) => {
    await addTariffs(server, 'ufa');
    await postMediumTariffs({
      cityId: 'ufa',
      hourlyRateRub: 1000,
      validFrom: '2027-03-01T10:00:00Z',
    }).expect(201);

    server.clock.advance({ minutes });

    expect((await listTariffs('ufa'))[1]).toMatchObject({ hourlyRateRub });
  },
);

it('replaces a version with the same city, class and start', async () => {
  await postMediumTariffs({ cityId: 'perm', hourlyRateRub: 9000 }).expect(201);

  await postMediumTariffs({ cityId: 'perm', hourlyRateRub: 950 }).expect(201);

  expect(await listTariffs('perm')).toMatchObject([{ hourlyRateRub: 950 }]);
});

it('stores nothing from a batch that names an unknown city', async () => {
  await postMediumTariffs({ cityId: 'omsk' }, { cityId: 'paris' }).expect(404);

  expect(await listTariffs('omsk')).toEqual([]);
});

it('bills an order by the tariff in force at its creation', async () => {
  const { order } = await createOrderInStatus(server, 'searching');
  await postMediumTariffs({
    cityId: 'kazan',
    hourlyRateRub: 2000,
    validFrom: '2027-03-01T09:01:00Z',
  }).expect(201);
  server.clock.advance({ minutes: 2 });

  const completedOrder = await advanceOrder(server, order, 'completed');

  expect(completedOrder.finalCost.vehicleRub).toBe(2250);
});

it('refuses an order for a class that has no tariff in the city', async () => {
  await postMediumTariffs({ cityId: 'naberezhnye-chelny' }).expect(201);

  const response = await postOrder(await createCustomer(server), {
    cityId: 'naberezhnye-chelny',
    pickup: REMOTE_ADDRESS,
    dropoffs: [{ ...REMOTE_ADDRESS, lat: 55.7 }],
    vehicleClass: 'large',
  });

  expect(response.body.code).toBe('tariff_unavailable');
});
