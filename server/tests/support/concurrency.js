import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/**
 * Starts `count` calls of `sendRequest` at once, and resolves with their results.
 * @param {number} count
 * @param {(index: number) => Promise<object>} sendRequest
 * @returns {Promise<object[]>}
 */
export function runConcurrently(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

/**
 * Counts responses by error code, or by HTTP status for a success.
 * @param {object[]} responses
 * @returns {Record<string, number>}
 */
export function countByOutcome(responses) {
  const counts = {};
  for (const { status, body } of responses) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/**
 * Locks a table, starts a request, and resolves once the request waits for that table.
 * @param {{ url: string }} database
 * @param {string} tableName
 * @param {() => Promise<object>} sendRequest
 * @returns {Promise<{ outcome: Promise<object>, resume: () => Promise<void> }>} `outcome` resolves
 *   to the request's result or its network error.
 */
export async function suspendAtTable({ url }, tableName, sendRequest) {
  const client = new pg.Client(url);
  // A simulated outage terminates this connection too.
  client.on('error', () => {});
  await client.connect();
  const resume = () => client.end();
  onTestFinished(resume);
  await client.query(`begin; lock table ${tableName}`);

  const outcome = sendRequest().catch((error) => error);
  const findBlockedLocks = () =>
    client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
  await expect.poll(findBlockedLocks).toMatchObject({ rowCount: 1 });
  return { outcome, resume };
}
