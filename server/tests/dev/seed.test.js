import { expect, it, onTestFinished, vi } from 'vitest';
import { loadDevConfig } from '../../dev/devConfig.js';
import { seedEmptyDatabase } from '../../dev/seed/index.js';
import * as crews from '../../dev/simulator/crews.js';
import { connectDatabase } from '../../src/db/connection.js';
import { orders } from '../../src/models/order.js';
import * as addressImport from '../../src/services/addressImport/index.js';
import { createFakeRoutingEngine } from '../support/fakes.js';
import { createMigratedDatabase } from '../support/testServer.js';

function runSeed(database) {
  return seedEmptyDatabase({
    config: loadDevConfig({ DATABASE_URL: database.url }),
    routingEngine: createFakeRoutingEngine(),
    printLine: () => {},
  });
}

it('repeats a seed that was interrupted during the order history', async () => {
  const database = await createMigratedDatabase();
  onTestFinished(database.drop);
  const db = connectDatabase(database.url);
  onTestFinished(() => db.$client.end());
  // The addresses of 36 cities take most of a seed's time, and the history does not read them.
  vi.spyOn(addressImport, 'storeSampleAddresses').mockResolvedValue();
  vi.spyOn(crews, 'assignSampleCrew').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(runSeed(database)).rejects.toThrow('Interrupted');

  await runSeed(database);

  expect(await db.$count(orders)).toBe(7);
});
