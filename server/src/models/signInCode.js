import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';

/** The latest code sent to each phone number. Both hashes are keyed with AUTH_SECRET. */
export const signInCodes = pgTable('sign_in_codes', {
  phoneHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  consentVersion: text(),
  sentAt: timestamptz().notNull(),
});
