import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ORDER_STATUSES, STATUS_CHANGE_CAUSES } from '../domain/orderStatus.js';
import { cities } from './city.js';
import { timestamptz } from './columns.js';
import { customers } from './customer.js';
import { referralCredits } from './referralCredit.js';
import { vehicleClass } from './tariff.js';

/** @typedef {typeof orders.$inferSelect} Order */

export const orderStatus = pgEnum('order_status', ORDER_STATUSES);
export const orderMode = pgEnum('order_mode', ['now', 'scheduled']);
export const statusChangeCause = pgEnum('status_change_cause', STATUS_CHANGE_CAUSES);

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    orderNumber: integer().generatedAlwaysAsIdentity({ startWith: 1001 }),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    cityId: text()
      .notNull()
      .references(() => cities.id),
    idempotencyKey: text(),
    requestHash: text(),

    // Null once the customer has deleted the account.
    pickup: jsonb(),
    dropoffs: jsonb().notNull(),
    routePolyline: text().notNull(),
    routeDurationSeconds: integer().notNull(),
    routeDistanceMeters: integer().notNull(),
    vehicleClass: vehicleClass().notNull(),
    moverCount: integer().notNull(),
    comment: text().notNull(),
    cargoItems: jsonb().notNull(),

    mode: orderMode().notNull(),
    scheduledAt: timestamptz(),
    searchDeadlineAt: timestamptz().notNull(),
    promisedArrivalAt: timestamptz().notNull(),

    // The tariff and the crew are copies, so that later changes leave the order's record intact.
    tariff: jsonb().notNull(),
    crew: jsonb().notNull().default([]),

    suburbKm: integer().notNull(),
    referralCreditId: uuid().references(() => referralCredits.id),
    discountPercent: integer().notNull(),
    estimatedCost: jsonb().notNull(),
    billedHours: doublePrecision(),
    finalCost: jsonb(),

    status: orderStatus().notNull(),
    statusTimes: jsonb().notNull(),
    cancelledBy: statusChangeCause(),
    cancelReason: text(),
    cancellationFeeRub: integer(),
    rating: jsonb(),

    version: integer().notNull().default(1),
    createdAt: timestamptz().notNull(),
    updatedAt: timestamptz().notNull(),
  },
  (table) => [
    uniqueIndex('orders_idempotency_key_unique').on(table.customerId, table.idempotencyKey),
    uniqueIndex('orders_active_immediate_unique')
      .on(table.customerId)
      .where(sql`mode = 'now' and status not in ('completed', 'cancelled', 'no_crew')`),
    uniqueIndex('orders_referral_credit_unique')
      .on(table.referralCreditId)
      .where(sql`referral_credit_id is not null and status not in ('cancelled', 'no_crew')`),
    index('orders_customer_index').on(table.customerId, table.createdAt, table.orderNumber),
    index('orders_updated_index').on(table.updatedAt, table.orderNumber),
    index('orders_status_index').on(table.status, table.updatedAt, table.orderNumber),
    index('orders_city_index').on(table.cityId, table.updatedAt, table.orderNumber),
    index('orders_search_start_index')
      .on(table.scheduledAt)
      .where(sql`status = 'created'`),
    index('orders_search_deadline_index')
      .on(table.searchDeadlineAt)
      .where(sql`status = 'searching'`),
  ],
);

/** Every status that an order has had. `orders.statusTimes` holds only the latest time of each. */
export const orderStatusChanges = pgTable(
  'order_status_changes',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    version: integer().notNull(),
    status: orderStatus().notNull(),
    cause: statusChangeCause().notNull(),
    changedAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.version] })],
);
