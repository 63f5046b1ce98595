import { asc, desc, eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { houses, streets } from '../../models/address.js';

const MAX_CANDIDATE_STREET_COUNT = 40;

const houseColumns = {
  streetId: houses.streetId,
  number: houses.number,
  label: houses.label,
  lat: houses.lat,
  lon: houses.lon,
};

// Lists are JSON parameters, and the limit is a literal, so that PostgreSQL reuses one plan.

/** Takes `lookups`, the JSON of `createTermLookups`, and returns the highest-scoring streets. */
export const selectCandidateStreets = definePreparedQuery('select_candidate_streets', (db) =>
  db
    .select({
      id: streets.id,
      name: streets.name,
      locality: streets.locality,
      lat: streets.lat,
      lon: streets.lon,
      houseCount: streets.houseCount,
      isSuburban: streets.isSuburban,
    })
    .from(
      sql`json_to_recordset(${sql.placeholder('lookups')})
        as lookup (weight integer, terms text[], "requiredTerms" text[])`,
    )
    .innerJoin(
      streets,
      sql`${streets.searchTerms} && lookup.terms and ${streets.searchTerms} && lookup."requiredTerms"`,
    )
    .groupBy(streets.id)
    .orderBy(
      sql`sum(lookup.weight) desc`,
      asc(streets.isSuburban),
      desc(streets.houseCount),
      streets.id,
    )
    .limit(sql.raw(String(MAX_CANDIDATE_STREET_COUNT))),
);

/** Takes `keys`, the JSON of `{ id, number }` pairs, where `id` is the street's. */
export const selectNumberedHouses = definePreparedQuery('select_numbered_houses', (db) =>
  db
    .selectDistinct(houseColumns)
    .from(sql`json_to_recordset(${sql.placeholder('keys')}) as house_key (id integer, number text)`)
    .innerJoin(
      houses,
      sql`(${houses.streetId}, ${houses.number}) = (house_key.id, house_key.number)`,
    ),
);

/** Takes `streetId`. */
export const selectStreetHouses = definePreparedQuery('select_street_houses', (db) =>
  db
    .select(houseColumns)
    .from(houses)
    .where(eq(houses.streetId, sql.placeholder('streetId'))),
);

/** Takes `gridCells`. */
export const selectAddressesInCells = definePreparedQuery('select_addresses_in_cells', (db) =>
  db
    .select({ ...houseColumns, name: streets.name, locality: streets.locality })
    .from(houses)
    .innerJoin(streets, eq(streets.id, houses.streetId))
    .where(sql`${houses.gridCell} = any(${sql.placeholder('gridCells')})`),
);
