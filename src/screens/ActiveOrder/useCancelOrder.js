import { useMutation } from '@tanstack/react-query';

import { cacheOrder, invalidateOrder } from '../../api/orderQueries';
import { cancelOrder } from '../../api/orders';
import { playErrorHaptic } from '../../components/haptics';

/** @import { UseMutationResult } from '@tanstack/react-query' */
/** @import { ApiError } from '../../api/client' */
/** @import { Order } from '../../api/schema' */

/**
 * Cancels the order, with an optional reason, for no more than the fee that `order` shows. If the
 * server would charge more, it refuses, and the refetched order carries the new fee.
 * @param {Order} order
 * @returns {UseMutationResult<Order, ApiError, string | undefined>}
 */
export function useCancelOrder({ id, cancellationFeeRub }) {
  return useMutation({
    mutationFn: (reason) => cancelOrder(id, { reason, expectedFeeRub: cancellationFeeRub }),
    onSuccess: cacheOrder,
    onError: () => {
      playErrorHaptic();
      invalidateOrder(id);
    },
  });
}
