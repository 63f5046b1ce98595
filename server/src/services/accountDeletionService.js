import { eq, inArray, sql } from 'drizzle-orm';
import { runTransaction } from '../db/connection.js';
import { ApiError } from '../errors.js';
import { customers } from '../models/customer.js';
import { orders } from '../models/order.js';
import { trackingLinks } from '../models/trackingLink.js';
import { lockCustomer } from './customerService.js';
import { listActiveOrders } from './order/orderQueries.js';
import { revokePhoneSessions } from './sessionService.js';

async function anonymizeOrders(tx, customerId, now) {
  const belongsToCustomer = eq(orders.customerId, customerId);
  await tx
    .update(orders)
    .set({
      pickup: null,
      dropoffs: [],
      routePolyline: '',
      comment: '',
      cargoItems: [],
      cancelReason: null,
      rating: sql`${orders.rating} || '{"comment": ""}'`,
      idempotencyKey: null,
      requestHash: null,
      version: sql`${orders.version} + 1`,
      updatedAt: now,
    })
    .where(belongsToCustomer);

  const orderIds = tx.select({ id: orders.id }).from(orders).where(belongsToCustomer);
  await tx.delete(trackingLinks).where(inArray(trackingLinks.orderId, orderIds));
}

/**
 * Erases a customer's personal data. The city, dates and amounts of their orders remain.
 * @param {import('../app.js').Context} context
 * @param {string} customerId
 * @returns {Promise<void>}
 */
export function deleteAccount({ db, clock }, customerId) {
  return runTransaction(db, async (tx) => {
    const customer = await lockCustomer(tx, customerId);
    const activeOrders = await listActiveOrders(tx, customerId);
    if (activeOrders.length > 0) {
      throw new ApiError(
        'active_orders_exist',
        `Active order count is ${activeOrders.length}, expected 0`,
      );
    }

    const now = clock.getCurrentTime();
    await anonymizeOrders(tx, customerId, now);
    await revokePhoneSessions(tx, customer.phoneE164);
    await tx
      .update(customers)
      .set({ name: null, phoneE164: null, deletedAt: now })
      .where(eq(customers.id, customerId));
  });
}
