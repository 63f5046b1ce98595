import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';

/** A session belongs to a phone number, because it starts before the customer's profile exists. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text('token_hash').notNull().unique(),
    phoneE164: text('phone_e164').notNull(),
    consentVersion: text(),
    lastUsedAt: timestamptz().notNull(),
  },
  (table) => [
    index('sessions_phone_index').on(table.phoneE164),
    index('sessions_last_used_index').on(table.lastUsedAt),
  ],
);
