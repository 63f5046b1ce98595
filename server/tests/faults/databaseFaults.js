import { expect, onTestFinished } from 'vitest';
import { suspendAtTable } from '../support/concurrency.js';
import { runAdminQuery } from '../support/database.js';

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
  await expect.poll(terminateConnections).toEqual([]);
  return { end };
}

/**
 * Suspends an order creation inside its transaction, after the order row is inserted.
 * @param {{ url: string }} database
 * @param {import('supertest').Test} orderRequest Not sent yet.
 * @returns {ReturnType<typeof suspendAtTable>}
 */
export function suspendOrderCreation(database, orderRequest) {
  return suspendAtTable(database, 'order_status_changes', () => orderRequest);
}
