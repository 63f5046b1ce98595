// Each check exits the process with one line that says what to do.
import { existsSync } from 'node:fs';
import path from 'node:path';
import getPort from 'get-port';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium.js';
import { ROOT_DIRECTORY } from './environment.js';
import { DATABASE_URL, queryMaintenanceDatabase } from './postgres.js';

const MIN_NODE_VERSION = '24.9';
const MIN_PORT = 1024;
const MAX_PORT = 65_535;
const DATABASE_URL_FORMAT = 'postgres://USER:PASSWORD@HOST:PORT/kuzovok';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

/** Requires a supported Node version. */
export function checkNodeVersion() {
  if (process.versions.node.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    exitWithMessage(
      `Node ${process.versions.node} is too old: use Node ${MIN_NODE_VERSION} or newer.`,
    );
  }
}

/** Requires the server's packages. */
export function checkServerPackages() {
  if (!existsSync(path.join(ROOT_DIRECTORY, 'server', 'node_modules'))) {
    exitWithMessage("The server's packages are missing: run `npm ci --prefix server`.");
  }
}

/** Requires a Chromium executable. */
export function checkChromium() {
  if (CHROMIUM_LAUNCH_OPTIONS.executablePath === null) {
    exitWithMessage(
      'Chromium was not found: put `chromium` on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
}

/** Requires a PostgreSQL server that accepts the credentials in DATABASE_URL. */
export async function checkPostgres() {
  const host = URL.parse(DATABASE_URL)?.host;
  if (!host) {
    exitWithMessage(`DATABASE_URL is not valid: use the format ${DATABASE_URL_FORMAT}.`);
  }
  try {
    await queryMaintenanceDatabase('SELECT 1');
  } catch (error) {
    exitWithMessage(
      `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}): ` +
        `start it, or set DATABASE_URL=${DATABASE_URL_FORMAT}.`,
    );
  }
}

/** Requires that the role in DATABASE_URL can create databases. */
export async function checkCreateDatabasePrivilege() {
  const [role] = await queryMaintenanceDatabase(
    'SELECT rolname, rolcreatedb, rolsuper FROM pg_roles WHERE rolname = current_user',
  );
  if (!role.rolcreatedb && !role.rolsuper) {
    exitWithMessage(
      `The tests create databases: run \`ALTER ROLE "${role.rolname}" CREATEDB\` as a superuser.`,
    );
  }
}

/**
 * Requires a free port.
 * @param {number} port
 * @param {string} variableName The environment variable that sets `port`.
 */
export async function checkPort(port, variableName) {
  if (!Number.isInteger(port) || port < MIN_PORT || port > MAX_PORT) {
    exitWithMessage(`${variableName} must be an integer from ${MIN_PORT} to ${MAX_PORT}.`);
  }
  if ((await getPort({ port })) !== port) {
    exitWithMessage(
      `Port ${port} is in use: stop the program that uses it, or set ${variableName} to a free port.`,
    );
  }
}
