import { randomBytes } from 'node:crypto';
import { eq, lte, sql } from 'drizzle-orm';
import { runTransaction } from '../db/connection.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { addMinutes, MINUTES_PER_DAY, MS_PER_HOUR } from '../domain/time.js';
import { ApiError } from '../errors.js';
import { customers } from '../models/customer.js';
import { sessions } from '../models/session.js';
import { publishEvents } from '../realtime/eventChannel.js';
import { hashText } from './hashing.js';

/** @import { Context } from '../app.js' */
/** @import { Database } from '../db/connection.js' */

/**
 * @typedef {object} Session
 * @property {string} id
 * @property {string} phoneE164
 * @property {string | null} consentVersion
 * @property {string | null} customerId Null until the profile is created.
 */

const TOKEN_BYTE_COUNT = 32;
const MAX_IDLE_DAYS = 90;
// Most requests only read the session: lastUsedAt is written at most once in this interval.
const LAST_USE_PRECISION_MS = MS_PER_HOUR;

const selectSession = definePreparedQuery('select_session', (db) =>
  db
    .select({
      id: sessions.id,
      phoneE164: sessions.phoneE164,
      consentVersion: sessions.consentVersion,
      lastUsedAt: sessions.lastUsedAt,
      customerId: customers.id,
    })
    .from(sessions)
    .leftJoin(customers, eq(customers.phoneE164, sessions.phoneE164))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

function getIdleCutoff(now) {
  return addMinutes(now, -MAX_IDLE_DAYS * MINUTES_PER_DAY);
}

/**
 * Starts a session for a verified phone number.
 * @param {Context} context
 * @param {{ phoneE164: string, consentVersion?: string | null }} identity
 * @returns {Promise<{ token: string, isNewUser: boolean }>}
 */
export async function createSession({ db, clock }, { phoneE164, consentVersion }) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const tokenHash = hashText(token);
  const lastUsedAt = clock.getCurrentTime();
  await db.insert(sessions).values({ tokenHash, phoneE164, consentVersion, lastUsedAt });
  const [session] = await selectSession(db, { tokenHash });
  return { token, isNewUser: session.customerId === null };
}

/**
 * Returns the session of a token and records its use, or returns null if it is unknown or expired.
 * @param {Context} context
 * @param {string} token
 * @returns {Promise<Session | null>}
 */
export async function resumeSession({ db, clock }, token) {
  const now = clock.getCurrentTime();
  const [session] = await selectSession(db, { tokenHash: hashText(token) });
  if (!session || session.lastUsedAt <= getIdleCutoff(now)) {
    return null;
  }
  if (now - session.lastUsedAt >= LAST_USE_PRECISION_MS) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
  }
  return session;
}

/**
 * @param {Database} db
 * @param {string} sessionId
 * @returns {Promise<boolean>}
 */
export async function isSessionRevoked(db, sessionId) {
  return (await db.$count(sessions, eq(sessions.id, sessionId))) === 0;
}

/**
 * Keeps a session from being revoked until the transaction ends. Throws if it already was.
 * @param {Database} tx
 * @param {string} sessionId
 * @returns {Promise<void>}
 */
export async function lockSession(tx, sessionId) {
  const [session] = await tx
    .select()
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('update');
  if (!session) {
    throw new ApiError('unauthorized', 'The session has been revoked');
  }
}

async function revokeMatchingSessions(tx, condition) {
  const revokedSessions = await tx.delete(sessions).where(condition).returning({ id: sessions.id });
  const events = revokedSessions.map(({ id }) => ({ type: 'session_revoked', sessionId: id }));
  await publishEvents(tx, events);
}

/**
 * Deletes a session with its device token, and closes its sockets on every instance.
 * @param {Database} db
 * @param {string} sessionId
 * @returns {Promise<void>}
 */
export function revokeSession(db, sessionId) {
  return runTransaction(db, (tx) => revokeMatchingSessions(tx, eq(sessions.id, sessionId)));
}

/**
 * Revokes every session of a phone number.
 * @param {Database} tx
 * @param {string} phoneE164
 * @returns {Promise<void>}
 */
export function revokePhoneSessions(tx, phoneE164) {
  return revokeMatchingSessions(tx, eq(sessions.phoneE164, phoneE164));
}

/**
 * @param {Context} context
 * @returns {Promise<void>}
 */
export async function deleteExpiredSessions({ db, clock }) {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, getIdleCutoff(clock.getCurrentTime())));
}
