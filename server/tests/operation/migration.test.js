import { expect, it, onTestFinished } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate.js';
import { runConcurrently } from '../support/concurrency.js';
import { createDatabase } from '../support/database.js';
import { startTestServer } from '../support/testServer.js';

async function createEmptyDatabaseUrl() {
  const database = await createDatabase();
  onTestFinished(database.drop);
  return database.url;
}

it('lets several instances migrate one database at once', async () => {
  const databaseUrl = await createEmptyDatabaseUrl();

  await runConcurrently(3, () => migrateDatabase(databaseUrl));

  const server = await startTestServer({ databaseUrl });
  onTestFinished(server.stop);
  expect((await server.publicClient.get('/cities')).body.cities).toHaveLength(36);
});

it('refuses to start on a database that is not migrated', async () => {
  const databaseUrl = await createEmptyDatabaseUrl();

  await expect(startTestServer({ databaseUrl })).rejects.toThrow('run "npm run db:migrate"');
});

it('names DATABASE_URL when the database does not exist', async () => {
  const databaseUrl = `${await createEmptyDatabaseUrl()}_missing`;

  await expect(startTestServer({ databaseUrl })).rejects.toThrow('Cannot connect to DATABASE_URL');
});
