import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Actor } from '@valhallajs/valhallajs';

const runProgram = promisify(execFile);
const VALHALLA_CLI_PATH = join(import.meta.dirname, 'node_modules/.bin/valhalla');

/**
 * Builds routing tiles and loads them into the Valhalla engine.
 * @param {string} mapPath OpenStreetMap data in any format that osmium reads.
 * @param {string} outputDirectory
 * @returns {Promise<Actor>}
 */
export async function buildValhallaActor(mapPath, outputDirectory) {
  const pbfPath = join(outputDirectory, 'map.osm.pbf');
  const configPath = join(outputDirectory, 'valhalla.json');

  await runProgram('osmium', ['cat', mapPath, '--output', pbfPath]);
  const { stdout: configJson } = await runProgram(VALHALLA_CLI_PATH, [
    'build_config',
    `--mjolnir-tile-dir=${join(outputDirectory, 'tiles')}`,
    '--mjolnir-concurrency=1',
    '--logging-type=',
  ]);
  await writeFile(configPath, configJson);
  await runProgram(VALHALLA_CLI_PATH, ['build_tiles', '--config', configPath, pbfPath]);
  return Actor.fromConfigFile(configPath);
}

/**
 * Returns a handler that responds as `valhalla_service` does. The npm package has no HTTP server.
 * @param {Actor} actor
 * @returns {import('express').RequestHandler}
 */
export function createRouteHandler(actor) {
  return async (request, response) => {
    try {
      response.json(await actor.route(request.body));
    } catch (error) {
      response.status(error.httpCode).json({ error_code: error.code, error: error.message });
    }
  };
}
