import { boolean, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { orders } from './order.js';

/** @typedef {typeof workers.$inferSelect} Worker */

export const workerRole = pgEnum('worker_role', ['driver', 'mover']);

export const workers = pgTable('workers', {
  id: text().primaryKey(),
  role: workerRole().notNull(),
  displayName: text().notNull(),
  vetted: boolean().notNull(),
  vehiclePlate: text(),
  vehicleModel: text(),
  phoneE164: text('phone_e164'),
});

/**
 * A worker's active order and last position. The primary key keeps a worker on one order. The row
 * is deleted when the order ends or the crew withdraws.
 */
export const assignments = pgTable(
  'assignments',
  {
    workerId: text()
      .primaryKey()
      .references(() => workers.id),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    location: jsonb(),
  },
  (table) => [index('assignments_order_index').on(table.orderId)],
);
