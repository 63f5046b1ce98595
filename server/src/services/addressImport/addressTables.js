import { and, eq, inArray, notExists, sql } from 'drizzle-orm';
import { houses, streets } from '../../models/address.js';

/** @import { Database } from '../../db/connection.js' */

// Rows are passed as one JSON parameter, so a batch does not build a VALUES list of thousands.

/**
 * Makes concurrent imports run one after another. Searches do not take this lock.
 * @param {Database} tx
 * @returns {Promise<void>}
 */
export async function lockAddressTables(tx) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('address_import'))`);
}

/**
 * Returns where the addresses of a city came from, or null if it has none.
 * @param {Database} tx
 * @param {string} cityId
 * @returns {Promise<'sample' | 'import' | null>}
 */
export async function getAddressOrigin(tx, cityId) {
  const [street] = await tx
    .select({ isSample: streets.isSample })
    .from(streets)
    .where(eq(streets.cityId, cityId))
    .limit(1);
  if (!street) return null;
  return street.isSample ? 'sample' : 'import';
}

/**
 * Lists a city's streets by name. Indexed in this order, similar names share table pages.
 * @param {Database} tx
 * @param {string} cityId
 * @returns {Promise<{ id: number, locality: string, name: string, lat: number, lon: number }[]>}
 */
export function listStreets(tx, cityId) {
  const { id, locality, name, lat, lon } = streets;
  return tx
    .select({ id, locality, name, lat, lon })
    .from(streets)
    .where(eq(streets.cityId, cityId))
    .orderBy(name);
}

/**
 * Deletes a city's houses. Its streets keep their ids, which a search in progress may hold.
 * @param {Database} tx
 * @param {string} cityId
 * @returns {Promise<void>}
 */
export async function deleteHouses(tx, cityId) {
  const streetIds = tx.select({ id: streets.id }).from(streets).where(eq(streets.cityId, cityId));
  await tx.delete(houses).where(inArray(houses.streetId, streetIds));
}

/**
 * @param {Database} tx
 * @param {string} cityId
 * @returns {Promise<void>}
 */
export async function deleteEmptyStreets(tx, cityId) {
  const streetHouses = tx.select().from(houses).where(eq(houses.streetId, streets.id));
  await tx.delete(streets).where(and(eq(streets.cityId, cityId), notExists(streetHouses)));
}

/**
 * Inserts the streets that are missing, and returns the ids of all of them, in the same order.
 * @param {Database} tx
 * @param {{ cityId: string, locality: string, name: string, lat: number, lon: number }[]} rows
 * @returns {Promise<number[]>}
 */
export async function insertStreets(tx, rows) {
  const source = sql`rows from (
    json_to_recordset(${JSON.stringify(rows)})
      as ("cityId" text, locality text, name text, lat float8, lon float8)
  ) with ordinality as source`;
  const storedId = sql`(
    select id from ${streets}
    where (city_id, locality, name) = (source."cityId", source.locality, source.name)
  )`;
  // ON CONFLICT would use up an id for each street that already exists.
  await tx.execute(sql`
    insert into ${streets} (city_id, locality, name, lat, lon)
    select "cityId", locality, name, lat, lon from ${source} where ${storedId} is null`);
  const result = await tx.execute(sql`select ${storedId} from ${source} order by ordinality`);
  return result.rows.map(({ id }) => id);
}

/**
 * Inserts the houses that are missing, and returns their count.
 * @param {Database} tx
 * @param {(typeof houses.$inferInsert)[]} rows
 * @returns {Promise<number>}
 */
export async function insertHouses(tx, rows) {
  const result = await tx.execute(sql`
    insert into ${houses} (street_id, number, label, grid_cell, lat, lon)
    select * from json_to_recordset(${JSON.stringify(rows)})
      as ("streetId" integer, number text, label text, "gridCell" bigint, lat float8, lon float8)
    on conflict do nothing`);
  return result.rowCount;
}

/**
 * Stores the search attributes of streets, and recomputes those that depend on their houses.
 * @param {Database} tx
 * @param {{ id: number, searchTerms: string[], isSuburban: boolean, isSample: boolean }[]} rows
 * @returns {Promise<void>}
 */
export async function indexStreets(tx, rows) {
  const streetIds = rows.map(({ id }) => id);
  await tx.execute(sql`
    update ${streets} set
      search_terms = source."searchTerms",
      is_suburban = source."isSuburban",
      is_sample = source."isSample",
      (house_count, lat, lon) = (
        select count(*) over (), lat, lon from ${houses} where street_id = source.id
        order by point(lon, lat) <-> point(avg(lon) over (), avg(lat) over ()) limit 1
      )
    from json_to_recordset(${JSON.stringify(rows)})
      as source (id integer, "searchTerms" text[], "isSuburban" boolean, "isSample" boolean)
    where ${streets.id} = source.id and ${inArray(streets.id, streetIds)}`);
}

/**
 * Refreshes the planner's statistics, so that searches use the indexes at once.
 * @param {Database} db
 * @returns {Promise<void>}
 */
export async function analyzeAddressTables(db) {
  await db.execute(sql`analyze ${streets}, ${houses}`);
}
