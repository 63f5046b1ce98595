import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

import { ROOT_DIRECTORY } from '../../scripts/environment.js';

function loadStrings(language) {
  const directory = path.join(ROOT_DIRECTORY, 'src', 'i18n', language);
  const stringGroups = globSync('*.json', { cwd: directory }).map((fileName) =>
    JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
  );
  return Object.assign({}, ...stringGroups);
}

/**
 * Creates a `t` function over the app's own strings. It throws on a missing key.
 * @param {'ru' | 'en'} language
 * @returns {Promise<import('i18next').TFunction>}
 */
export function createTranslator(language) {
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: loadStrings(language) } },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`src/i18n/${language} has no string for key "${key}"`);
    },
  });
}
