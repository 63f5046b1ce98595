import { and, desc, eq, gte, inArray, sql } from 'drizzle-orm';
import { ACTIVE_STATUSES } from '../../domain/orderStatus.js';
import { orders } from '../../models/order.js';
import { orderColumns, selectOrdersWithCustomer } from './orderQueries.js';

/** @import { Database } from '../../db/connection.js' */
/** @import { Order } from '../../models/order.js' */
/** @typedef {{ time: Date, orderNumber: number }} Cursor */
/** @typedef {{ orders: Order[], nextCursor: string | null }} OrderPage */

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
