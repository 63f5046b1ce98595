import { loadDatabaseUrl } from '../src/config/index.js';
import { unwrapQueryError } from '../src/db/errors.js';
import { migrateDatabase } from '../src/db/migrate.js';

try {
  await migrateDatabase(loadDatabaseUrl(process.env));
  console.log('The database is up to date.');
} catch (error) {
  const { message, code } = unwrapQueryError(error);
  console.error(`Cannot migrate the database at DATABASE_URL: ${message || code}`);
  process.exitCode = 1;
}
