import * as fc from 'fast-check';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { importAddressFiles } from '../../src/services/addressImport/index.js';
import { signIn } from '../support/accounts.js';
import { setUpTestServer } from '../support/testServer.js';
import { FIXTURE_PATH, getSuggestions, getSuggestionTexts } from './support.js';

const server = setUpTestServer();
let client;

beforeAll(async () => {
  await importAddressFiles(server.db, [FIXTURE_PATH]);
  ({ client } = await signIn(server));
});

describe('GET /geocode', () => {
  it('separates the street and house from the locality', async () => {
    const [suggestion] = await getSuggestions(server, 'осиново озерная 18');

    expect(suggestion).toEqual({
      text: 'Осиново, Озёрная улица, 18',
      title: 'Озёрная улица, 18',
      locality: 'Осиново',
      kind: 'house',
      lat: 55.88,
      lon: 48.8,
      inCity: false,
      kmOutsideCity: 2,
      inServiceArea: true,
    });
  });

  it('lists a house before its buildings and letters', async () => {
    expect(await getSuggestionTexts(server, 'чистапольская 33')).toEqual([
      'Чистопольская улица, 33',
      'Чистопольская улица, 33 к1',
      'Чистопольская улица, 33А',
      'Чистопольская улица, 33Б',
    ]);
  });

  it('lists the city before its suburbs', async () => {
    expect(await getSuggestionTexts(server, 'Кирова 8')).toEqual([
      'улица Кирова, 8',
      'улица Кирова, 8А',
      'Осиново, улица Кирова, 8',
    ]);
  });

  it('lists two distant houses with one address, the more central first', async () => {
    const suggestions = await getSuggestions(server, 'Березовая 11');

    expect(suggestions.map(({ lat }) => lat)).toEqual([55.75, 55.9]);
  });

  it('offers the street, at the closest number, when the house is missing', async () => {
    expect(await getSuggestions(server, 'Чистопольская 37')).toMatchObject([
      { text: 'Чистопольская улица', kind: 'street', lat: 55.82, lon: 49.114 },
    ]);
  });

  it('completes an unfinished house number', async () => {
    expect(await getSuggestionTexts(server, 'Чистопольская 5')).toEqual([
      'Чистопольская улица',
      'Чистопольская улица, 52',
      'Чистопольская улица, 520',
    ]);
  });

  it('lists a street that crosses districts once', async () => {
    expect(await getSuggestionTexts(server, 'улица Мира')).toEqual([
      'улица Мира',
      'бульвар Мира',
      'тупик Мира',
    ]);
  });

  it.each(['пу', 'ул п', 'улица пуш', 'пушкина ули', 'пушкина д'])(
    'suggests the street for the unfinished query %j',
    async (query) => {
      expect(await getSuggestionTexts(server, query)).toContain('улица Пушкина');
    },
  );

  it.each(['', '   ', '?!', 'абракадабра 5', "'; drop table houses; --"])(
    'finds nothing for %j',
    async (query) => {
      expect(await getSuggestions(server, query)).toEqual([]);
    },
  );

  it("lists a village's streets for its bare name", async () => {
    expect(await getSuggestionTexts(server, 'салмачи')).toEqual(['Салмачи, улица Мира']);
  });

  it('reads coordinates as a point', async () => {
    expect(await getSuggestions(server, '55.70000, 49.00000')).toMatchObject([
      { kind: 'point', lat: 55.7, lon: 49 },
    ]);
  });

  it('answers any text with 200', async () => {
    const property = fc.asyncProperty(
      fc.string({ unit: 'binary', maxLength: 100, size: 'max' }),
      async (query) => {
        const response = await client
          .get('/geocode')
          .query({ q: query.replaceAll('\0', ''), cityId: 'kazan' });
        expect(response.status).toBe(200);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 50, examples: [['𝒜𝒜𝒜𝒜𝒜 5']] });
  });

  it('omits a suburb that the service area no longer contains', async () => {
    const setRadius = (suburbRadiusKm) =>
      server.dispatchClient.patch('/dispatch/cities/kazan').send({ suburbRadiusKm }).expect(200);
    await setRadius(5);
    onTestFinished(() => setRadius(50));

    expect(await getSuggestionTexts(server, 'Озерная 18')).toEqual(['Озёрная улица, 18']);
  });

  it.each([
    ['a query over 200 characters', { q: 'а'.repeat(201), cityId: 'kazan' }, 400],
    ['a missing query', { cityId: 'kazan' }, 400],
    ['an unknown city', { q: 'Баумана', cityId: 'atlantis' }, 404],
  ])('refuses %s', async (_, query, expectedStatus) => {
    const response = await client.get('/geocode').query(query);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('GET /geocode with the name of another city', () => {
  it('finds the address there, outside the service area', async () => {
    expect(await getSuggestions(server, 'Москва, Тверская 7')).toMatchObject([
      { text: 'Москва, Тверская улица, 7', inServiceArea: false },
    ]);
  });

  it('lists that city after the local matches', async () => {
    expect(await getSuggestionTexts(server, 'Самара Баумана 19')).toEqual([
      'улица Баумана, 19',
      'Самара',
    ]);
  });

  it.each([
    ['москва', 'Москва'],
    ['г. Набережные Челны', 'Набережные Челны'],
    ['спб', 'Санкт-Петербург'],
    ['Moscow', 'Москва'],
  ])('answers the bare name %j with the centre of %s', async (query, text) => {
    const suggestions = await getSuggestions(server, query);

    expect(suggestions.at(-1)).toMatchObject({ text, kind: 'point', inServiceArea: false });
  });

  it('does not take a street named after a city for that city', async () => {
    expect(await getSuggestionTexts(server, 'Московская 15')).toEqual(['Московская улица, 15']);
  });

  it('does not search a city that the query does not name', async () => {
    expect(await getSuggestions(server, 'Тверская 7')).toEqual([]);
  });
});

describe('GET /geocode/reverse', () => {
  async function getAddress(point) {
    return (
      await client
        .get('/geocode/reverse')
        .query({ ...point, cityId: 'kazan' })
        .expect(200)
    ).body;
  }

  it('names a point after the nearest house', async () => {
    expect(await getAddress({ lat: 55.7898, lon: 49.1152 })).toMatchObject({
      text: 'улица Баумана, 19',
      kind: 'house',
    });
  });

  it('keeps the position of the point', async () => {
    expect(await getAddress({ lat: 55.7898, lon: 49.1152 })).toMatchObject({
      lat: 55.7898,
      lon: 49.1152,
    });
  });

  it('names a point over 100 m from any house by its coordinates', async () => {
    expect(await getAddress({ lat: 55.789, lon: 49.115 })).toMatchObject({
      text: '55.78900, 49.11500',
      locality: '',
      kind: 'point',
      inServiceArea: true,
    });
  });

  it('marks a point outside the service area', async () => {
    expect(await getAddress({ lat: 57.6, lon: 49.1 })).toMatchObject({ inServiceArea: false });
  });

  it('refuses a latitude over 90', async () => {
    const response = await client.get('/geocode/reverse?lat=91&lon=49&cityId=kazan');

    expect(response.body.code).toBe('validation_failed');
  });
});
