import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';

/** The latest code sent to each phone number. Both hashes are keyed with AUTH_SECRET. */
export const signInCodes = pgTable('sign_in_codes', {
  phoneHash: text().primaryKey(),
  // Null until the gateway has accepted the first SMS.
  codeHash: text(),
  attemptCount: integer().notNull().default(0),
  consentVersion: text(),
  expiresAt: timestamptz().notNull(),
  resendAt: timestamptz().notNull(),
});
