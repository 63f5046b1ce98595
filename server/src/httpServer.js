import { once } from 'node:events';
import { createServer, maxHeaderSize } from 'node:http';

/** @import { Server } from 'node:http' */

// Longer than a reverse proxy's usual 60 s, so that the proxy is the one to close a connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const SHUTDOWN_POLL_INTERVAL_MS = 50;

function formatParserErrorResponse(error, time) {
  const message =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? `The URL and headers exceed ${maxHeaderSize} bytes`
      : `The request cannot be parsed: ${error.code}`;
  const body = JSON.stringify({ code: 'validation_failed', message });
  return [
    'HTTP/1.1 400 Bad Request',
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    `X-Server-Time: ${time.toISOString()}`,
    '',
    body,
  ].join('\r\n');
}

/**
 * @param {import('express').Express} app
 * @param {import('./clock.js').Clock} clock
 * @returns {Server}
 */
export function createHttpServer(app, clock) {
  const options = {
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    // Some clients offer HTTP/2 with `Upgrade: h2c`. Their requests belong to Express.
    shouldUpgradeCallback: (request) => request.headers.upgrade?.toLowerCase() === 'websocket',
  };

  // A request that Node's parser refuses never reaches the error handler of Express.
  function handleClientError(error, socket) {
    if (!error.code?.startsWith('HPE_')) {
      socket.destroy();
    } else if (socket.writable) {
      socket.end(formatParserErrorResponse(error, clock.getCurrentTime()));
    }
  }

  return createServer(options, app).on('clientError', handleClientError);
}

/**
 * Stops accepting connections, and waits up to `SHUTDOWN_TIMEOUT_MS` for the requests in progress.
 * @param {Server} httpServer
 * @returns {Promise<void>}
 */
export async function closeHttpServer(httpServer) {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), SHUTDOWN_POLL_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
