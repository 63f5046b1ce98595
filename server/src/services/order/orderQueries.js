import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { runTransaction } from '../../db/connection.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { ACTIVE_STATUSES } from '../../domain/orderStatus.js';
import { ApiError } from '../../errors.js';
import { customers } from '../../models/customer.js';
import { orders } from '../../models/order.js';

/** @import { Database } from '../../db/connection.js' */
/** @import { Order } from '../../models/order.js' */

/** An order with the last positions of its crew. */
export const orderColumns = {
  ...getTableColumns(orders),
  locationsByWorkerId: sql`(
    select json_object_agg(worker_id, location) from assignments where order_id = orders.id
  )`,
};

const selectOrder = definePreparedQuery('select_order', (db) =>
  db
    .select(orderColumns)
    .from(orders)
    .where(eq(orders.id, sql.placeholder('orderId'))),
);

/**
 * Starts a query for orders with their customer's name and phone.
 * @param {Database} db
 * @returns {import('drizzle-orm/pg-core').PgSelect}
 */
export function selectOrdersWithCustomer(db) {
  return db
    .select({ ...orderColumns, customer: { name: customers.name, phoneE164: customers.phoneE164 } })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId));
}

function matchActiveOrders(customerId) {
  return and(eq(orders.customerId, customerId), inArray(orders.status, ACTIVE_STATUSES));
}

function createNotFoundError(orderId) {
  return new ApiError('not_found', `No order has id ${orderId}`);
}

function requireOrder([order], orderId) {
  if (!order) {
    throw createNotFoundError(orderId);
  }
  return order;
}

/**
 * @param {Database} db
 * @param {string} orderId
 * @returns {Promise<Order>}
 */
export async function getOrder(db, orderId) {
  return requireOrder(await selectOrder(db, { orderId }), orderId);
}

/**
 * Tells whether the order's customer has deleted the account.
 * @param {Order} order
 * @returns {boolean}
 */
export function isAnonymized(order) {
  return order.pickup === null;
}

/**
 * Throws `not_found` for another customer's order, exactly as for one that does not exist. An
 * anonymized order has no owner, so a request that overlaps a deletion cannot add personal data.
 * @param {Order} order
 * @param {string | null} customerId
 */
export function assertOrderOwner(order, customerId) {
  if (order.customerId !== customerId || isAnonymized(order)) {
    throw createNotFoundError(order.id);
  }
}

/**
 * Runs `callback` in a transaction that holds the order's row lock.
 * @template T
 * @param {Database} db
 * @param {string} orderId
 * @param {(tx: Database, order: Order) => Promise<T>} callback
 * @returns {Promise<T>}
 */
export function runWithLockedOrder(db, orderId, callback) {
  return runTransaction(db, async (tx) => {
    const rows = await tx
      .select(orderColumns)
      .from(orders)
      .where(eq(orders.id, orderId))
      .for('no key update');
    return callback(tx, requireOrder(rows, orderId));
  });
}

/**
 * Stores changes to a locked order as its next version.
 * @param {Database} tx
 * @param {Order} order
 * @param {Partial<Order> & { updatedAt: Date }} changes
 * @returns {Promise<Order>}
 */
export async function updateOrder(tx, order, changes) {
  const [updatedOrder] = await tx
    .update(orders)
    .set({ ...changes, version: order.version + 1 })
    .where(eq(orders.id, order.id))
    .returning(orderColumns);
  return updatedOrder;
}

/**
 * @param {Database} db
 * @param {string} customerId
 * @param {string} idempotencyKey
 * @returns {Promise<Order | undefined>}
 */
export async function findOrderByIdempotencyKey(db, customerId, idempotencyKey) {
  const [order] = await db
    .select(orderColumns)
    .from(orders)
    .where(and(eq(orders.customerId, customerId), eq(orders.idempotencyKey, idempotencyKey)));
  return order;
}

/**
 * @param {Database} db
 * @param {string} customerId
 * @returns {Promise<{ id: string, mode: string }[]>}
 */
export function listActiveOrders(db, customerId) {
  return db
    .select({ id: orders.id, mode: orders.mode })
    .from(orders)
    .where(matchActiveOrders(customerId));
}

/**
 * Gives a customer's active orders a new version, so that dispatch's next poll returns them.
 * @param {Database} tx
 * @param {string} customerId
 * @param {Date} updatedAt
 * @returns {Promise<void>}
 */
export async function markActiveOrdersUpdated(tx, customerId, updatedAt) {
  await tx
    .update(orders)
    .set({ version: sql`${orders.version} + 1`, updatedAt })
    .where(matchActiveOrders(customerId));
}

/**
 * Returns an order with its customer's name and phone.
 * @param {Database} db
 * @param {string} orderId
 * @returns {Promise<Order>}
 */
export async function getDispatchOrder(db, orderId) {
  return requireOrder(await selectOrdersWithCustomer(db).where(eq(orders.id, orderId)), orderId);
}
