import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { cities } from './city.js';

export const streets = pgTable(
  'streets',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    cityId: text()
      .notNull()
      .references(() => cities.id),
    locality: text().notNull(),
    name: text().notNull(),
    // The remaining columns are written at the end of an import. The point is the middle house's.
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    houseCount: integer().notNull().default(0),
    isSuburban: boolean().notNull().default(false),
    isSample: boolean().notNull().default(false),
    searchTerms: text().array().notNull().default([]),
  },
  (table) => [
    unique('streets_name_unique').on(table.cityId, table.locality, table.name),
    // With fastupdate, every search would scan the unsorted entries of the last import.
    index('streets_search_terms_index').using('gin', table.searchTerms).with({ fastupdate: 'off' }),
  ],
);

export const houses = pgTable(
  'houses',
  {
    streetId: integer()
      .notNull()
      .references(() => streets.id),
    // The label «33А к1» has the number «33».
    number: text().notNull(),
    label: text().notNull(),
    gridCell: bigint({ mode: 'number' }).notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
  },
  (table) => [
    // A city can have several streets of one name, so equal text is one house only within a cell.
    primaryKey({
      name: 'houses_pkey',
      columns: [table.streetId, table.number, table.label, table.gridCell],
    }),
    index('houses_grid_cell_index').on(table.gridCell),
  ],
);
