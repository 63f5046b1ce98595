import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { createCrewEvent } from '../domain/crew.js';
import { assignments, workers } from '../models/worker.js';
import { publishEvents } from '../realtime/eventChannel.js';
import { runWithLockedOrder, updateOrder } from './order/orderQueries.js';

/** @import { Worker } from '../models/worker.js' */

function refreshCrewMember({ db, clock }, orderId, worker) {
  return runWithLockedOrder(db, orderId, async (tx, order) => {
    // The role was checked at assignment, so it stays for the rest of the order.
    const crew = order.crew.map((member) =>
      member.id === worker.id ? { ...worker, role: member.role } : member,
    );
    if (!isDeepStrictEqual(crew, order.crew)) {
      const updatedOrder = await updateOrder(tx, order, {
        crew,
        updatedAt: clock.getCurrentTime(),
      });
      await publishEvents(tx, [createCrewEvent(updatedOrder)]);
    }
  });
}

/**
 * Creates or replaces a worker. The change reaches the worker's active order, but no ended one.
 * @param {import('../app.js').Context} context
 * @param {typeof workers.$inferInsert} fields An omitted optional field is cleared.
 * @returns {Promise<Worker>}
 */
export async function saveWorker(context, fields) {
  const { db } = context;
  const worker = { vehiclePlate: null, vehicleModel: null, phoneE164: null, ...fields };
  await db.insert(workers).values(worker).onConflictDoUpdate({ target: workers.id, set: worker });

  const [assignment] = await db
    .select()
    .from(assignments)
    .where(eq(assignments.workerId, worker.id));
  if (assignment) {
    await refreshCrewMember(context, assignment.orderId, worker);
  }
  return worker;
}
