import { once } from 'node:events';
import express from 'express';
import { onTestFinished } from 'vitest';

/**
 * Starts a loopback HTTP server that lasts until the current test ends.
 * @param {import('express').RequestHandler} handleRequest
 * @returns {Promise<{ url: string, requests: import('express').Request[] }>}
 */
export async function startHttpStub(handleRequest) {
  const requests = [];
  const app = express();
  app.use(express.json(), (request, response) => {
    requests.push(request);
    return handleRequest(request, response);
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

/**
 * Starts a server that accepts requests and never responds.
 * @returns {ReturnType<typeof startHttpStub>}
 */
export function startUnresponsiveStub() {
  return startHttpStub(() => {});
}
