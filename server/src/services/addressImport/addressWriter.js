import { calculateGridCell } from '../../domain/address/gridCell.js';
import { parseHouseNumber } from '../../domain/address/houseNumber.js';
import { createStreetTerms } from '../../domain/address/searchTerms.js';
import { classifyPoint } from '../../domain/serviceArea.js';
import * as tables from './addressTables.js';

/** @import { Database } from '../../db/connection.js' */
/** @import { City } from '../../domain/serviceArea.js' */
/** @import { AddressRow } from './recordValidator.js' */

const BATCH_SIZE = 2000;

/**
 * @typedef {object} AddressWriter
 * @property {(row: AddressRow) => Promise<void>} writeRow
 * @property {() => Promise<number>} finishWriting Returns the count of inserted houses.
 */

/**
 * Returns a writer that stores one city's addresses in batches. It keeps the city's streets in
 * memory, and at most one batch of houses.
 * @param {Database} tx
 * @param {City} city
 * @param {{ isSample?: boolean, shouldReplace?: boolean }} options
 * @returns {Promise<AddressWriter>}
 */
export async function openAddressWriter(tx, city, { isSample = false, shouldReplace = false }) {
  const streetsByKey = new Map();
  const pendingStreets = [];
  const pendingHouses = [];
  let insertedCount = 0;

  function registerStreet(row) {
    const { inCity } = classifyPoint(city, row);
    const locality = row.locality || (inCity ? city.name : '');
    const name = row.street || locality.split(', ').at(-1);
    const key = `${locality}\n${name}`;
    if (!streetsByKey.has(key)) {
      const street = {
        cityId: city.id,
        locality,
        name,
        lat: row.lat,
        lon: row.lon,
        isSuburban: true,
      };
      streetsByKey.set(key, street);
      pendingStreets.push(street);
    }
    const street = streetsByKey.get(key);
    // The bounding box also covers neighbouring villages, which rank as suburbs.
    if (locality === city.name || (inCity && locality.includes(city.name))) {
      street.isSuburban = false;
    }
    return street;
  }

  async function flushBatch() {
    const streetIds = await tables.insertStreets(tx, pendingStreets);
    pendingStreets.splice(0).forEach((street, index) => (street.id = streetIds[index]));
    const houseRows = pendingHouses.splice(0).map(({ street, row }) => ({
      streetId: street.id,
      number: parseHouseNumber(row.house).number,
      label: row.house,
      gridCell: calculateGridCell(row),
      lat: row.lat,
      lon: row.lon,
    }));
    insertedCount += await tables.insertHouses(tx, houseRows);
  }

  async function writeRow(row) {
    pendingHouses.push({ street: registerStreet(row), row });
    if (pendingHouses.length === BATCH_SIZE) await flushBatch();
  }

  async function finishWriting() {
    await flushBatch();
    const streets = [...streetsByKey.values()];
    while (streets.length > 0) {
      const streetRows = streets.splice(0, BATCH_SIZE).map((street) => ({
        id: street.id,
        searchTerms: createStreetTerms(street, city),
        isSuburban: street.isSuburban,
        isSample,
      }));
      await tables.indexStreets(tx, streetRows);
    }
    if (shouldReplace) await tables.deleteEmptyStreets(tx, city.id);
    return insertedCount;
  }

  if (shouldReplace) await tables.deleteHouses(tx, city.id);
  return { writeRow, finishWriting };
}
