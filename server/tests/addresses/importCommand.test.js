import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it } from 'vitest';
import { createMigratedDatabase } from '../support/testServer.js';
import { formatCsv, writeTemporaryFile } from './support.js';

const SCRIPT_PATH = path.join(import.meta.dirname, '../../scripts/importAddresses.js');

let database;

beforeAll(async () => {
  database = await createMigratedDatabase();
  return database.drop;
});

function runCommand(commandArguments, env) {
  return promisify(execFile)(process.execPath, [SCRIPT_PATH, ...commandArguments], {
    env: { DATABASE_URL: database.url, ...env },
  });
}

describe('npm run import:addresses', () => {
  it('prints the progress, the rejected rows and the totals', async () => {
    const filePath = await writeTemporaryFile(
      formatCsv('Казань,улица Мира,1,55.79,49.1', 'Казань,улица Мира,2,север,49.1'),
    );

    const output = await runCommand(['addresses.csv'], { INIT_CWD: path.dirname(filePath) });

    expect(output).toEqual({
      stdout: 'kazan: 1 addresses added\nRejected rows: 1 invalid, 0 outside every service area\n',
      stderr:
        'addresses.csv: line 3 rejected: lat "север" is not a decimal number from -90 to 90\naddresses.csv: 2 rows read\n',
    });
  });

  it('fails with the usage when no file is given', async () => {
    await expect(runCommand([])).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });

  it('names the package to install when osmium is missing', async () => {
    const filePath = await writeTemporaryFile('', 'map.osm.pbf');

    await expect(runCommand([filePath], { PATH: path.dirname(filePath) })).rejects.toThrow(
      'install osmium-tool',
    );
  });
});
