import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { installPushQueue } from '../jobs/pushQueue.js';
import { cities } from '../models/city.js';
import { readCityCatalog } from './cityCatalog.js';
import { connectDatabase } from './connection.js';
import { UNDEFINED_TABLE_SQLSTATE } from './errors.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/**
 * Applies pending migrations, installs the push queue and inserts missing cities. An advisory lock
 * makes concurrent calls run one after another.
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 */
export async function migrateDatabase(databaseUrl) {
  const db = connectDatabase(databaseUrl);
  const lockConnection = await db.$client.connect();
  try {
    await lockConnection.query("select pg_advisory_lock(hashtext('kuzovok_migration'))");
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await installPushQueue(databaseUrl);
    const cityRows = readCityCatalog().map((city, sortIndex) => ({ ...city, sortIndex }));
    await db.insert(cities).values(cityRows).onConflictDoNothing();
  } finally {
    lockConnection.release();
    await db.$client.end();
  }
}

/**
 * Throws an error that says what to do, unless the database is reachable and fully migrated.
 * @param {import('./connection.js').Database} db
 * @returns {Promise<void>}
 */
export async function assertDatabaseReady(db) {
  const expectedCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length;
  const appliedCount = await countAppliedMigrations(db);
  if (appliedCount < expectedCount) {
    throw new Error(
      `The database has ${appliedCount} of ${expectedCount} migrations; run "npm run db:migrate"`,
    );
  }
}

async function countAppliedMigrations(db) {
  try {
    return (await db.$client.query('select from drizzle.__drizzle_migrations')).rowCount;
  } catch (error) {
    if (error.code === UNDEFINED_TABLE_SQLSTATE) {
      return 0;
    }
    throw new Error(`Cannot connect to DATABASE_URL: ${error.message || error.code}`, {
      cause: error,
    });
  }
}
