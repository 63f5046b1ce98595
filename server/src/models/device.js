import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { customers } from './customer.js';
import { sessions } from './session.js';

export const devicePlatform = pgEnum('device_platform', ['ios', 'android']);
export const deviceLocale = pgEnum('device_locale', ['ru', 'en']);

/** The push token of a session. Deleting the session deletes it. */
export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    token: text().notNull().unique(),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: devicePlatform().notNull(),
    locale: deviceLocale().notNull(),
  },
  (table) => [
    index('devices_customer_index').on(table.customerId),
    index('devices_session_index').on(table.sessionId),
  ],
);
