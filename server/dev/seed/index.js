import { connectDatabase } from '../../src/db/connection.js';
import { customers } from '../../src/models/customer.js';
import { tariffs } from '../../src/models/tariff.js';
import { storeSampleAddresses } from '../../src/services/addressImport/index.js';
import { getCity, listCities } from '../../src/services/cityService.js';
import { startLocalServer } from '../localServer.js';
import { createSampleAddresses } from '../sampleCity/index.js';
import { replaySampleHistory } from './historyReplay.js';
import { buildSampleTariffs } from './sampleTariffs.js';

/**
 * Adds the sample addresses, tariffs and order history, unless the database has a customer or a
 * tariff. It runs its own server on a free port, so that no client sees a partial seed.
 * The table `dev_seed_in_progress` marks an interrupted seed, which the next call repeats.
 * @param {object} options
 * @param {import('../../src/config/index.js').Config} options.config
 * @param {import('../../src/gateways/valhallaEngine.js').RoutingEngine} options.routingEngine
 * @param {(line: string) => void} options.printLine
 * @returns {Promise<void>}
 */
export async function seedEmptyDatabase({ config, routingEngine, printLine }) {
  const db = connectDatabase(config.databaseUrl);
  try {
    await discardInterruptedSeed(db);
    if ((await db.$count(customers)) > 0 || (await db.$count(tariffs)) > 0) return;

    printLine('Adding sample addresses, tariffs and orders…');
    await db.execute('create table if not exists dev_seed_in_progress ()');
    await addSampleData(config, routingEngine);
    await db.execute('drop table dev_seed_in_progress');
  } finally {
    await db.$client.end();
  }
}

async function discardInterruptedSeed(db) {
  const { rowCount } = await db.execute(
    "select from pg_tables where tablename = 'dev_seed_in_progress'",
  );
  if (rowCount > 0) {
    await db.execute(
      'truncate customers, tariffs, workers, sessions, sign_in_codes, rate_limits restart identity cascade',
    );
  }
}

async function addSampleData(config, routingEngine) {
  const server = await startLocalServer({
    config: { ...config, host: '127.0.0.1', port: 0 },
    routingEngine,
    printLine: () => {},
  });
  try {
    const cities = await listCities(server.db);
    for (const city of cities) {
      await storeSampleAddresses(server.db, city, createSampleAddresses(city));
    }
    await server.dispatchApi.post('/dispatch/tariffs', {
      tariffs: cities.flatMap((city) => buildSampleTariffs(city.id)),
    });
    await replaySampleHistory(server, await getCity(server.db, 'kazan'));
  } finally {
    await server.stop();
  }
}
