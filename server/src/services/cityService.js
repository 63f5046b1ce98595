import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { ApiError } from '../errors.js';
import { cities } from '../models/city.js';

/** @import { Database } from '../db/connection.js' */
/** @import { City } from '../domain/serviceArea.js' */

const selectCities = definePreparedQuery('select_cities', (db) =>
  db.select().from(cities).orderBy(cities.sortIndex),
);

const selectCity = definePreparedQuery('select_city', (db) =>
  db
    .select()
    .from(cities)
    .where(eq(cities.id, sql.placeholder('cityId'))),
);

/**
 * Returns all cities, in display order.
 * @param {Database} db
 * @returns {Promise<City[]>}
 */
export function listCities(db) {
  return selectCities(db);
}

/**
 * Returns a city, or throws `not_found`.
 * @param {Database} db
 * @param {string} cityId
 * @returns {Promise<City>}
 */
export async function getCity(db, cityId) {
  const [city] = await selectCity(db, { cityId });
  if (!city) {
    throw new ApiError('not_found', `No city has id "${cityId}"`);
  }
  return city;
}

/**
 * @param {Database} db
 * @param {string} cityId
 * @param {{ supportPhone?: string | null, suburbRadiusKm?: number, bbox?: number[] }} changes
 * @returns {Promise<City>}
 */
export async function updateCity(db, cityId, changes) {
  await db.update(cities).set(changes).where(eq(cities.id, cityId));
  return getCity(db, cityId);
}
