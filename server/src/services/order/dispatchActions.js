import { inArray } from 'drizzle-orm';
import { buildCrew, createCrewEvent } from '../../domain/crew.js';
import { isActiveStatus } from '../../domain/orderStatus.js';
import { calculateCost } from '../../domain/pricing.js';
import { extendSearchDeadline } from '../../domain/scheduling.js';
import { ApiError } from '../../errors.js';
import { assignments, workers } from '../../models/worker.js';
import { publishEvents } from '../../realtime/eventChannel.js';
import { runWithLockedOrder } from './orderQueries.js';
import { assertTransition, changeOrderStatus } from './statusChange.js';

/** @import { Context } from '../../app.js' */

function hasActiveCrew(order, workerIds) {
  return (
    isActiveStatus(order.status) &&
    order.crew.length === workerIds.length &&
    order.crew.every((worker) => workerIds.includes(worker.id))
  );
}

/** Locks in id order, so that two crews that share workers cannot deadlock. */
async function lockWorkers(tx, workerIds) {
  const rows = await tx
    .select()
    .from(workers)
    .where(inArray(workers.id, workerIds))
    .orderBy(workers.id)
    .for('no key update');
  return workerIds.map((workerId) => {
    const worker = rows.find((row) => row.id === workerId);
    if (!worker) {
      throw new ApiError('not_found', `No worker has id "${workerId}"`);
    }
    return worker;
  });
}

async function reserveWorkers(tx, orderId, requestedIds) {
  const insertedRows = await tx
    .insert(assignments)
    .values(requestedIds.map((workerId) => ({ workerId, orderId })))
    .onConflictDoNothing()
    .returning();
  const workerIds = requestedIds.filter((id) => !insertedRows.some((row) => row.workerId === id));
  if (workerIds.length > 0) {
    const message = `Workers on another active order: ${workerIds.join(', ')}`;
    throw new ApiError('worker_unavailable', message, { workerIds });
  }
}

/**
 * Assigns a crew to a searching order. Repeating the current crew changes nothing.
 * @param {Context} context
 * @param {string} orderId
 * @param {string[]} workerIds
 * @returns {Promise<void>}
 */
export function assignCrew(context, orderId, workerIds) {
  return runWithLockedOrder(context.db, orderId, async (tx, order) => {
    if (hasActiveCrew(order, workerIds)) {
      return;
    }
    const transition = { status: 'assigned', cause: 'crew_assignment' };
    assertTransition(order, transition);
    const crew = buildCrew(await lockWorkers(tx, workerIds), order.moverCount);
    await reserveWorkers(tx, orderId, workerIds);

    const updatedOrder = await changeOrderStatus(context, tx, order, {
      ...transition,
      changes: { crew },
    });
    await publishEvents(tx, [createCrewEvent(updatedOrder)]);
  });
}

/**
 * Removes the crew and restarts the search. On a searching order it changes nothing.
 * @param {Context} context
 * @param {string} orderId
 * @returns {Promise<void>}
 */
export function withdrawCrew(context, orderId) {
  return runWithLockedOrder(context.db, orderId, async (tx, order) => {
    if (order.status === 'searching') {
      return;
    }
    const now = context.clock.getCurrentTime();
    const updatedOrder = await changeOrderStatus(context, tx, order, {
      status: 'searching',
      cause: 'crew_withdrawal',
      changes: { crew: [], searchDeadlineAt: extendSearchDeadline(order.searchDeadlineAt, now) },
    });
    await publishEvents(tx, [createCrewEvent(updatedOrder)]);
  });
}

function buildStatusChanges(order, { status, billedHours, cancelReason }) {
  if (status === 'completed') {
    return { billedHours, finalCost: calculateCost(order, billedHours) };
  }
  if (status === 'cancelled') {
    return { cancelledBy: 'dispatch', cancelReason: cancelReason || null, cancellationFeeRub: 0 };
  }
  return {};
}

/**
 * Applies a status that dispatch reports. Repeating the current status changes nothing.
 * @param {Context} context
 * @param {string} orderId
 * @param {{ status: string, billedHours?: number, cancelReason?: string }} report
 * @returns {Promise<void>}
 */
export function reportStatus(context, orderId, report) {
  return runWithLockedOrder(context.db, orderId, async (tx, order) => {
    if (order.status === report.status) {
      return;
    }
    await changeOrderStatus(context, tx, order, {
      status: report.status,
      cause: 'dispatch',
      changes: buildStatusChanges(order, report),
    });
  });
}
