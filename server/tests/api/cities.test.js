import { describe, expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function getCity(cityId) {
  const response = await server.publicClient.get('/cities').expect(200);
  return response.body.cities.find((city) => city.id === cityId);
}

function updateCity(cityId, changes) {
  return server.dispatchClient.patch(`/dispatch/cities/${cityId}`).send(changes);
}

describe('GET /cities', () => {
  it('lists 36 cities after the migration', async () => {
    const response = await server.publicClient.get('/cities');

    expect(response.body.cities).toHaveLength(36);
  });

  it('describes a city, with the default support phone', async () => {
    expect(await getCity('kazan')).toEqual({
      id: 'kazan',
      name: 'Казань',
      nameEn: 'Kazan',
      centerLat: 55.782,
      centerLon: 49.124,
      bbox: [48.82, 55.6, 49.38, 55.94],
      suburbRadiusKm: 50,
      supportPhone: '+78001234567',
      timezone: 'Europe/Moscow',
    });
  });
});

describe('PATCH /dispatch/cities/:id', () => {
  it.each([
    { supportPhone: '+73812000000' },
    { suburbRadiusKm: 65 },
    { bbox: [73, 54.8, 73.7, 55.2] },
  ])('applies %j', async (changes) => {
    await updateCity('omsk', changes).expect(200);

    expect(await getCity('omsk')).toMatchObject(changes);
  });

  it.each([{}, { bbox: [73.7, 54.8, 73, 55.2] }, { suburbRadiusKm: -1 }])(
    'refuses %j',
    async (changes) => {
      const response = await updateCity('omsk', changes);

      expect(response.body.code).toBe('validation_failed');
    },
  );

  it('leaves the other cities unchanged', async () => {
    await updateCity('omsk', { suburbRadiusKm: 65 }).expect(200);

    expect(await getCity('ufa')).toMatchObject({ suburbRadiusKm: 50 });
  });

  it('returns 404 for an unknown city', async () => {
    const response = await updateCity('paris', { suburbRadiusKm: 10 });

    expect(response.status).toBe(404);
  });

  it('keeps a change when the migration runs again', async () => {
    await updateCity('perm', { suburbRadiusKm: 35 }).expect(200);

    await migrateDatabase(server.database.url);

    expect(await getCity('perm')).toMatchObject({ suburbRadiusKm: 35 });
  });
});
