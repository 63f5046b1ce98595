import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../src/db/connection.js';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/**
 * Creates the database that `databaseUrl` names, unless it exists.
 * @param {string} databaseUrl
 * @returns {Promise<void>} Rejects with a one-line message that says what to set.
 */
export async function ensureDatabaseExists(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const reason = error.message || error.code;
    throw new Error(
      `Cannot open the database (${reason}). Start PostgreSQL and set DATABASE_URL to a role with CREATEDB.`,
      { cause: error },
    );
  }
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_SQLSTATE) throw error;

    const url = new URL(databaseUrl);
    const databaseName = decodeURIComponent(url.pathname.slice(1));
    url.pathname = 'postgres';
    await runStatement(url.href, `create database ${pg.escapeIdentifier(databaseName)}`);
  }
}

/**
 * Runs one statement on its own connection, and returns its rows.
 * @param {string} connectionString
 * @param {string} statement
 * @param {unknown[]} [values]
 * @returns {Promise<object[]>}
 */
export async function runStatement(connectionString, statement, values) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}
