import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, expect, inject, vi } from 'vitest';
import { loadConfig } from '../../src/config/index.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { createDatabase } from './database.js';
import { createFakeClock, createFakeRoutingEngine, createFakeSmsGateway } from './fakes.js';
import { createResponseValidators } from './responseValidation.js';
import { TEST_ENV } from './testEnv.js';

/** @import { Agent } from 'supertest' */

/**
 * The arguments and the result of `startServer`, with these additions.
 * @typedef {object} TestServer
 * @property {string} url
 * @property {string[]} logLines
 * @property {Agent} publicClient
 * @property {Agent} dispatchClient
 * @property {(token: string) => Agent} createClient
 * @property {() => void} assertValidResponses
 */

/**
 * Creates a migrated database that holds the cities and nothing else.
 * @returns {ReturnType<typeof createDatabase>}
 */
export function createMigratedDatabase() {
  return createDatabase(`template ${inject('templateDatabaseName')}`);
}

/**
 * Starts a server with fake gateways and a fake clock on a free loopback port. Its `stop()` fails
 * if any response differed from openapi.json.
 * @param {object} options Any other property replaces that argument of `startServer`.
 * @param {string} options.databaseUrl
 * @param {Record<string, string>} [options.env]
 * @returns {Promise<TestServer>}
 */
export async function startTestServer({ databaseUrl, env, ...overrides }) {
  const logLines = [];
  const violations = [];
  const dependencies = {
    config: loadConfig({ ...TEST_ENV, DATABASE_URL: databaseUrl, ...env }),
    clock: createFakeClock(),
    logger: createLogger({ destination: { write: (line) => logLines.push(line) } }),
    smsGateway: createFakeSmsGateway(),
    pushGateway: null,
    routingEngine: createFakeRoutingEngine(),
    middlewares: createResponseValidators((violation) => violations.push(violation)),
    ...overrides,
  };
  const server = await startServer(dependencies);
  const url = `http://127.0.0.1:${server.port}`;
  const createClient = (token) => supertest.agent(url).auth(token, { type: 'bearer' });
  const assertValidResponses = () => expect(violations.splice(0), 'OpenAPI violations').toEqual([]);

  return {
    ...dependencies,
    ...server,
    url,
    logLines,
    createClient,
    assertValidResponses,
    publicClient: supertest(url),
    dispatchClient: createClient(TEST_ENV.DISPATCH_API_KEY),
    async stop() {
      await server.stop();
      assertValidResponses();
    },
  };
}

/**
 * Gives a test file its own database and server. After each test it validates the responses, and
 * restores the clock and any spies.
 * @param {object} [options] As for `startTestServer`, without `databaseUrl`.
 * @returns {TestServer & { database: { name: string, url: string } }} Filled in by `beforeAll`.
 */
export function setUpTestServer(options) {
  const server = {};
  beforeAll(async () => {
    server.database = await createMigratedDatabase();
    Object.assign(server, await startTestServer({ databaseUrl: server.database.url, ...options }));
  });
  afterEach(async () => {
    vi.restoreAllMocks();
    server.clock.reset();
    // Waits for a run in progress, which would apply the advanced time to the next test's orders.
    await server.processDeadlines();
    server.assertValidResponses();
  });
  afterAll(async () => {
    try {
      await server.stop();
    } finally {
      await server.database.drop();
    }
  });
  return server;
}
