import { isTransitionAllowed } from '../../domain/orderStatus.js';
import { calculateCancellationFeeRub } from '../../domain/pricing.js';
import { ApiError } from '../../errors.js';
import { assertOrderOwner, runWithLockedOrder, updateOrder } from './orderQueries.js';
import { changeOrderStatus } from './statusChange.js';

/** @import { Context } from '../../app.js' */
/** @import { Order } from '../../models/order.js' */

/**
 * Cancels an order, unless its fee is higher than the one that the customer was shown.
 * @param {Context} context
 * @param {{ orderId: string, customerId: string, reason?: string, expectedFeeRub?: number }} request
 * @returns {Promise<Order>}
 */
export function cancelOrder(context, { orderId, customerId, reason, expectedFeeRub = Infinity }) {
  return runWithLockedOrder(context.db, orderId, (tx, order) => {
    assertOrderOwner(order, customerId);
    if (!isTransitionAllowed('customer', order.status, 'cancelled')) {
      throw new ApiError(
        'order_not_cancellable',
        `A customer cannot cancel in status ${order.status}`,
      );
    }
    const cancellationFeeRub = calculateCancellationFeeRub(order, context.clock.getCurrentTime());
    if (cancellationFeeRub > expectedFeeRub) {
      const message = `expectedFeeRub is ${expectedFeeRub}, but the fee is ${cancellationFeeRub}`;
      throw new ApiError('cancellation_fee_changed', message, { cancellationFeeRub });
    }
    return changeOrderStatus(context, tx, order, {
      status: 'cancelled',
      cause: 'customer',
      changes: { cancelledBy: 'customer', cancelReason: reason || null, cancellationFeeRub },
    });
  });
}

/**
 * Sets or replaces the rating of a completed order.
 * @param {Context} context
 * @param {{ orderId: string, customerId: string, starCount: number, comment?: string }} request
 * @returns {Promise<Order>}
 */
export function rateOrder({ db, clock }, { orderId, customerId, starCount, comment = '' }) {
  return runWithLockedOrder(db, orderId, (tx, order) => {
    assertOrderOwner(order, customerId);
    if (order.status !== 'completed') {
      throw new ApiError(
        'order_not_completed',
        `An order in status ${order.status} cannot be rated`,
      );
    }
    return updateOrder(tx, order, {
      rating: { starCount, comment },
      updatedAt: clock.getCurrentTime(),
    });
  });
}
