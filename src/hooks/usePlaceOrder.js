import { useMutation } from '@tanstack/react-query';

import { ESTIMATES_QUERY_KEY } from '../api/estimates';
import { activeOrdersQuery, cacheOrder, orderHistoryQuery } from '../api/orderQueries';
import { createOrder } from '../api/orders';
import { queryClient } from '../api/queryClient';
import { playErrorHaptic, playSuccessHaptic } from '../components/haptics';
import { isOrderActive } from '../domain/orderStatus';
import { reserveIdempotencyKey, updateDraft } from '../stores/draftStore';

/** @import { UseMutationResult } from '@tanstack/react-query' */
/** @import { ApiError } from '../api/client' */
/** @import { Order, OrderRequest } from '../api/schema' */

/**
 * Creates an order. A double tap, or a new attempt after a lost response, sends the same
 * idempotency key and so gets the same order.
 * @returns {UseMutationResult<Order, ApiError, OrderRequest>}
 */
export function usePlaceOrder() {
  return useMutation({
    mutationFn: async (orderRequest) => {
      const order = await sendOrderRequest(orderRequest);
      // An ended order is the replay of a much earlier request, not the order asked for now.
      return isOrderActive(order) ? order : sendOrderRequest(orderRequest);
    },
    onSuccess: (order) => {
      playSuccessHaptic();
      cacheOrder(order);
    },
    onError: () => {
      playErrorHaptic();
      // The price may have changed or, if only the response was lost, the order may exist.
      queryClient.invalidateQueries({ queryKey: ESTIMATES_QUERY_KEY });
      queryClient.invalidateQueries({ queryKey: activeOrdersQuery.queryKey });
      queryClient.invalidateQueries({ queryKey: orderHistoryQuery.queryKey });
    },
  });
}

async function sendOrderRequest(orderRequest) {
  const idempotencyKey = await reserveIdempotencyKey();
  try {
    const order = await createOrder(orderRequest, idempotencyKey);
    updateDraft({ idempotencyKey: null });
    return order;
  } catch (error) {
    const isRefused = error.status >= 400 && error.status < 500;
    if (isRefused) updateDraft({ idempotencyKey: null });
    throw error;
  }
}
