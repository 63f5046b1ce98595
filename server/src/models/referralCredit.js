import { index, integer, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { customers } from './customer.js';

export const creditState = pgEnum('credit_state', ['pending', 'available', 'used']);

export const referralCredits = pgTable(
  'referral_credits',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => customers.id),
    inviteeId: uuid('invitee_id')
      .notNull()
      .unique()
      .references(() => customers.id),
    percent: integer().notNull(),
    state: creditState().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [index('referral_credits_owner_index').on(table.ownerId)],
);
