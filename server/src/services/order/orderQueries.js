import { and, desc, eq, getTableColumns, gte, inArray, sql } from 'drizzle-orm';
import { runTransaction } from '../../db/connection.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { ACTIVE_STATUSES } from '../../domain/orderStatus.js';
import { ApiError } from '../../errors.js';
import { customers } from '../../models/customer.js';
import { orders } from '../../models/order.js';

/** @import { Database } from '../../db/connection.js' */
/** @import { Order } from '../../models/order.js' */
/** @typedef {{ time: Date, orderNumber: number }} Cursor */
/** @typedef {{ orders: Order[], nextCursor: string | null }} OrderPage */

const orderColumns = {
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

function selectOrdersWithCustomer(db) {
  return db
    .select({ ...orderColumns, customer: { name: customers.name, phoneE164: customers.phoneE164 } })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId));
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

/** `rows` holds up to `limit + 1` orders; the extra one shows that another page exists. */
function createPage(rows, limit, timeColumnName) {
  if (rows.length <= limit) {
    return { orders: rows, nextCursor: null };
  }
  const lastOrder = rows[limit - 1];
  const nextCursor = `${lastOrder[timeColumnName].getTime()}-${lastOrder.orderNumber}`;
  return { orders: rows.slice(0, limit), nextCursor };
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
 * Throws `not_found` for another customer's order, exactly as for one that does not exist.
 * @param {Order} order
 * @param {string | null} customerId
 */
export function assertOrderOwner(order, customerId) {
  if (order.customerId !== customerId) {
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
    .where(and(eq(orders.customerId, customerId), inArray(orders.status, ACTIVE_STATUSES)));
}

/**
 * Returns a page of a customer's orders, newest first.
 * @param {Database} db
 * @param {string} customerId
 * @param {{ limit: number, cursor?: Cursor, isActive?: boolean }} query
 * @returns {Promise<OrderPage>}
 */
export async function listCustomerOrders(db, customerId, { limit, cursor, isActive }) {
  const rows = await db
    .select(orderColumns)
    .from(orders)
    .where(
      and(
        eq(orders.customerId, customerId),
        isActive ? inArray(orders.status, ACTIVE_STATUSES) : undefined,
        cursor &&
          sql`(${orders.createdAt}, ${orders.orderNumber}) < (${cursor.time}, ${cursor.orderNumber})`,
      ),
    )
    .orderBy(desc(orders.createdAt), desc(orders.orderNumber))
    .limit(limit + 1);
  return createPage(rows, limit, 'createdAt');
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

/**
 * Returns a page of all customers' orders, least recently updated first.
 * @param {Database} db
 * @param {{ limit: number, cursor?: Cursor, status?: string, cityId?: string, updatedSince?: Date }} query
 * @returns {Promise<OrderPage>}
 */
export async function listDispatchOrders(db, { limit, cursor, status, cityId, updatedSince }) {
  const rows = await selectOrdersWithCustomer(db)
    .where(
      and(
        status && eq(orders.status, status),
        cityId && eq(orders.cityId, cityId),
        updatedSince && gte(orders.updatedAt, updatedSince),
        cursor &&
          sql`(${orders.updatedAt}, ${orders.orderNumber}) > (${cursor.time}, ${cursor.orderNumber})`,
      ),
    )
    .orderBy(orders.updatedAt, orders.orderNumber)
    .limit(limit + 1);
  return createPage(rows, limit, 'updatedAt');
}
