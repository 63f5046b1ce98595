import { and, eq, ne } from 'drizzle-orm';
import { runTransaction } from '../db/connection.js';
import { devices } from '../models/device.js';
import { formatStatusPush } from '../texts/pushTexts.js';
import { getOrder } from './order/orderQueries.js';
import { lockSession } from './sessionService.js';

/** @import { Context } from '../app.js' */
/** @import { Database } from '../db/connection.js' */

/**
 * Makes `token` the session's only push token. A token that another session held moves to this one.
 * @param {Database} db
 * @param {import('./sessionService.js').Session} session
 * @param {{ token: string, platform: string, locale: string }} device
 * @returns {Promise<void>}
 */
export function registerDevice(db, session, device) {
  const values = { ...device, sessionId: session.id, customerId: session.customerId };
  return runTransaction(db, async (tx) => {
    await lockSession(tx, session.id);
    await tx
      .insert(devices)
      .values(values)
      .onConflictDoUpdate({ target: devices.token, set: values });
    await tx
      .delete(devices)
      .where(and(eq(devices.sessionId, session.id), ne(devices.token, device.token)));
  });
}

/**
 * Enqueues the order's new status for each of the customer's devices. A job names the device's id,
 * so no token outlives its session in the queue.
 * @param {Context} context
 * @param {Database} tx The transaction of the status change.
 * @param {import('../models/order.js').Order} order
 * @param {string} cause
 * @returns {Promise<void>}
 */
export async function enqueueStatusPush({ pushQueue }, tx, order, cause) {
  if (!pushQueue || cause === 'customer') {
    return;
  }
  const { id: orderId, orderNumber, status, customerId } = order;
  const customerDevices = await tx.select().from(devices).where(eq(devices.customerId, customerId));
  await pushQueue.enqueueJobs(
    tx,
    customerDevices.map((device) => ({ deviceId: device.id, orderId, orderNumber, status, cause })),
  );
}

/**
 * Runs one push job. A retry is dropped once the order has a newer status.
 * @param {Context} context
 * @param {{ data: object, retryCount: number }} job
 * @returns {Promise<void>}
 */
export async function deliverStatusPush({ db, pushGateway }, { data, retryCount }) {
  const { deviceId, orderId, status } = data;
  const [device] = await db.select().from(devices).where(eq(devices.id, deviceId));
  const isSuperseded = retryCount > 0 && (await getOrder(db, orderId)).status !== status;
  if (!device || isSuperseded) {
    return;
  }

  const { isTokenInvalid } = await pushGateway.sendPush({
    token: device.token,
    platform: device.platform,
    ...formatStatusPush(device.locale, data),
    data: { orderId, status },
  });
  if (isTokenInvalid) {
    await db.delete(devices).where(eq(devices.id, deviceId));
  }
}
