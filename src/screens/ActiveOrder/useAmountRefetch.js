import { useEffect } from 'react';

import { invalidateOrder } from '../../api/orderQueries';
import { countBillingSteps, isCrewLate } from '../../domain/orderProgress';
import { useServerTimeSelector } from '../../hooks/useServerTimeSelector';

/**
 * Refetches the order when time alone changes an amount, since no event reports that: the
 * cancellation fee at the promised arrival time, and the accrued cost every half hour.
 * @param {import('../../api/schema').Order} order
 * @returns {void}
 */
export function useAmountRefetch(order) {
  const isLate = useServerTimeSelector((nowMs) => isCrewLate(order, nowMs));
  const billingStepCount = useServerTimeSelector((nowMs) => countBillingSteps(order, nowMs));

  useEffect(() => {
    if (isLate || billingStepCount > 1) {
      invalidateOrder(order.id);
    }
  }, [order.id, isLate, billingStepCount]);
}
