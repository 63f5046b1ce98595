import { randomBytes } from 'node:crypto';
import { runStatement } from '../../dev/devDatabase.js';
import { DEFAULT_DATABASE_URL } from '../../dev/settings.js';

function buildDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/**
 * Runs a statement in the `postgres` database of the server that DATABASE_URL names.
 * @param {string} statement
 * @param {unknown[]} [values]
 * @returns {Promise<object[]>}
 */
export function runAdminQuery(statement, values) {
  return runStatement(buildDatabaseUrl('postgres'), statement, values);
}

/**
 * Creates a uniquely named database, so that concurrent runs never share one.
 * @param {string} [options] The options of CREATE DATABASE, such as `template name`.
 * @returns {Promise<{ name: string, url: string, drop: () => Promise<unknown> }>}
 */
export async function createDatabase(options = '') {
  const name = `kuzovok_test_${randomBytes(6).toString('hex')}`;
  await runAdminQuery(`create database ${name} ${options}`);
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => runAdminQuery(`drop database ${name} with (force)`),
  };
}

/**
 * Returns every row of every table, in all of the application's schemas, as text.
 * @param {import('../../src/db/connection.js').Database} db
 * @returns {Promise<string>}
 */
export async function dumpDatabase(db) {
  const { rows } = await db.$client.query(`
    select query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '') as content
    from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `);
  return rows.map((row) => row.content).join('\n');
}
