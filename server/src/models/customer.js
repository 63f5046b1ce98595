import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { cities } from './city.js';
import { timestamptz } from './columns.js';

export const customers = pgTable('customers', {
  id: uuid().primaryKey().defaultRandom(),
  // Account deletion sets the phone and the name to null.
  phoneE164: text('phone_e164').unique(),
  name: text(),
  cityId: text()
    .notNull()
    .references(() => cities.id),
  referralCode: text('referral_code').notNull().unique(),
  referredBy: uuid().references(() => customers.id),
  consentVersion: text(),
  createdAt: timestamptz().notNull(),
  deletedAt: timestamptz(),
});
