import { doublePrecision, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

export const cities = pgTable('cities', {
  id: text().primaryKey(),
  name: text().notNull(),
  nameEn: text().notNull(),
  centerLat: doublePrecision().notNull(),
  centerLon: doublePrecision().notNull(),
  bbox: jsonb().notNull(),
  suburbRadiusKm: doublePrecision().notNull(),
  // Null means the SUPPORT_PHONE of the configuration.
  supportPhone: text(),
  timezone: text().notNull(),
  sortIndex: integer().notNull(),
});
