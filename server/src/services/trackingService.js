import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';
import { isActiveStatus } from '../domain/orderStatus.js';
import { addMinutes } from '../domain/time.js';
import { ApiError } from '../errors.js';
import { trackingLinks } from '../models/trackingLink.js';
import { hashText, hashWithSecret } from './hashing.js';
import {
  assertOrderOwner,
  getOrder,
  isAnonymized,
  runWithLockedOrder,
} from './order/orderQueries.js';

/** @import { Context } from '../app.js' */
/** @import { Order } from '../models/order.js' */

const LINK_LIFETIME_AFTER_END_MINUTES = 60;
// 132 bits in base64url.
const TOKEN_LENGTH = 22;

function calculateLinkExpiry({ status, statusTimes }) {
  if (isActiveStatus(status)) {
    return null;
  }
  return addMinutes(new Date(statusTimes[status]), LINK_LIFETIME_AFTER_END_MINUTES);
}

/**
 * Returns the public tracking URL of an order. Its token is derived from AUTH_SECRET, so repeated
 * calls return the same URL although only a hash is stored.
 * @param {Context} context
 * @param {{ orderId: string, customerId: string }} request
 * @returns {Promise<string>}
 */
export function createTrackingLink({ db, clock, config }, { orderId, customerId }) {
  return runWithLockedOrder(db, orderId, async (tx, order) => {
    assertOrderOwner(order, customerId);
    const expiresAt = calculateLinkExpiry(order);
    if (expiresAt && expiresAt <= clock.getCurrentTime()) {
      throw new ApiError('tracking_expired', `Tracking ended at ${expiresAt.toISOString()}`);
    }

    const token = hashWithSecret(config.authSecret, `tracking:${order.id}`).slice(0, TOKEN_LENGTH);
    await tx
      .insert(trackingLinks)
      .values({ tokenHash: hashText(token), orderId, expiresAt })
      .onConflictDoNothing();
    return `${config.publicUrl}/track/${token}`;
  });
}

/**
 * Returns the order of a tracking token, or null if the token is unknown or expired.
 * @param {Context} context
 * @param {string} token
 * @returns {Promise<Order | null>}
 */
export async function findTrackedOrder({ db, clock }, token) {
  const isUnexpired = or(
    isNull(trackingLinks.expiresAt),
    gt(trackingLinks.expiresAt, clock.getCurrentTime()),
  );
  const [link] = await db
    .select()
    .from(trackingLinks)
    .where(and(eq(trackingLinks.tokenHash, hashText(token)), isUnexpired));
  if (!link) {
    return null;
  }
  // An account deletion can commit between the two queries.
  const order = await getOrder(db, link.orderId);
  return isAnonymized(order) ? null : order;
}

/**
 * @param {import('../db/connection.js').Database} tx
 * @param {Order} endedOrder
 * @returns {Promise<void>}
 */
export async function scheduleLinkExpiry(tx, endedOrder) {
  await tx
    .update(trackingLinks)
    .set({ expiresAt: calculateLinkExpiry(endedOrder) })
    .where(eq(trackingLinks.orderId, endedOrder.id));
}

/**
 * @param {Context} context
 * @returns {Promise<void>}
 */
export async function deleteExpiredLinks({ db, clock }) {
  await db.delete(trackingLinks).where(lte(trackingLinks.expiresAt, clock.getCurrentTime()));
}
