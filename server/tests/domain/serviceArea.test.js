import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { readCityCatalog } from '../../src/db/cityCatalog.js';
import { calculateDistanceMeters, classifyPoint } from '../../src/domain/serviceArea.js';

const CITIES = readCityCatalog();
const offsetDegreesArbitrary = fc.integer({ min: -1000, max: 1000 }).map((value) => value / 1000);

/** Checks points within one degree of each city's centre. */
function assertForAllPoints(assertion) {
  const property = fc.property(
    fc.constantFrom(...CITIES),
    offsetDegreesArbitrary,
    offsetDegreesArbitrary,
    (city, latOffset, lonOffset) => {
      const center = { lat: city.centerLat, lon: city.centerLon };
      const point = { lat: center.lat + latOffset, lon: center.lon + lonOffset };
      const centerDistanceKm = calculateDistanceMeters(center, point) / 1000;
      assertion({ city, point, centerDistanceKm, ...classifyPoint(city, point) });
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 1000 });
}

it.each`
  position                     | cityId      | lat        | lon       | kmOutsideCity | inServiceArea
  ${'on the edge of the box'}  | ${'kazan'}  | ${55.94}   | ${49.124} | ${0}          | ${true}
  ${'11 m outside the box'}    | ${'kazan'}  | ${55.9401} | ${49.124} | ${1}          | ${true}
  ${'49.9 km from the centre'} | ${'kazan'}  | ${56.231}  | ${49.124} | ${33}         | ${true}
  ${'50.1 km from the centre'} | ${'kazan'}  | ${56.233}  | ${49.124} | ${33}         | ${false}
  ${'off a corner of the box'} | ${'moscow'} | ${56.06}   | ${38.17}  | ${17}         | ${true}
`('classifies a point $position', ({ cityId, lat, lon, kmOutsideCity, inServiceArea }) => {
  const city = CITIES.find(({ id }) => id === cityId);

  expect(classifyPoint(city, { lat, lon })).toMatchObject({ kmOutsideCity, inServiceArea });
});

it('counts a point as in the city exactly when the box contains it', async () => {
  await assertForAllPoints(({ city, point: { lat, lon }, inCity }) => {
    const [minLon, minLat, maxLon, maxLat] = city.bbox;

    expect(inCity).toBe(lon >= minLon && lon <= maxLon && lat >= minLat && lat <= maxLat);
  });
});

it('serves the whole box, whatever the suburb radius', async () => {
  await assertForAllPoints(({ city, point, inCity }) => {
    expect(classifyPoint({ ...city, suburbRadiusKm: 0 }, point).inServiceArea).toBe(inCity);
  });
});

it('never charges more kilometres than the distance to the centre', async () => {
  await assertForAllPoints(({ kmOutsideCity, centerDistanceKm }) => {
    expect(kmOutsideCity).toBeLessThanOrEqual(Math.ceil(centerDistanceKm));
  });
});
