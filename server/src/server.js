import { once } from 'node:events';
import { createApp } from './app.js';
import { connectDatabase } from './db/connection.js';
import { assertDatabaseReady } from './db/migrate.js';
import { closeHttpServer, createHttpServer } from './httpServer.js';
import { deleteExpiredData } from './jobs/cleanup.js';
import { startPeriodicJob } from './jobs/periodicJob.js';
import { startPushQueue } from './jobs/pushQueue.js';
import { startSocketServer } from './realtime/socketServer.js';
import { processDeadlines } from './services/order/deadlines.js';
import { deliverStatusPush } from './services/pushService.js';
import { createRateLimiters } from './services/rateLimitService.js';

/** @import { Context } from './app.js' */

/**
 * @typedef {object} RunningServer
 * @property {number} port
 * @property {Context['db']} db
 * @property {() => Promise<void>} processDeadlines Runs the periodic job at once.
 * @property {() => Promise<void>} sendHeartbeats Runs the periodic job at once.
 * @property {() => Promise<void>} stop Finishes the requests in progress and releases everything.
 */

const DEADLINE_INTERVAL_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 15_000;
const CLEANUP_INTERVAL_MS = 600_000;
// A slow query, a silent network or a frozen instance must not hold a connection or a lock forever.
const DATABASE_TIMEOUTS_MS = {
  statement_timeout: 8000,
  query_timeout: 10_000,
  idle_in_transaction_session_timeout: 30_000,
};

/**
 * Starts the HTTP API, the WebSocket endpoint and the background jobs.
 * @param {Omit<Context, 'db' | 'rateLimiters' | 'pushQueue'> & { middlewares?: Function[] }} options
 * @returns {Promise<RunningServer>}
 */
export async function startServer({ middlewares = [], ...dependencies }) {
  const { clock, config, logger, pushGateway } = dependencies;
  // Resources are released in reverse order: by stop(), or at once if the start fails.
  const resources = new AsyncDisposableStack();
  const addResource = (resource) => resources.adopt(resource, () => resource.stop());
  const startJob = (name, intervalMs, task) =>
    addResource(startPeriodicJob({ name, intervalMs, logger, task }));

  try {
    const db = connectDatabase(config.databaseUrl, logger, DATABASE_TIMEOUTS_MS);
    resources.defer(() => db.$client.end());
    await assertDatabaseReady(db);

    const context = { ...dependencies, db, rateLimiters: createRateLimiters(db), pushQueue: null };
    if (pushGateway) {
      const handleJob = (job) => deliverStatusPush(context, job);
      context.pushQueue = addResource(
        await startPushQueue({ databaseUrl: config.databaseUrl, logger, handleJob }),
      );
    }

    const httpServer = createHttpServer(createApp(context, middlewares), clock);
    resources.defer(() => closeHttpServer(httpServer));
    const socketServer = addResource(await startSocketServer(context, httpServer));
    await once(httpServer.listen(config.port, config.host), 'listening');

    const deadlineJob = startJob('deadlines', DEADLINE_INTERVAL_MS, () =>
      processDeadlines(context),
    );
    const heartbeatJob = startJob('heartbeats', HEARTBEAT_INTERVAL_MS, socketServer.sendHeartbeats);
    startJob('cleanup', CLEANUP_INTERVAL_MS, () => deleteExpiredData(context));

    return {
      port: httpServer.address().port,
      db,
      processDeadlines: deadlineJob.runNow,
      sendHeartbeats: heartbeatJob.runNow,
      stop: () => resources.disposeAsync(),
    };
  } catch (error) {
    await resources.disposeAsync();
    throw error;
  }
}
