import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createCustomer } from '../support/accounts.js';
import { DROPOFF, PICKUP, REMOTE_ADDRESS, SUBURB_ADDRESS } from '../support/fixtures.js';
import { earnCredit, setUpOrderServer } from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = setUpOrderServer();

function requestTrip({ client }, path, stops = [PICKUP, DROPOFF], cityId = 'kazan') {
  const points = stops.map(({ lat, lon }) => `${lat},${lon}`).join(';');
  return client.get(path).query({ cityId, points });
}

describe('GET /route', () => {
  const APPROXIMATE_ROUTE = { distanceMeters: 4055, durationSeconds: 487, isApproximate: true };

  it("returns the engine's route", async () => {
    const response = await requestTrip(await createCustomer(server), '/route');

    expect(response.body).toMatchObject({
      durationSeconds: 840,
      distanceMeters: 6000,
      isApproximate: false,
    });
  });

  it.each([
    { outcome: 'fails', findRoute: () => Promise.reject(new Error('Timeout')) },
    { outcome: 'finds no route', findRoute: () => Promise.resolve(null) },
  ])('approximates the route when the engine $outcome', async ({ findRoute }) => {
    vi.spyOn(server.routingEngine, 'findRoute').mockImplementation(findRoute);

    const response = await requestTrip(await createCustomer(server), '/route');

    expect(response.body).toMatchObject(APPROXIMATE_ROUTE);
  });

  it('approximates the route when no engine is configured', async () => {
    const instance = await startTestServer({
      databaseUrl: server.database.url,
      routingEngine: null,
    });
    onTestFinished(instance.stop);

    const response = await requestTrip(await createCustomer(instance), '/route');

    expect(response.body).toMatchObject(APPROXIMATE_ROUTE);
  });

  it.each(['55.79,49.12', '55.79,49.12;', '55.79,49.12;55.81,', '55.79,49.12;91,49', 'a,b;c,d'])(
    'refuses points=%s',
    async (points) => {
      const { client } = await createCustomer(server);

      const response = await client.get('/route').query({ cityId: 'kazan', points });

      expect(response.body.code).toBe('validation_failed');
    },
  );
});

describe('GET /estimates', () => {
  const TWO_STOPS = [PICKUP, DROPOFF];
  const FOUR_STOPS = [PICKUP, DROPOFF, SUBURB_ADDRESS, DROPOFF];

  it('prices all 15 combinations of class and mover count', async () => {
    const response = await requestTrip(await createCustomer(server), '/estimates');

    expect(response.body.estimates).toHaveLength(15);
  });

  it.each`
    vehicleClass | moverCount | stops         | driveMinutes | hasCredit | billableHours | totalRub
    ${'medium'}  | ${2}       | ${TWO_STOPS}  | ${14}        | ${false}  | ${2}          | ${4000}
    ${'medium'}  | ${2}       | ${TWO_STOPS}  | ${14}        | ${true}   | ${2}          | ${3600}
    ${'small'}   | ${0}       | ${TWO_STOPS}  | ${25}        | ${false}  | ${2}          | ${1400}
    ${'large'}   | ${4}       | ${FOUR_STOPS} | ${95}        | ${true}   | ${4}          | ${12560}
  `('prices $vehicleClass with $moverCount movers at $totalRub RUB', async (row) => {
    const customer = await createCustomer(server);
    if (row.hasCredit) {
      await earnCredit(server, customer);
    }
    const route = { durationSeconds: row.driveMinutes * 60, distanceMeters: 6000, polyline: '' };
    vi.spyOn(server.routingEngine, 'findRoute').mockResolvedValue(route);

    const response = await requestTrip(customer, '/estimates', row.stops);

    const { cost } = response.body.estimates.find(
      ({ vehicleClass, moverCount }) =>
        vehicleClass === row.vehicleClass && moverCount === row.moverCount,
    );
    expect(cost).toMatchObject({ billableHours: row.billableHours, totalRub: row.totalRub });
  });

  it('names the point outside the service area', async () => {
    const response = await requestTrip(await createCustomer(server), '/estimates', [
      PICKUP,
      DROPOFF,
      REMOTE_ADDRESS,
    ]);

    expect(response.body).toMatchObject({
      code: 'address_outside_service_area',
      details: { pointIndex: 2 },
    });
  });

  it('refuses a city without tariffs', async () => {
    const stops = [REMOTE_ADDRESS, { lat: 55.7, lon: 52.35 }];

    const response = await requestTrip(
      await createCustomer(server),
      '/estimates',
      stops,
      'naberezhnye-chelny',
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'tariff_unavailable' } });
  });
});
