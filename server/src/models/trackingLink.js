import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { orders } from './order.js';

export const trackingLinks = pgTable(
  'tracking_links',
  {
    tokenHash: text().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    // Null while the order is active.
    expiresAt: timestamptz(),
  },
  (table) => [index('tracking_links_order_index').on(table.orderId)],
);
