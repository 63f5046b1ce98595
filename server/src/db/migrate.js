import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { installPushQueue } from '../jobs/pushQueue.js';
import { cities } from '../models/city.js';
import { readCityCatalog } from './cityCatalog.js';
import { connectDatabase } from './connection.js';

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
