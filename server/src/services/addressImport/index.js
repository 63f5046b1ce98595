import { runTransaction } from '../../db/connection.js';
import { classifyPoint } from '../../domain/serviceArea.js';
import { listCities } from '../cityService.js';
import { analyzeAddressTables, getAddressOrigin, lockAddressTables } from './addressTables.js';
import { openAddressWriter } from './addressWriter.js';
import { readCsvRecords } from './csvReader.js';
import { readOsmRecords } from './osmReader.js';
import { validateRecord } from './recordValidator.js';

/** @import { Database } from '../../db/connection.js' */
/** @import { City } from '../../domain/serviceArea.js' */
/** @import { AddressRow } from './recordValidator.js' */

/**
 * @typedef {object} ImportOptions
 * @property {boolean} [shouldReplace] Deletes the earlier addresses of each city that the files cover.
 * @property {(rejection: { filePath: string, position: string, cause: string }) => void} [onRejection]
 * @property {(progress: { filePath: string, rowCount: number }) => void} [onProgress]
 */

export const OUTSIDE_SERVICE_AREAS = 'lat and lon are outside every service area';

const PROGRESS_ROW_COUNT = 20_000;
const KM_PER_LATITUDE_DEGREE = 111;

async function* readRecords(filePath) {
  try {
    if (/\.pbf$/i.test(filePath)) yield* readOsmRecords(filePath);
    else if (/\.csv(\.gz)?$/i.test(filePath)) yield* readCsvRecords(filePath);
    else throw new Error('expected a .csv, .csv.gz or .osm.pbf file');
  } catch (error) {
    throw new Error(`${filePath}: ${error.message}`, { cause: error });
  }
}

function isInServiceArea(city, point) {
  // Latitude alone rules out most cities, at a fraction of the cost of classifyPoint.
  const [, minLat, , maxLat] = city.bbox;
  const isAtCityLatitude =
    (point.lat >= minLat && point.lat <= maxLat) ||
    Math.abs(point.lat - city.centerLat) * KM_PER_LATITUDE_DEGREE <= city.suburbRadiusKm;
  return isAtCityLatitude && classifyPoint(city, point).inServiceArea;
}

function assignCities(record, cities) {
  const { row, cause } = validateRecord(record);
  if (cause) return { cause };
  const rowCities = cities.filter((city) => isInServiceArea(city, row));
  if (rowCities.length === 0) return { cause: OUTSIDE_SERVICE_AREAS };
  // A village can number its houses without streets, but a city cannot.
  if (!row.street && rowCities.some((city) => city.name === row.locality))
    return { cause: 'street is empty' };
  return { row, rowCities };
}

async function* readAcceptedRows(filePath, cities, { onRejection, onProgress }) {
  let rowCount = 0;
  let acceptedCount = 0;
  for await (const record of readRecords(filePath)) {
    const { row, rowCities, cause } = assignCities(record, cities);
    if (cause) {
      onRejection?.({ filePath, position: record.position, cause });
    } else {
      acceptedCount += 1;
      yield { row, rowCities };
    }
    rowCount += 1;
    if (rowCount % PROGRESS_ROW_COUNT === 0) onProgress?.({ filePath, rowCount });
  }
  onProgress?.({ filePath, rowCount });
  if (acceptedCount === 0) throw new Error(`${filePath}: none of its ${rowCount} rows is usable`);
}

async function writeFiles(tx, filePaths, options) {
  await lockAddressTables(tx);
  const cities = await listCities(tx);
  const writersByCityId = new Map();
  for (const filePath of filePaths) {
    for await (const { row, rowCities } of readAcceptedRows(filePath, cities, options)) {
      for (const city of rowCities) {
        if (!writersByCityId.has(city.id)) {
          const shouldReplace =
            options.shouldReplace || (await getAddressOrigin(tx, city.id)) === 'sample';
          writersByCityId.set(city.id, await openAddressWriter(tx, city, { shouldReplace }));
        }
        await writersByCityId.get(city.id).writeRow(row);
      }
    }
  }

  const addedCountsByCityId = {};
  for (const [cityId, writer] of writersByCityId) {
    addedCountsByCityId[cityId] = await writer.finishWriting();
  }
  await analyzeAddressTables(tx);
  return addedCountsByCityId;
}

/**
 * Adds the addresses in the files to every city whose service area contains them. All files are one
 * transaction: searches see the earlier data until it commits, and a failure changes nothing.
 * @param {Database} db
 * @param {string[]} filePaths
 * @param {ImportOptions} [options]
 * @returns {Promise<Record<string, number>>} The count of added houses by city id.
 */
export function importAddressFiles(db, filePaths, options = {}) {
  return runTransaction(db, (tx) => writeFiles(tx, filePaths, options));
}

/**
 * Stores sample addresses for a city that has no addresses. The next import replaces them.
 * @param {Database} db
 * @param {City} city
 * @param {AddressRow[]} rows
 * @returns {Promise<void>}
 */
export function storeSampleAddresses(db, city, rows) {
  return runTransaction(db, async (tx) => {
    await lockAddressTables(tx);
    if (await getAddressOrigin(tx, city.id)) return;
    const writer = await openAddressWriter(tx, city, { isSample: true });
    for (const row of rows) await writer.writeRow(row);
    await writer.finishWriting();
  });
}
