import { eq, inArray, sql } from 'drizzle-orm';
import { runTransaction } from '../db/connection.js';
import { approximateRoute } from '../domain/approximateRoute.js';
import { MAX_ETA_SECONDS } from '../domain/limits.js';
import { isCrewApproaching } from '../domain/orderStatus.js';
import { addMinutes } from '../domain/time.js';
import { orders } from '../models/order.js';
import { assignments } from '../models/worker.js';
import { publishEvents } from '../realtime/eventChannel.js';

const MAX_CLOCK_SKEW_MINUTES = 1;

/** Locks in worker id order, so that overlapping batches cannot deadlock. */
function lockAssignments(tx, workerIds) {
  return tx
    .select({
      workerId: assignments.workerId,
      orderId: assignments.orderId,
      location: assignments.location,
      status: orders.status,
      pickup: orders.pickup,
    })
    .from(assignments)
    .innerJoin(orders, eq(orders.id, assignments.orderId))
    .where(inArray(assignments.workerId, workerIds))
    .orderBy(assignments.workerId)
    .for('update', { of: assignments });
}

// A time far in the future would make every later point look older than the stored one.
function correctClockSkew(point, now) {
  const isInFuture = point.recordedAt > addMinutes(now, MAX_CLOCK_SKEW_MINUTES);
  return isInFuture ? { ...point, recordedAt: now } : point;
}

function estimateEtaSeconds(point, { status, pickup }) {
  if (!isCrewApproaching(status)) {
    return null;
  }
  // A faulty GPS fix can be thousands of kilometres away.
  const { durationSeconds } = approximateRoute([point, pickup]);
  return durationSeconds <= MAX_ETA_SECONDS ? durationSeconds : null;
}

/** Returns the worker's newest point on the assigned order, unless the stored one is newer. */
function selectNewestPoint(assignment, workerPoints) {
  const [point] = workerPoints
    .filter(({ orderId }) => orderId === assignment.orderId)
    .sort((first, second) => second.recordedAt - first.recordedAt);
  if (!point || point.recordedAt < new Date(assignment.location?.recordedAt ?? 0)) {
    return null;
  }
  return { ...point, etaSeconds: point.etaSeconds ?? estimateEtaSeconds(point, assignment) };
}

/**
 * Stores and publishes the newest point of each assigned worker in a batch.
 * @param {import('../app.js').Context} context
 * @param {object[]} points Parsed WorkerLocation objects.
 * @returns {Promise<number>} The count of stored points.
 */
export function recordLocations({ db, clock }, points) {
  const now = clock.getCurrentTime();
  const pointsByWorkerId = Map.groupBy(
    points.map((point) => correctClockSkew(point, now)),
    (point) => point.workerId,
  );

  return runTransaction(db, async (tx) => {
    // A position is replaced within seconds, so its commit does not wait for the disk.
    await tx.execute(sql`set local synchronous_commit = off`);
    const lockedAssignments = await lockAssignments(tx, [...pointsByWorkerId.keys()]);
    const newPoints = lockedAssignments
      .map((assignment) => selectNewestPoint(assignment, pointsByWorkerId.get(assignment.workerId)))
      .filter((point) => point !== null);

    await tx.execute(sql`
      update assignments set location = point - 'workerId' - 'orderId'
      from jsonb_array_elements(${JSON.stringify(newPoints)}) as point
      where worker_id = point ->> 'workerId'
    `);
    await publishEvents(
      tx,
      newPoints.map((point) => ({ type: 'location', ...point })),
    );
    return newPoints.length;
  });
}
