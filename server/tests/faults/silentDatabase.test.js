import { expect, it } from 'vitest';
import { runConcurrently } from '../support/concurrency.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Makes every pooled connection stop responding without closing, as after a failover. */
async function silenceConnections(pool) {
  const clients = await runConcurrently(pool.options.max, () => pool.connect());
  for (const client of clients) {
    client.connection.stream.pause();
    client.release();
  }
}

it('replaces database connections that stop responding', async () => {
  const pool = server.db.$client;
  const getHealthStatus = async () => (await server.publicClient.get('/health')).status;
  await silenceConnections(pool);

  const statuses = await runConcurrently(pool.options.max, getHealthStatus);

  expect(statuses).toContain(503);
  expect(await getHealthStatus()).toBe(200);
});
