import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadDatabaseUrl } from '../src/config/index.js';
import { connectDatabase } from '../src/db/connection.js';
import { UNDEFINED_TABLE_SQLSTATE, unwrapQueryError } from '../src/db/errors.js';
import { importAddressFiles, OUTSIDE_SERVICE_AREAS } from '../src/services/addressImport/index.js';

const USAGE = `Usage: npm run import:addresses -- [--replace] FILE...

  FILE       .csv or .csv.gz with the columns locality, street, house, lat, lon; or .osm.pbf
  --replace  Delete the earlier addresses of each city that the files cover`;

// Most rows of a country-wide extract are outside the service areas.
const MAX_PRINTED_OUTSIDE_COUNT = 10;

let invalidCount = 0;
let outsideCount = 0;

function reportRejection({ filePath, position, cause }) {
  if (cause === OUTSIDE_SERVICE_AREAS) {
    outsideCount += 1;
    if (outsideCount > MAX_PRINTED_OUTSIDE_COUNT) return;
  } else {
    invalidCount += 1;
  }
  console.error(`${path.basename(filePath)}: ${position} rejected: ${cause}`);
}

function reportProgress({ filePath, rowCount }) {
  console.error(`${path.basename(filePath)}: ${rowCount} rows read`);
}

async function runImport(fileArguments, shouldReplace) {
  // npm runs a script in the package's directory, and passes the caller's as INIT_CWD.
  const filePaths = fileArguments.map((file) => path.resolve(process.env.INIT_CWD ?? '', file));
  const db = connectDatabase(loadDatabaseUrl(process.env));
  try {
    const options = { shouldReplace, onRejection: reportRejection, onProgress: reportProgress };
    const addedCountsByCityId = await importAddressFiles(db, filePaths, options);
    for (const [cityId, addedCount] of Object.entries(addedCountsByCityId)) {
      console.log(`${cityId}: ${addedCount} addresses added`);
    }
    console.log(
      `Rejected rows: ${invalidCount} invalid, ${outsideCount} outside every service area`,
    );
  } finally {
    await db.$client.end();
  }
}

try {
  const { values, positionals } = parseArgs({
    options: { replace: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) console.log(USAGE);
  else if (positionals.length > 0) await runImport(positionals, values.replace);
  else throw new Error(`no FILE was given\n\n${USAGE}`);
} catch (error) {
  const { message, code } = unwrapQueryError(error);
  console.error(`Import failed, and no address was changed: ${message || code}`);
  if (code === UNDEFINED_TABLE_SQLSTATE) console.error('Run npm run db:migrate first.');
  process.exitCode = 1;
}
