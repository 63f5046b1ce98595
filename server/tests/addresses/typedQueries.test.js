import { beforeAll, describe, expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate.js';
import { importAddressFiles } from '../../src/services/addressImport/index.js';
import { createDatabase } from '../support/database.js';
import { startTestServer } from '../support/testServer.js';
import { FIXTURE_PATH, getSuggestionTexts } from './support.js';
import { TYPED_QUERIES } from './typedQueries.js';

describe.each([
  ['the default locale', ''],
  ['locale C', "template template0 encoding 'UTF8' locale 'C'"],
])('GET /geocode on a database with %s', (_, databaseOptions) => {
  let server;

  beforeAll(async () => {
    const database = await createDatabase(databaseOptions);
    await migrateDatabase(database.url);
    server = await startTestServer({ databaseUrl: database.url });
    await importAddressFiles(server.db, [FIXTURE_PATH]);
    return () => server.stop().finally(database.drop);
  });

  it.each(TYPED_QUERIES)(
    '$kind: $query finds $expectedText',
    async ({ query, cityId, expectedText }) => {
      const [firstText] = await getSuggestionTexts(server, query, cityId);

      expect(firstText).toBe(expectedText);
    },
  );
});
