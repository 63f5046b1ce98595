import { randomInt } from 'node:crypto';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { addMinutes } from '../domain/time.js';
import { ApiError } from '../errors.js';
import { signInCodes } from '../models/signInCode.js';
import { formatSignInSms } from '../texts/smsTexts.js';
import { hashWithSecret } from './hashing.js';
import { createRetryError, runWithinLimit } from './rateLimitService.js';
import { createSession } from './sessionService.js';

/** @import { Context } from '../app.js' */

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 5;
const MAX_ATTEMPT_COUNT = 5;
const RESEND_DELAY_SECONDS = 60;

function hashCode({ authSecret }, phoneE164, code) {
  return hashWithSecret(authSecret, `${phoneE164}:${code}`);
}

/** Starts the resend delay atomically, so that concurrent requests send one SMS. */
async function startResendDelay(db, phoneHash, now) {
  const resendAt = addMinutes(now, RESEND_DELAY_SECONDS / 60);
  const { rowCount } = await db
    .insert(signInCodes)
    .values({ phoneHash, resendAt, expiresAt: now })
    .onConflictDoUpdate({
      target: signInCodes.phoneHash,
      set: { resendAt },
      setWhere: lte(signInCodes.resendAt, now),
    });
  if (rowCount === 0) {
    const [row] = await db.select().from(signInCodes).where(eq(signInCodes.phoneHash, phoneHash));
    const message = `A code was sent less than ${RESEND_DELAY_SECONDS} s ago`;
    throw createRetryError('rate_limited', message, row ? row.resendAt - now : 0);
  }
}

/** The code becomes valid only after the SMS is accepted: a failure keeps the previous code. */
async function issueCode({ db, clock, config, logger, smsGateway }, request) {
  const { phoneE164, phoneHash, consentVersion } = request;
  const now = clock.getCurrentTime();
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const updateRow = (values) =>
    db.update(signInCodes).set(values).where(eq(signInCodes.phoneHash, phoneHash));

  await startResendDelay(db, phoneHash, now);
  try {
    await smsGateway.sendSms({ phoneE164, text: formatSignInSms(code) });
  } catch (error) {
    logger.error({ err: error }, 'SMS gateway failed');
    await updateRow({ resendAt: now });
    throw new ApiError('sms_unavailable', 'The SMS gateway did not accept the message');
  }
  await updateRow({
    codeHash: hashCode(config, phoneE164, code),
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES),
    attemptCount: 0,
    consentVersion,
  });
}

/**
 * Sends a new sign-in code, within the limits for the IP address and the phone number.
 * @param {Context} context
 * @param {{ phoneE164: string, consentVersion?: string, ipAddress: string }} request
 * @returns {Promise<{ resendAfterSeconds: number }>}
 */
export async function sendSignInCode(context, { phoneE164, consentVersion, ipAddress }) {
  const { codesPerIp, codesPerPhone } = context.rateLimiters;
  const ipHash = hashWithSecret(context.config.authSecret, ipAddress);
  const phoneHash = hashWithSecret(context.config.authSecret, phoneE164);

  await runWithinLimit(codesPerIp, ipHash, () =>
    runWithinLimit(codesPerPhone, phoneHash, () =>
      issueCode(context, { phoneE164, phoneHash, consentVersion }),
    ),
  );
  return { resendAfterSeconds: RESEND_DELAY_SECONDS };
}

function createExpiredCodeError() {
  return new ApiError('expired_code', 'phoneE164 has no unused, unexpired code');
}

/**
 * Exchanges a code for a session. The attempt is counted before the code is compared, so parallel
 * guesses cannot exceed the limit.
 * @param {Context} context
 * @param {{ phoneE164: string, code: string }} request
 * @returns {Promise<{ token: string, isNewUser: boolean }>}
 */
export async function verifySignInCode(context, { phoneE164, code }) {
  const { db, clock, config } = context;
  const now = clock.getCurrentTime();
  const matchesPhone = eq(signInCodes.phoneHash, hashWithSecret(config.authSecret, phoneE164));

  const [row] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(matchesPhone, gt(signInCodes.expiresAt, now)))
    .returning();
  if (!row) {
    throw createExpiredCodeError();
  }
  if (row.attemptCount > MAX_ATTEMPT_COUNT) {
    const message = `A code allows ${MAX_ATTEMPT_COUNT} attempts; request a new one`;
    throw createRetryError('too_many_attempts', message, row.resendAt - now);
  }
  if (row.codeHash !== hashCode(config, phoneE164, code)) {
    throw new ApiError('invalid_code', 'The code does not match the one sent to phoneE164');
  }

  const { rowCount } = await db.delete(signInCodes).where(matchesPhone);
  if (rowCount === 0) {
    throw createExpiredCodeError();
  }
  return createSession(context, { phoneE164, consentVersion: row.consentVersion });
}

/**
 * @param {Context} context
 * @returns {Promise<void>}
 */
export async function deleteExpiredCodes({ db, clock }) {
  const now = clock.getCurrentTime();
  await db
    .delete(signInCodes)
    .where(and(lte(signInCodes.expiresAt, now), lte(signInCodes.resendAt, now)));
}
