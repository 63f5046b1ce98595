import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateCost, estimateHours } from '../../src/domain/pricing.js';

const SEEDED = { seed: 1 };

const hoursArbitrary = fc.integer({ min: 1, max: 48 }).map((halfHourCount) => halfHourCount / 2);
const termsArbitrary = fc.record({
  tariff: fc.record({
    hourlyRateRub: fc.integer({ min: 1, max: 5000 }),
    minHours: fc.constantFrom(0.5, 1, 2, 3),
    moverHourlyRub: fc.nat(2000),
    suburbPerKmRub: fc.nat(100),
  }),
  moverCount: fc.nat(4),
  suburbKm: fc.nat(300),
  discountPercent: fc.constantFrom(0, 10),
});

function assertForAllJobs(assertion) {
  return fc.assert(fc.property(termsArbitrary, hoursArbitrary, assertion), SEEDED);
}

describe('estimateHours', () => {
  it.each([
    { driveSeconds: 840, stopCount: 2, moverCount: 2, expectedHours: 1.5 },
    { driveSeconds: 1800, stopCount: 2, moverCount: 2, expectedHours: 1.5 },
    { driveSeconds: 1801, stopCount: 2, moverCount: 2, expectedHours: 2 },
    { driveSeconds: 1500, stopCount: 2, moverCount: 0, expectedHours: 2 },
    { driveSeconds: 1500, stopCount: 6, moverCount: 0, expectedHours: 4 },
  ])(
    'gives $expectedHours h for $driveSeconds s, $stopCount stops and $moverCount movers',
    ({ expectedHours, ...job }) => {
      expect(estimateHours(job)).toBe(expectedHours);
    },
  );
});

describe('calculateCost', () => {
  const tariff = { hourlyRateRub: 999, minHours: 1, moverHourlyRub: 553, suburbPerKmRub: 30 };
  const oddRateTerms = { tariff, moverCount: 1, suburbKm: 0, discountPercent: 10 };

  it('rounds each line to whole rubles', () => {
    expect(calculateCost(oddRateTerms, 1.5)).toMatchObject({ vehicleRub: 1499, moversRub: 830 });
  });

  it('rounds the discount down', () => {
    expect(calculateCost(oddRateTerms, 1.5)).toMatchObject({ discountRub: 232, totalRub: 2097 });
  });

  it('has lines that add up to the total', async () => {
    await assertForAllJobs((terms, hours) => {
      const { vehicleRub, moversRub, suburbRub, discountRub, totalRub } = calculateCost(
        terms,
        hours,
      );

      expect(vehicleRub + moversRub + suburbRub - discountRub).toBe(totalRub);
    });
  });

  it('never discounts more than 10% or 1,000 RUB', async () => {
    await assertForAllJobs((terms, hours) => {
      const { discountRub, totalRub } = calculateCost(terms, hours);

      expect(discountRub).toBeLessThanOrEqual(Math.min(1000, (totalRub + discountRub) / 10));
    });
  });

  it('never bills less than the minimum hours', async () => {
    await assertForAllJobs((terms, hours) => {
      expect(calculateCost(terms, hours).billableHours).toBeGreaterThanOrEqual(
        terms.tariff.minHours,
      );
    });
  });

  it('never costs less for a longer job', async () => {
    await assertForAllJobs((terms, hours) => {
      expect(calculateCost(terms, hours + 0.5).totalRub).toBeGreaterThanOrEqual(
        calculateCost(terms, hours).totalRub,
      );
    });
  });
});
