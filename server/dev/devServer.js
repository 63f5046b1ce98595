import cors from 'cors';
import { max } from 'drizzle-orm';
import { Router } from 'express';
import { readCityCatalog } from '../src/db/cityCatalog.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { orders } from '../src/models/order.js';
import { ensureDatabaseExists } from './devDatabase.js';
import { createDevRouter } from './devRoutes.js';
import { startLocalServer } from './localServer.js';
import { createSampleRoutingEngine } from './sampleCity/index.js';
import { seedEmptyDatabase } from './seed/index.js';
import { createDispatchSimulator } from './simulator/dispatchSimulator.js';

const PREVIEW_CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  exposedHeaders: ['X-Server-Time', 'Retry-After'],
};

/**
 * Creates, migrates and seeds the database as needed, then starts the server with the `/dev/*`
 * routes. The caller decides when `simulator.processOrders` runs.
 * @param {{ config: import('../src/config/index.js').Config, printLine: (line: string) => void }} options
 * @returns {Promise<import('./localServer.js').LocalServer & { simulator: import('./simulator/dispatchSimulator.js').DispatchSimulator }>}
 */
export async function startDevServer({ config, printLine }) {
  await ensureDatabaseExists(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);

  const cities = readCityCatalog();
  const routingEngine = createSampleRoutingEngine(cities);
  await seedEmptyDatabase({ config, routingEngine, printLine });

  const router = Router().use(cors(PREVIEW_CORS_OPTIONS));
  const server = await startLocalServer({
    config,
    routingEngine,
    printLine,
    middlewares: [router],
  });
  const { clock, db, dispatchApi } = server;
  const simulator = createDispatchSimulator({ dispatchApi, clock, routingEngine, printLine });
  router.use('/dev', createDevRouter({ server, simulator, cities }));
  await restoreClock(clock, db);
  return { ...server, simulator };
}

// If an earlier run advanced the clock, its orders would otherwise lie in the future.
async function restoreClock(clock, db) {
  const [{ lastUpdatedAt }] = await db
    .select({ lastUpdatedAt: max(orders.updatedAt) })
    .from(orders);
  if (lastUpdatedAt > clock.getCurrentTime()) clock.setTime(lastUpdatedAt);
}
