import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { findFreePorts, startProcess } from '../support/childProcess.js';
import { setUpOrderServer } from '../support/orders.js';

const ENTRY_PATH = fileURLToPath(new URL('../../dev/index.js', import.meta.url));

const server = setUpOrderServer();

/** Runs the entry on the test server's database and on its port, which is taken. */
async function runEntry(envOverrides) {
  const env = { DATABASE_URL: server.database.url, PORT: server.port, ...envOverrides };
  const child = await startProcess(process.execPath, [ENTRY_PATH], { env });
  return { exitCode: await child.waitForExit(), lines: child.getOutput().trim().split('\n') };
}

describe('the dev entry exits with one line', () => {
  it('in production', async () => {
    const result = await runEntry({ NODE_ENV: 'production' });

    expect(result).toEqual({
      exitCode: 1,
      lines: [expect.stringContaining('refuses NODE_ENV=production')],
    });
  });

  it('when PostgreSQL is unreachable', async () => {
    const [closedPort] = await findFreePorts(1);

    const result = await runEntry({ DATABASE_URL: `postgres://127.0.0.1:${closedPort}/kuzovok` });

    expect(result).toEqual({ exitCode: 1, lines: [expect.stringContaining('set DATABASE_URL')] });
  });

  it('when the port is taken', async () => {
    const result = await runEntry();

    expect(result).toEqual({ exitCode: 1, lines: [expect.stringContaining('or set PORT')] });
  });
});
