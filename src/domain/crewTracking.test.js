import * as fc from 'fast-check';

import { createLocation, CREW } from '../testing/orderFixtures';
import { getEtaMinutes, getLatestLocation, isLocationStale, partitionMovers } from './crewTracking';

const EARLIER = createLocation({ recordedAt: '2027-01-09T14:00:00+03:00' });
const LATER = createLocation({ recordedAt: '2027-01-09T11:00:05.000Z' });

it.each([
  ['neither exists', null, undefined, null],
  ['only the fetched one exists', EARLIER, undefined, EARLIER],
  ['only the streamed one exists', null, EARLIER, EARLIER],
  ['the streamed one is newer', EARLIER, LATER, LATER],
  ['the fetched one is newer', LATER, EARLIER, LATER],
])('selects the latest location when %s', (_, fetchedLocation, streamedLocation, expected) => {
  expect(getLatestLocation(fetchedLocation, streamedLocation)).toBe(expected);
});

it.each([
  ['2027-01-09T11:01:00.000Z', false],
  ['2027-01-09T11:01:00.001Z', true],
])('a location from 11:00 UTC is stale at %s: %s', (time, expected) => {
  expect(isLocationStale(EARLIER, Date.parse(time))).toBe(expected);
});

it.each([
  [0, 1],
  [60, 1],
  [61, 2],
  [null, null],
])('rounds an ETA of %s s to %s min', (etaSeconds, expectedMinutes) => {
  const member = { location: createLocation({ etaSeconds }), isStale: false };

  expect(getEtaMinutes(member)).toBe(expectedMinutes);
});

it('gives no ETA for a stale location', () => {
  expect(getEtaMinutes({ location: createLocation(), isStale: true })).toBeNull();
});

it.each([
  [55.7817, 1],
  [55.7819, 0],
])('with the van at latitude 55.78, a mover at %f makes %i passengers', (lat, passengerCount) => {
  const crew = [
    { ...CREW[0], location: createLocation({ lat: 55.78 }) },
    { ...CREW[1], location: createLocation({ lat }) },
  ];

  expect(partitionMovers(crew).passengers).toHaveLength(passengerCount);
});

it('puts every located mover in exactly one group', async () => {
  const location = fc.option(
    fc.nat(50).map((step) => createLocation({ lat: 55.78 + step / 10_000 })),
  );

  await fc.assert(
    fc.property(fc.array(location, { minLength: 1, maxLength: 5 }), (locations) => {
      const crew = locations.map((memberLocation, id) => ({ id, location: memberLocation }));
      const { passengers, loneMovers } = partitionMovers(crew);

      const groupedMovers = [...passengers, ...loneMovers].sort(
        (first, second) => first.id - second.id,
      );
      expect(groupedMovers).toEqual(crew.slice(1).filter((mover) => mover.location));
    }),
    { seed: 1 },
  );
});
