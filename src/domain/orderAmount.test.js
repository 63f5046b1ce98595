import { createCost, createOrder } from '../testing/fixtures';
import { getEstimateDifference, getOrderAmount } from './orderAmount';

describe('getOrderAmount', () => {
  it.each([
    ['estimate', 4000, { status: 'en_route', cancellationFeeRub: 450 }],
    ['accrued', 5000, { status: 'in_progress', accruedCost: createCost({ totalRub: 5000 }) }],
    ['bill', 6000, { status: 'completed', finalCost: createCost({ totalRub: 6000 }) }],
    ['fee', 450, { status: 'cancelled', cancellationFeeRub: 450 }],
    ['none', 0, { status: 'no_crew' }],
  ])('returns the kind %s with %d RUB', (kind, totalRub, fields) => {
    expect(getOrderAmount(createOrder(fields))).toMatchObject({ kind, totalRub });
  });
});

describe('getEstimateDifference', () => {
  it.each([
    [3.5, 7000, { direction: 'longer', durationMinutes: 30, amountRub: 1000 }],
    [2, 4000, { direction: 'shorter', durationMinutes: 60, amountRub: 2000 }],
    [3, 6000, { direction: 'none', durationMinutes: 0, amountRub: 0 }],
  ])('compares a bill for %d hours with an estimate for 3', (billableHours, totalRub, expected) => {
    const order = createOrder({
      estimatedCost: createCost({ billableHours: 3, totalRub: 6000 }),
      finalCost: createCost({ billableHours, totalRub }),
    });

    expect(getEstimateDifference(order)).toEqual(expected);
  });
});
