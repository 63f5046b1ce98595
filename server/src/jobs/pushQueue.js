import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss } from 'pg-boss';

/**
 * @typedef {object} PushQueue
 * @property {(tx: import('../db/connection.js').Database, payloads: object[]) => Promise<void>} enqueueJobs
 * @property {() => Promise<void>} stop
 */

const QUEUE_NAME = 'push';
const QUEUE_OPTIONS = {
  retryLimit: 6,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 60,
  deleteAfterSeconds: 24 * 60 * 60,
};
const WORK_OPTIONS = {
  batchSize: 50,
  burstWhenBatchFull: true,
  includeMetadata: true,
  perJobResults: true,
  pollingIntervalSeconds: 0.5,
};
const POOL_SIZE = 2;
const STOP_TIMEOUT_MS = 5000;

/**
 * Creates or upgrades the pg-boss schema and the push queue.
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 */
export async function installPushQueue(databaseUrl) {
  const boss = new PgBoss({ connectionString: databaseUrl, schedule: false, supervise: false });
  try {
    await boss.start();
    await boss.createQueue(QUEUE_NAME, QUEUE_OPTIONS);
  } finally {
    await boss.stop();
  }
}

/**
 * Starts the queue's worker. A job whose handler rejects is retried with exponential backoff.
 * @param {object} options
 * @param {string} options.databaseUrl
 * @param {import('pino').Logger} options.logger
 * @param {(job: { data: object, retryCount: number }) => Promise<void>} options.handleJob
 * @returns {Promise<PushQueue>}
 */
export async function startPushQueue({ databaseUrl, logger, handleJob }) {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    migrate: false,
    schedule: false,
  });
  boss.on('error', (error) => logger.warn({ err: error }, 'Push queue error'));

  // The error stays out of the result: pg-boss would store it, and it may quote a device token.
  async function runJob(job) {
    try {
      await handleJob(job);
      return { id: job.id, status: 'completed' };
    } catch (error) {
      logger.warn({ err: error, jobId: job.id, retryCount: job.retryCount }, 'Push job failed');
      return { id: job.id, status: 'failed' };
    }
  }

  async function runJobsInOrder(jobs) {
    const results = [];
    for (const job of jobs.toSorted((first, second) => first.createdOn - second.createdOn)) {
      results.push(await runJob(job));
    }
    return results;
  }

  // A message replaces the order's previous notification, so a device must get the newest last.
  async function runBatch(jobs) {
    const jobsByDeviceId = Map.groupBy(jobs, (job) => job.data.deviceId);
    const resultsByDevice = await Promise.all([...jobsByDeviceId.values()].map(runJobsInOrder));
    return resultsByDevice.flat();
  }

  await boss.start();
  await boss.work(QUEUE_NAME, WORK_OPTIONS, runBatch);

  return {
    async enqueueJobs(tx, payloads) {
      for (const payload of payloads) {
        await boss.send(QUEUE_NAME, payload, { db: fromDrizzle(tx, sql) });
      }
    },
    stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }),
  };
}
