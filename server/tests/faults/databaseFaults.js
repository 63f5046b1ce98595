import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { runAdminQuery } from '../support/database.js';
import { POLL_OPTIONS } from './polling.js';

/**
 * Drops every connection to one test database, and refuses new ones.
 * @param {{ name: string }} database
 * @returns {Promise<{ end: () => Promise<unknown> }>}
 */
export async function startOutage({ name }) {
  const end = () => runAdminQuery(`alter database ${name} allow_connections true`);
  const terminateConnections = () =>
    runAdminQuery('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
      name,
    ]);

  onTestFinished(end);
  await runAdminQuery(`alter database ${name} allow_connections false`);
  await expect.poll(terminateConnections, POLL_OPTIONS).toEqual([]);
  return { end };
}

/**
 * Suspends an order creation inside its transaction, after the order row is inserted, by locking
 * the status history.
 * @param {{ url: string }} database
 * @param {import('supertest').Test} orderRequest Not sent yet.
 * @returns {Promise<{ outcome: Promise<object>, resume: () => Promise<void> }>} `outcome` resolves
 *   to the response or the network error.
 */
export async function suspendOrderCreation({ url }, orderRequest) {
  const client = new pg.Client(url);
  // An outage terminates this connection too.
  client.on('error', () => {});
  await client.connect();
  const resume = () => client.end();
  onTestFinished(resume);
  await client.query('begin; lock table order_status_changes');

  const outcome = orderRequest.catch((error) => error);
  const findBlockedLocks = () =>
    client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
  await expect.poll(findBlockedLocks, POLL_OPTIONS).toMatchObject({ rowCount: 1 });
  return { outcome, resume };
}
