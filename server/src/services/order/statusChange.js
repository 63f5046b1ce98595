import { eq, inArray } from 'drizzle-orm';
import { isActiveStatus, isTransitionAllowed } from '../../domain/orderStatus.js';
import { ApiError } from '../../errors.js';
import { orderStatusChanges } from '../../models/order.js';
import { assignments } from '../../models/worker.js';
import { publishEvents } from '../../realtime/eventChannel.js';
import { enqueueStatusPush } from '../pushService.js';
import { settleCredits } from '../referralService.js';
import { scheduleLinkExpiry } from '../trackingService.js';
import { updateOrder } from './orderQueries.js';

/** @import { Database } from '../../db/connection.js' */
/** @import { Order } from '../../models/order.js' */

// Rows are locked in worker id order, as a batch of positions locks them, to avoid a deadlock.
async function releaseWorkers(tx, orderId) {
  const workerIds = tx
    .select({ workerId: assignments.workerId })
    .from(assignments)
    .where(eq(assignments.orderId, orderId))
    .orderBy(assignments.workerId)
    .for('update');
  await tx.delete(assignments).where(inArray(assignments.workerId, workerIds));
}

/**
 * Throws `invalid_status_transition` unless `cause` may move the order to `status`.
 * @param {Order} order
 * @param {{ status: string, cause: string }} transition
 */
export function assertTransition(order, { status, cause }) {
  if (!isTransitionAllowed(cause, order.status, status)) {
    const message = `Status cannot change from ${order.status} to ${status} by ${cause}`;
    throw new ApiError('invalid_status_transition', message);
  }
}

/**
 * Appends the order's current status to its history.
 * @param {Database} tx
 * @param {Order} order
 * @param {string} cause
 * @returns {Promise<void>}
 */
export async function recordStatus(tx, { id, version, status, updatedAt }, cause) {
  await tx
    .insert(orderStatusChanges)
    .values({ orderId: id, version, status, cause, changedAt: updatedAt });
}

/**
 * The only function that changes an order's status. Every effect of the change, including its
 * socket event and push messages, commits with `tx` or not at all.
 * @param {import('../../app.js').Context} context
 * @param {Database} tx Holds the order's row lock.
 * @param {Order} order
 * @param {{ status: string, cause: string, changes?: Partial<Order> }} transition
 * @returns {Promise<Order>}
 */
export async function changeOrderStatus(context, tx, order, { status, cause, changes }) {
  assertTransition(order, { status, cause });

  const time = context.clock.getCurrentTime();
  const statusTimes = { ...order.statusTimes, [status]: time };
  const updatedOrder = await updateOrder(tx, order, {
    ...changes,
    status,
    statusTimes,
    updatedAt: time,
  });
  await recordStatus(tx, updatedOrder, cause);

  const hasEnded = !isActiveStatus(status);
  if (hasEnded || cause === 'crew_withdrawal') {
    await releaseWorkers(tx, order.id);
  }
  if (hasEnded) {
    await scheduleLinkExpiry(tx, updatedOrder);
  }
  if (status === 'completed') {
    await settleCredits(tx, updatedOrder);
  }

  const { version } = updatedOrder;
  await publishEvents(tx, [{ type: 'status', orderId: order.id, status, time, version }]);
  await enqueueStatusPush(context, tx, updatedOrder, cause);
  return updatedOrder;
}
