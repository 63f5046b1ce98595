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

async function runStatement(connectionString, statement) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
