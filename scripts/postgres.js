import pg from 'pg';

import { DEFAULT_DATABASE_URL } from '../server/dev/settings.js';

const CONNECTION_TIMEOUT_MS = 5000;

export const DATABASE_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

/**
 * Returns the URL of another database on the PostgreSQL server that DATABASE_URL names.
 * @param {string} databaseName
 * @returns {string}
 */
export function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/**
 * Runs one statement in the `postgres` database, which exists before the project's databases do.
 * @param {string} statement
 * @returns {Promise<object[]>} The result rows.
 */
export async function queryMaintenanceDatabase(statement) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    const { rows } = await client.query(statement);
    return rows;
  } finally {
    await client.end();
  }
}
