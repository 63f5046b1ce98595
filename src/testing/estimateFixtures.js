import { createCost, DROPOFF, PICKUP } from './fixtures';

/** A draft that Home prices at 4,000 ₽. */
export const PRICED_DRAFT = { pickup: PICKUP, dropoffs: [DROPOFF], moverCount: 2 };

// Totals for 0 to 4 movers.
const TOTALS_RUB = {
  small: [1400, 1875, 2700, 3525, 4350],
  medium: [1800, 2900, 4000, 5100, 6200],
  large: [2200, 3300, 4400, 5500, 6600],
};

/**
 * @param {Partial<import('../api/schema').Cost>} [costOverrides] Applied to every row.
 * @returns {import('../api/schema').EstimateList}
 */
export function createEstimateList(costOverrides) {
  return {
    estimates: Object.entries(TOTALS_RUB).flatMap(([vehicleClass, totalsRub]) =>
      totalsRub.map((totalRub, moverCount) => ({
        vehicleClass,
        moverCount,
        cost: createCost({ totalRub, ...costOverrides }),
        extraHalfHourRub: 1000,
      })),
    ),
    route: {
      durationSeconds: 840,
      distanceMeters: 6100,
      polyline: 'oh`sIo{yjHg{Cf^',
      isApproximate: false,
    },
    discountPercent: 0,
  };
}
