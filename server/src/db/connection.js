import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { isDatabaseUnavailableError } from './errors.js';

/** @typedef {import('drizzle-orm/node-postgres').NodePgDatabase} Database */

export const CONNECTION_TIMEOUT_MS = 5000;
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};
const POOL_SIZE = 10;

function createHandle(client) {
  return drizzle({ client, casing: 'snake_case' });
}

/**
 * Opens a connection pool. Close it with `db.$client.end()`.
 * @param {string} databaseUrl
 * @param {import('pino').Logger} [logger]
 * @param {pg.PoolConfig} [poolOptions]
 * @returns {Database}
 */
export function connectDatabase(databaseUrl, logger, poolOptions) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    // JIT compilation outlasts the query itself, and a large address table would trigger it.
    options: '-c jit=off',
    ...CONNECTION_OPTIONS,
    ...poolOptions,
  });

  // An 'error' event with no listener ends the process. The pool emits it for an idle connection,
  // and the client for one that is inside a transaction.
  const logConnectionError = (error) => logger?.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return createHandle(pool);
}

/**
 * Runs `callback` in a transaction. Use it instead of `db.transaction`, which never returns its
 * connection to the pool when BEGIN fails (drizzle-orm 0.45).
 * @template T
 * @param {Database} db
 * @param {(tx: Database) => Promise<T>} callback
 * @returns {Promise<T>}
 */
export async function runTransaction(db, callback) {
  const client = await db.$client.connect();
  let isConnectionBroken = false;
  try {
    return await createHandle(client).transaction(callback);
  } catch (error) {
    isConnectionBroken = isDatabaseUnavailableError(error);
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
