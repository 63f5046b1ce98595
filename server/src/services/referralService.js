import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { LIMITS } from '../domain/limits.js';
import { orders } from '../models/order.js';
import { referralCredits } from '../models/referralCredit.js';

/** @import { Database } from '../db/connection.js' */

/**
 * `order` is the active order that holds the credit, or the completed order that used it.
 * @typedef {typeof referralCredits.$inferSelect & { order: object | null }} Credit
 */

/**
 * Returns a customer's credits, oldest first.
 * @param {Database} db
 * @param {string} ownerId
 * @returns {Promise<Credit[]>}
 */
export function listCredits(db, ownerId) {
  const discountRub = sql`(coalesce(${orders.finalCost}, ${orders.estimatedCost}) -> 'discountRub')::int`;
  const holdsCredit = and(
    eq(orders.referralCreditId, referralCredits.id),
    sql`${orders.status} not in ('cancelled', 'no_crew')`,
  );
  return db
    .select({
      ...getTableColumns(referralCredits),
      order: { id: orders.id, orderNumber: orders.orderNumber, discountRub },
    })
    .from(referralCredits)
    .leftJoin(orders, holdsCredit)
    .where(eq(referralCredits.ownerId, ownerId))
    .orderBy(referralCredits.createdAt, referralCredits.id);
}

/**
 * Tells whether a new order may take the credit.
 * @param {Credit} credit
 * @returns {boolean}
 */
export function isCreditApplicable(credit) {
  return credit.state === 'available' && credit.order === null;
}

/**
 * Returns the credit that the customer's next order takes: the oldest applicable one.
 * @param {Database} db
 * @param {string} ownerId
 * @returns {Promise<{ referralCreditId: string | null, discountPercent: number }>}
 */
export async function getNextDiscount(db, ownerId) {
  const credit = (await listCredits(db, ownerId)).find(isCreditApplicable);
  return { referralCreditId: credit?.id ?? null, discountPercent: credit?.percent ?? 0 };
}

/**
 * @param {Database} tx
 * @param {import('./customerService.js').Customer} invitee
 * @returns {Promise<void>}
 */
export async function createPendingCredit(tx, invitee) {
  await tx.insert(referralCredits).values({
    ownerId: invitee.referredBy,
    inviteeId: invitee.id,
    percent: LIMITS.referralPercent,
    state: 'pending',
    createdAt: invitee.createdAt,
  });
}

/**
 * On completion, consumes the order's credit and makes the inviter's pending credit available.
 * @param {Database} tx
 * @param {import('../models/order.js').Order} order
 * @returns {Promise<void>}
 */
export async function settleCredits(tx, order) {
  if (order.referralCreditId) {
    await tx
      .update(referralCredits)
      .set({ state: 'used' })
      .where(eq(referralCredits.id, order.referralCreditId));
  }
  await tx
    .update(referralCredits)
    .set({ state: 'available' })
    .where(
      and(eq(referralCredits.inviteeId, order.customerId), eq(referralCredits.state, 'pending')),
    );
}
