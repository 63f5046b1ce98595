import { calculateGridCell } from '../../domain/address/gridCell.js';
import { parseHouseNumber } from '../../domain/address/houseNumber.js';
import { createStreetTerms } from '../../domain/address/searchTerms.js';
import { classifyPoint } from '../../domain/serviceArea.js';
import * as tables from './addressTables.js';

/** @import { Database } from '../../db/connection.js' */
/** @import { City } from '../../domain/serviceArea.js' */
/** @import { AddressRow } from './recordValidator.js' */

const HOUSE_BATCH_SIZE = 1000;
const STREET_BATCH_SIZE = 200;

/**
 * @typedef {object} AddressWriter
 * @property {(row: AddressRow) => Promise<void>} writeRow
 * @property {() => Promise<number>} finishWriting Returns the count of inserted houses.
 */

function identifyStreet(city, row) {
  const locality = row.locality || (classifyPoint(city, row).inCity ? city.name : '');
  const name = row.street || locality.split(', ').at(-1);
  return { cityId: city.id, locality, name, lat: row.lat, lon: row.lon };
}

/** The bounding box also covers neighbouring villages, and leaves out some of the city's streets. */
function isSuburbanStreet(city, street) {
  if (street.locality === city.name) return false;
  return !street.locality.includes(city.name) || !classifyPoint(city, street).inCity;
}

async function insertBatch(tx, city, rows) {
  const addresses = rows.map((row) => ({ row, street: identifyStreet(city, row) }));
  const groups = [
    ...Map.groupBy(addresses, ({ street }) => `${street.locality}\n${street.name}`).values(),
  ];
  const streetIds = await tables.insertStreets(
    tx,
    groups.map(([{ street }]) => street),
  );
  const houses = groups.flatMap((group, groupIndex) =>
    group.map(({ row }) => ({
      streetId: streetIds[groupIndex],
      number: parseHouseNumber(row.house).number,
      label: row.house,
      gridCell: calculateGridCell(row),
      lat: row.lat,
      lon: row.lon,
    })),
  );
  return tables.insertHouses(tx, houses);
}

async function indexCityStreets(tx, city, isSample) {
  const streets = await tables.listStreets(tx, city.id);
  while (streets.length > 0) {
    const rows = streets.splice(0, STREET_BATCH_SIZE).map((street) => {
      const isSuburban = isSuburbanStreet(city, street);
      const searchTerms = createStreetTerms({ ...street, isSuburban }, city);
      return { id: street.id, searchTerms, isSuburban, isSample };
    });
    await tables.indexStreets(tx, rows);
  }
}

/**
 * Returns a writer that stores one city's addresses, holding at most one batch in memory.
 * @param {Database} tx
 * @param {City} city
 * @param {{ isSample?: boolean, shouldReplace?: boolean }} options
 * @returns {Promise<AddressWriter>}
 */
export async function openAddressWriter(tx, city, { isSample = false, shouldReplace = false }) {
  const pendingRows = [];
  let insertedCount = 0;

  async function flushRows() {
    insertedCount += await insertBatch(tx, city, pendingRows.splice(0));
  }

  async function writeRow(row) {
    pendingRows.push(row);
    if (pendingRows.length === HOUSE_BATCH_SIZE) await flushRows();
  }

  async function finishWriting() {
    await flushRows();
    if (shouldReplace) await tables.deleteEmptyStreets(tx, city.id);
    await indexCityStreets(tx, city, isSample);
    return insertedCount;
  }

  if (shouldReplace) await tables.deleteHouses(tx, city.id);
  return { writeRow, finishWriting };
}
