import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { signIn } from '../support/accounts.js';

/** @import { TestServer } from '../support/testServer.js' */

export const FIXTURE_PATH = path.join(import.meta.dirname, 'fixtures/addresses.csv');

/**
 * @param {TestServer} server
 * @param {string} query
 * @param {string} [cityId]
 * @returns {Promise<object[]>}
 */
export async function getSuggestions(server, query, cityId = 'kazan') {
  const { client } = await signIn(server);
  const response = await client.get('/geocode').query({ q: query, cityId }).expect(200);
  return response.body.addresses;
}

/**
 * @param {TestServer} server
 * @param {string} query
 * @param {string} [cityId]
 * @returns {Promise<string[]>}
 */
export async function getSuggestionTexts(server, query, cityId) {
  return (await getSuggestions(server, query, cityId)).map(({ text }) => text);
}

/**
 * Writes a file that is deleted after the current test, and returns its path.
 * @param {string | Buffer} content
 * @param {string} [fileName]
 * @returns {Promise<string>}
 */
export async function writeTemporaryFile(content, fileName = 'addresses.csv') {
  const directory = await mkdtempDisposable(path.join(tmpdir(), 'kuzovok-test-'));
  onTestFinished(directory.remove);
  const filePath = path.join(directory.path, fileName);
  await writeFile(filePath, content);
  return filePath;
}

/**
 * Returns CSV text with the standard header.
 * @param {...string} lines
 * @returns {string}
 */
export function formatCsv(...lines) {
  return ['locality,street,house,lat,lon', ...lines, ''].join('\n');
}
