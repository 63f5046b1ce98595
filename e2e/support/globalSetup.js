import { spawn, execSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import express from 'express';
import getPort from 'get-port';

import { OFFLINE_EXPO_ENV, ROOT_DIRECTORY } from '../../scripts/environment.js';
import { getDatabaseUrl, queryMaintenanceDatabase } from '../../scripts/postgres.js';
import { waitForUrl } from '../../scripts/waitForUrl.js';

const HOST = '127.0.0.1';
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'dist');
const SERVER_START_TIMEOUT_MS = 180_000;

async function servePreviewExport(resources) {
  execSync('npx expo export --platform web dev', {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_EXPO_ENV },
    stdio: 'inherit',
  });

  const app = express();
  app.use(express.static(EXPORT_DIRECTORY));
  app.use((request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }));
  const server = resources.use(app.listen(0, HOST));
  await once(server, 'listening');
  return `http://${HOST}:${server.address().port}`;
}

async function startDevServer(resources, logPath) {
  const databaseName = `kuzovok_e2e_${randomBytes(6).toString('hex')}`;
  resources.defer(() =>
    queryMaintenanceDatabase(`DROP DATABASE IF EXISTS ${databaseName} (FORCE)`),
  );

  const port = await getPort();
  const logDescriptor = openSync(logPath, 'w');
  const serverProcess = spawn(process.execPath, ['server/dev/index.js'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(databaseName), HOST, PORT: port },
    stdio: ['ignore', logDescriptor, 'inherit'],
  });
  const exitController = new AbortController();
  const exitPromise = once(serverProcess, 'exit').then(([exitCode]) =>
    exitController.abort(new Error(`The dev server exited with code ${exitCode}: see ${logPath}`)),
  );
  resources.defer(() => {
    serverProcess.kill();
    return exitPromise;
  });

  const apiUrl = `http://${HOST}:${port}`;
  const timeoutSignal = AbortSignal.timeout(SERVER_START_TIMEOUT_MS);
  await waitForUrl(`${apiUrl}/health`, AbortSignal.any([exitController.signal, timeoutSignal]));
  return apiUrl;
}

/**
 * Starts the preview and a dev server with a new database. Workers read their URLs from the
 * environment.
 * @param {import('@playwright/test').FullConfig} config
 * @returns {Promise<() => Promise<void>>} The global teardown.
 */
export default async function startServers(config) {
  const { outputDir: outputDirectory } = config.projects[0];
  mkdirSync(outputDirectory, { recursive: true });
  const logPath = path.join(outputDirectory, 'server.log');

  const resources = new AsyncDisposableStack();
  try {
    if (process.env.PREVIEW_URL === undefined) {
      process.env.E2E_EXPORT_URL = await servePreviewExport(resources);
    }
    process.env.E2E_API_URL = await startDevServer(resources, logPath);
  } catch (error) {
    await resources.disposeAsync();
    throw error;
  }
  return () => resources.disposeAsync();
}
