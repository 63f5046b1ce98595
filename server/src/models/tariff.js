import { doublePrecision, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { VEHICLE_CLASSES } from '../domain/pricing.js';
import { cities } from './city.js';
import { timestamptz } from './columns.js';

export const vehicleClass = pgEnum('vehicle_class', VEHICLE_CLASSES);

export const tariffs = pgTable(
  'tariffs',
  {
    id: uuid().primaryKey().defaultRandom(),
    cityId: text()
      .notNull()
      .references(() => cities.id),
    vehicleClass: vehicleClass().notNull(),
    capacityKg: integer().notNull(),
    bodyLengthCm: integer().notNull(),
    bodyWidthCm: integer().notNull(),
    bodyHeightCm: integer().notNull(),
    hourlyRateRub: integer().notNull(),
    minHours: doublePrecision().notNull(),
    moverHourlyRub: integer().notNull(),
    suburbPerKmRub: integer().notNull(),
    validFrom: timestamptz().notNull(),
  },
  (table) => [
    unique('tariffs_version_unique').on(table.cityId, table.vehicleClass, table.validFrom),
  ],
);
