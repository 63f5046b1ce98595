// Writes screenshots/<variant>-<page>.png, for reviewing many states at once.
// An optional argument selects the states whose names start with it.
import { globSync } from 'node:fs';
import path from 'node:path';

import { SCREENSHOT_DIRECTORY } from './environment.js';
import { writeScreenshotSheet } from './screenshotSheet.js';

const COLUMN_COUNT = 5;
const PAGE_SIZE = 10;

const [namePrefix = ''] = process.argv.slice(2);
const allFileNames = globSync(`*/${namePrefix}*.png`, { cwd: SCREENSHOT_DIRECTORY }).sort();
if (allFileNames.length === 0) {
  console.error(`No screenshot matches "${namePrefix}*": run \`npm run screenshots\` first.`);
  process.exit(1);
}

for (const [variantName, fileNames] of Map.groupBy(allFileNames, path.dirname)) {
  for (let pageIndex = 0; pageIndex * PAGE_SIZE < fileNames.length; pageIndex += 1) {
    await writeScreenshotSheet({
      fileNames: fileNames.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE),
      columnCount: COLUMN_COUNT,
      layout: 'captions',
      deviceScaleFactor: 1,
      outputPath: path.join(
        SCREENSHOT_DIRECTORY,
        `${variantName}-${namePrefix}${pageIndex + 1}.png`,
      ),
    });
  }
}
