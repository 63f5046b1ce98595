import { useMutation } from '@tanstack/react-query';

import { cacheOrder, invalidateOrderPlacement } from '../api/orderQueries';
import { createOrder, fetchOrder } from '../api/orders';
import { playErrorHaptic, playSuccessHaptic } from '../components/haptics';
import { matchesOrderRequest } from '../domain/orderMatch';
import { isOrderActive } from '../domain/orderStatus';
import { releaseIdempotencyKey, reserveIdempotencyKey } from '../stores/draftStore';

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
      // An ended order belongs to an earlier request whose key was still stored.
      return isOrderActive(order) ? order : sendOrderRequest(orderRequest);
    },
    onSuccess: (order) => {
      playSuccessHaptic();
      cacheOrder(order);
    },
    onError: () => {
      playErrorHaptic();
      invalidateOrderPlacement();
    },
  });
}

async function sendOrderRequest(orderRequest) {
  const idempotencyKey = await reserveIdempotencyKey();
  try {
    const order = await createOrFetchOrder(orderRequest, idempotencyKey);
    releaseIdempotencyKey(idempotencyKey);
    return order;
  } catch (error) {
    const isRefused = error.status >= 400 && error.status < 500;
    if (isRefused) releaseIdempotencyKey(idempotencyKey);
    throw error;
  }
}

// A used key is an error only if its order is still active and differs from `orderRequest`.
async function createOrFetchOrder(orderRequest, idempotencyKey) {
  try {
    return await createOrder(orderRequest, idempotencyKey);
  } catch (error) {
    if (error.code !== 'idempotency_key_reused') throw error;
    const order = await fetchOrder(error.details.orderId);
    if (isOrderActive(order) && !matchesOrderRequest(order, orderRequest)) throw error;
    return order;
  }
}
