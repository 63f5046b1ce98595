import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { createAdjustableClock } from './adjustableClock.js';
import { createApiClient } from './apiClient.js';
import { createOutbox } from './outbox.js';
import { createTestLoginRouter } from './testLoginRoutes.js';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

/**
 * @typedef {object} LocalServer
 * @property {string} url
 * @property {import('./adjustableClock.js').AdjustableClock} clock
 * @property {import('./outbox.js').Outbox} outbox
 * @property {import('./apiClient.js').ApiClient} dispatchApi
 * @property {import('../src/db/connection.js').Database} db
 * @property {() => Promise<void>} processDeadlines
 * @property {() => void} sendHeartbeats
 * @property {() => Promise<void>} stop
 */

/**
 * Starts the production server with the development stand-ins handed in.
 * @param {object} options
 * @param {import('../src/config/index.js').Config} options.config
 * @param {import('../src/gateways/valhallaEngine.js').RoutingEngine} options.routingEngine
 * @param {(line: string) => void} options.printLine
 * @param {import('express').RequestHandler[]} [options.middlewares]
 * @returns {Promise<LocalServer>}
 */
export async function startLocalServer({ config, routingEngine, printLine, middlewares = [] }) {
  const clock = createAdjustableClock();
  const outbox = createOutbox(printLine);
  const server = await startServer({
    config,
    clock,
    logger: createLogger({ level: 'warn' }),
    smsGateway: outbox.smsGateway,
    pushGateway: outbox.pushGateway,
    routingEngine,
    middlewares: [...middlewares, createTestLoginRouter()],
  });

  const host = WILDCARD_HOSTS.includes(config.host) ? '127.0.0.1' : config.host;
  const url = `http://${host}:${server.port}`;
  return {
    ...server,
    url,
    clock,
    outbox,
    dispatchApi: createApiClient(url, config.dispatchApiKey),
  };
}
