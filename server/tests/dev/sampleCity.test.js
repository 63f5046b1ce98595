import polyline from '@mapbox/polyline';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createBaseMap,
  createSampleAddresses,
  createSampleRoutingEngine,
  findNearestCity,
} from '../../dev/sampleCity/index.js';
import { readCityCatalog } from '../../src/db/cityCatalog.js';
import { calculateDistanceMeters, classifyPoint } from '../../src/domain/serviceArea.js';

const cities = readCityCatalog();
const kazan = cities.find((city) => city.id === 'kazan');
const omsk = cities.find((city) => city.id === 'omsk');
const { features } = createBaseMap(kazan);
const waterFeatures = features.filter((feature) => feature.properties.kind === 'water');

function findAddress(street, house, city = kazan) {
  return createSampleAddresses(city).find((row) => row.street === street && row.house === house);
}

function isInWater(coordinates) {
  return waterFeatures.some((feature) => booleanPointInPolygon(coordinates, feature));
}

describe('createSampleAddresses', () => {
  it.each([
    ['улица Пушкина', '52', 'Казань'],
    ['Чистопольская улица', '33', 'Казань'],
    ['Чистопольская улица', '33 к1', 'Казань'],
    ['Чистопольская улица', '33А', 'Казань'],
    ['Чистопольская улица', '33Б', 'Казань'],
    ['проспект Победы', '141', 'Казань'],
    ['улица Баумана', '19', 'Казань'],
    ['улица Баумана', '44', 'Казань'],
    ['улица Адоратского', '25', 'Казань'],
    ['Озёрная улица', '18', 'Осиново'],
    ['Чистая улица', '33', 'Столбище'],
  ])('lists %s, %s in %s', (street, house, locality) => {
    expect(findAddress(street, house).locality).toBe(locality);
  });

  it.each([
    ['Озёрная улица', '18'],
    ['Чистая улица', '33'],
  ])('puts %s, %s outside the city and inside the service area', (street, house) => {
    expect(classifyPoint(kazan, findAddress(street, house))).toMatchObject({
      inCity: false,
      inServiceArea: true,
    });
  });

  it('lists each address once', () => {
    const keys = createSampleAddresses(kazan).map(({ street, house }) => `${street}, ${house}`);

    expect(new Set(keys).size).toBe(keys.length);
  });

  it('translates the sample to the centre of another city', () => {
    expect(findAddress('улица Пушкина', '52', omsk)).toMatchObject({
      locality: 'Омск',
      lat: expect.closeTo(55.004, 3),
      lon: expect.closeTo(73.375, 3),
    });
  });
});

describe('createBaseMap', () => {
  it('has every kind of feature that the preview draws', () => {
    expect(new Set(features.map((feature) => feature.properties.kind))).toEqual(
      new Set(['park', 'water', 'canal', 'driveway', 'minor', 'street', 'major', 'house']),
    );
  });

  it('lets only major roads cross water', () => {
    const roadsInWater = features
      .filter(({ properties }) => ['driveway', 'minor', 'street'].includes(properties.kind))
      .filter(({ geometry }) => geometry.coordinates.some(isInWater));

    expect(roadsInWater).toEqual([]);
  });
});

describe('createSampleRoutingEngine', () => {
  const routingEngine = createSampleRoutingEngine(cities);
  const pickup = findAddress('улица Пушкина', '52');
  const dropoff = findAddress('Чистопольская улица', '33');

  it('takes 14 minutes from Пушкина, 52 to Чистопольская, 33', async () => {
    const route = await routingEngine.findRoute([pickup, dropoff]);

    expect(Math.round(route.durationSeconds / 60)).toBe(14);
  });

  it('crosses the river by the Millennium bridge', async () => {
    const bridge = features.find(({ properties }) => properties.name === 'мост Миллениум');

    const route = await routingEngine.findRoute([pickup, dropoff]);

    expect(polyline.toGeoJSON(route.polyline).coordinates).toContainEqual(
      bridge.geometry.coordinates.find(isInWater),
    );
  });

  it('passes through an intermediate point', async () => {
    const waypoint = findAddress('проспект Победы', '141');

    const route = await routingEngine.findRoute([pickup, waypoint, dropoff]);

    expect(polyline.decode(route.polyline)).toContainEqual([waypoint.lat, waypoint.lon]);
  });

  it('routes over the translated roads in another city', async () => {
    const route = await routingEngine.findRoute([
      findAddress('улица Пушкина', '52', omsk),
      findAddress('Чистопольская улица', '33', omsk),
    ]);

    expect(Math.round(route.durationSeconds / 60)).toBe(14);
  });

  it.each([
    ['the urban area', 100],
    ['the service area', 450],
  ])('follows the roads to the pickup from any point of %s', async (_area, maxOffset) => {
    const offsetDegrees = fc
      .integer({ min: -maxOffset, max: maxOffset })
      .map((value) => value / 1000);

    await fc.assert(
      fc.asyncProperty(offsetDegrees, offsetDegrees, async (latOffset, lonOffset) => {
        const start = { lat: kazan.centerLat + latOffset, lon: kazan.centerLon + lonOffset * 1.8 };

        const route = await routingEngine.findRoute([start, pickup]);

        const [lat, lon] = polyline.decode(route.polyline).at(-2);
        expect(calculateDistanceMeters({ lat, lon }, pickup)).toBeLessThan(40);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('findNearestCity', () => {
  it.each([
    [{ lat: 55.88, lon: 48.78 }, 'kazan'],
    [{ lat: 53.45, lon: 49.6 }, 'tolyatti'],
    [{ lat: 53.3, lon: 50 }, 'samara'],
  ])('maps %o to %s', (point, cityId) => {
    expect(findNearestCity(cities, point).id).toBe(cityId);
  });
});
