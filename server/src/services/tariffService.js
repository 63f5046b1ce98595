import { and, desc, eq, lte } from 'drizzle-orm';
import { runTransaction } from '../db/connection.js';
import { tariffs } from '../models/tariff.js';
import { getCity } from './cityService.js';

/** @typedef {typeof tariffs.$inferSelect & { bodyDims: string }} Tariff */

function addBodyDims(row) {
  return { ...row, bodyDims: `${row.bodyLengthCm} × ${row.bodyWidthCm} × ${row.bodyHeightCm}` };
}

/**
 * Returns the tariff in force for each vehicle class of a city, from small to large.
 * @param {import('../app.js').Context} context
 * @param {import('../domain/serviceArea.js').City} city
 * @returns {Promise<Tariff[]>}
 */
export async function listCurrentTariffs({ db, clock }, city) {
  const rows = await db
    .selectDistinctOn([tariffs.vehicleClass])
    .from(tariffs)
    .where(and(eq(tariffs.cityId, city.id), lte(tariffs.validFrom, clock.getCurrentTime())))
    .orderBy(tariffs.vehicleClass, desc(tariffs.validFrom));
  return rows.map(addBodyDims);
}

/**
 * Stores all versions or none. A version with the same city, class and `validFrom` is replaced.
 * @param {import('../db/connection.js').Database} db
 * @param {(typeof tariffs.$inferInsert)[]} versions
 * @returns {Promise<Tariff[]>}
 */
export function addTariffVersions(db, versions) {
  return runTransaction(db, async (tx) => {
    const storedTariffs = [];
    for (const version of versions) {
      const city = await getCity(tx, version.cityId);
      const [row] = await tx
        .insert(tariffs)
        .values({ ...version, cityId: city.id })
        .onConflictDoUpdate({
          target: [tariffs.cityId, tariffs.vehicleClass, tariffs.validFrom],
          set: version,
        })
        .returning();
      storedTariffs.push(addBodyDims(row));
    }
    return storedTariffs;
  });
}
