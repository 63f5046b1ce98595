import { and, eq, isNull } from 'drizzle-orm';
import { runTransaction } from '../db/connection.js';
import { generateReferralCode } from '../domain/referralCode.js';
import { ApiError } from '../errors.js';
import { customers } from '../models/customer.js';
import { getCity } from './cityService.js';
import { markActiveOrdersUpdated } from './order/orderQueries.js';
import { createPendingCredit } from './referralService.js';

/** @import { Database } from '../db/connection.js' */
/** @typedef {typeof customers.$inferSelect} Customer */

function matchCustomer(customerId) {
  return and(eq(customers.id, customerId), isNull(customers.deletedAt));
}

// The account can be deleted between a request's authentication and its next query.
function requireCustomer([customer]) {
  if (!customer) {
    throw new ApiError('unauthorized', 'The account has been deleted');
  }
  return customer;
}

async function getInviter(db, referralCode, session) {
  const [inviter] = await db
    .select()
    .from(customers)
    .where(and(eq(customers.referralCode, referralCode), isNull(customers.deletedAt)));
  if (!inviter) {
    throw new ApiError('unknown_referral_code', `No customer has referralCode "${referralCode}"`);
  }
  if (inviter.id === session.customerId) {
    throw new ApiError('own_referral_code', "referralCode is the customer's own");
  }
  return inviter;
}

async function insertCustomer(tx, values) {
  const [customer] = await tx
    .insert(customers)
    .values({ ...values, referralCode: generateReferralCode() })
    .onConflictDoNothing()
    .returning();
  if (customer) {
    return customer;
  }
  if ((await tx.$count(customers, eq(customers.phoneE164, values.phoneE164))) > 0) {
    throw new ApiError('customer_exists', "The session's phone number already has a customer");
  }
  // The conflict was on the random referral code.
  return insertCustomer(tx, values);
}

/**
 * Creates the customer of a session's phone number, and a pending credit for the inviter.
 * @param {import('../app.js').Context} context
 * @param {import('./sessionService.js').Session} session
 * @param {{ name: string, cityId: string, referralCode?: string }} profile
 * @returns {Promise<Customer>}
 */
export async function createCustomer({ db, clock }, session, { name, cityId, referralCode }) {
  const city = await getCity(db, cityId);
  const inviter = referralCode ? await getInviter(db, referralCode, session) : null;

  return runTransaction(db, async (tx) => {
    const customer = await insertCustomer(tx, {
      name,
      cityId: city.id,
      phoneE164: session.phoneE164,
      consentVersion: session.consentVersion,
      referredBy: inviter?.id,
      createdAt: clock.getCurrentTime(),
    });
    if (inviter) {
      await createPendingCredit(tx, customer);
    }
    return customer;
  });
}

/**
 * @param {Database} db
 * @param {string} customerId
 * @returns {Promise<Customer>}
 */
export async function getCustomer(db, customerId) {
  return requireCustomer(await db.select().from(customers).where(matchCustomer(customerId)));
}

/**
 * Locks a customer's row, so that their order creations and account deletion run one at a time.
 * @param {Database} tx
 * @param {string} customerId
 * @returns {Promise<Customer>}
 */
export async function lockCustomer(tx, customerId) {
  return requireCustomer(
    await tx.select().from(customers).where(matchCustomer(customerId)).for('no key update'),
  );
}

/**
 * Changes the profile. Dispatch reads the name from an order, so the active orders change with it.
 * @param {import('../app.js').Context} context
 * @param {string} customerId
 * @param {{ name?: string, cityId?: string }} changes At least one of the two.
 * @returns {Promise<Customer>}
 */
export async function updateCustomer({ db, clock }, customerId, { name, cityId }) {
  const city = cityId ? await getCity(db, cityId) : null;

  return runTransaction(db, async (tx) => {
    const rows = await tx
      .update(customers)
      .set({ name, cityId: city?.id })
      .where(matchCustomer(customerId))
      .returning();
    if (name) {
      await markActiveOrdersUpdated(tx, customerId, clock.getCurrentTime());
    }
    return requireCustomer(rows);
  });
}
