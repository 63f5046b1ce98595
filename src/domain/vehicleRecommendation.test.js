import * as fc from 'fast-check';

import { TARIFFS } from '../testing/fixtures';
import { CARGO_CATALOG, CARGO_PRESETS, getCargoLines } from './cargoCatalog';
import { recommendVehicle } from './vehicleRecommendation';

const PROPERTY_OPTIONS = { seed: 36, numRuns: 500 };

const itemArbitrary = fc.oneof(
  fc.constantFrom(...CARGO_CATALOG),
  fc.record({
    sizeCm: fc.array(fc.integer({ min: 1, max: 270 }), { minLength: 3, maxLength: 3 }),
    weightKg: fc.integer({ min: 1, max: 300 }),
    isUprightOnly: fc.boolean(),
  }),
);
const lineArbitrary = fc.record({ item: itemArbitrary, count: fc.integer({ min: 1, max: 3 }) });
const cargoArbitrary = fc.array(lineArbitrary, { minLength: 1, maxLength: 5 });

const recommendForCounts = (cargoCounts) => recommendVehicle(getCargoLines(cargoCounts), TARIFFS);

function getClassRank(cargoLines) {
  const { tariff } = recommendVehicle(cargoLines, TARIFFS);
  return tariff ? TARIFFS.indexOf(tariff) : TARIFFS.length;
}

function canHoldItem(tariff, { sizeCm: [x, y, z], isUprightOnly }) {
  const canStandOn = (firstSide, secondSide, height) =>
    height <= tariff.bodyHeightCm &&
    Math.max(firstSide, secondSide) <= tariff.bodyLengthCm &&
    Math.min(firstSide, secondSide) <= tariff.bodyWidthCm;
  return canStandOn(x, y, z) || (!isUprightOnly && (canStandOn(x, z, y) || canStandOn(y, z, x)));
}

it.each([
  [{ box: 5 }, 'small', undefined],
  [{ sofa: 1 }, 'medium', 'dimensions'],
  [{ box: 14 }, 'medium', 'volume'],
  [{ cementBag: 10 }, 'small', undefined],
  [{ cementBag: 11 }, 'medium', 'weight'],
  [{ fridge: 1 }, 'large', 'upright'],
  [{ sofa: 7 }, undefined, 'volume'],
])('for %j recommends %s, past the limit of %s', (cargoCounts, expectedClass, expectedLimit) => {
  const { tariff, violation } = recommendForCounts(cargoCounts);

  expect([tariff?.vehicleClass, violation?.limit]).toEqual([expectedClass, expectedLimit]);
});

it.each([
  [{ box: 5 }, 1],
  [{ box: 15 }, 2],
  [{ washingMachine: 1 }, 2],
  [{ cementBag: 30 }, 3],
  [{ piano: 1 }, 4],
])('for %j suggests %i movers', (cargoCounts, expectedMoverCount) => {
  expect(recommendForCounts(cargoCounts).moverCount).toBe(expectedMoverCount);
});

it.each(Object.keys(CARGO_PRESETS))('finds a class for the %s preset', (presetId) => {
  expect(recommendForCounts(CARGO_PRESETS[presetId]).tariff).not.toBeNull();
});

it('never recommends a smaller class after an item is added', async () => {
  const property = fc.property(cargoArbitrary, lineArbitrary, (cargoLines, addedLine) => {
    expect(getClassRank([...cargoLines, addedLine])).toBeGreaterThanOrEqual(
      getClassRank(cargoLines),
    );
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('recommends a body that holds every item', async () => {
  const property = fc.property(cargoArbitrary, (cargoLines) => {
    const { tariff } = recommendVehicle(cargoLines, TARIFFS);
    fc.pre(tariff !== null);

    expect(cargoLines.filter((line) => !canHoldItem(tariff, line.item))).toEqual([]);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
