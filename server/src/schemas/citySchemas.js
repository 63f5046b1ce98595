import { z } from 'zod';
import { cityIdSchema, latitudeSchema, longitudeSchema, phoneSchema } from './commonSchemas.js';

const MAX_SUBURB_RADIUS_KM = 300;

const bboxSchema = z
  .array(longitudeSchema)
  .length(4)
  .refine(
    ([minLon, minLat, maxLon, maxLat]) =>
      minLon < maxLon && minLat < maxLat && minLat >= -90 && maxLat <= 90,
    'Expected [minLon, minLat, maxLon, maxLat], with each minimum below its maximum',
  )
  .meta({ description: '[minLon, minLat, maxLon, maxLat]' });

export const citySchema = z
  .object({
    id: cityIdSchema,
    name: z.string(),
    nameEn: z.string(),
    centerLat: latitudeSchema,
    centerLon: longitudeSchema,
    bbox: bboxSchema,
    suburbRadiusKm: z.number().min(0).max(MAX_SUBURB_RADIUS_KM),
    supportPhone: phoneSchema,
    timezone: z.string(),
  })
  .meta({ id: 'City' });

export const cityListSchema = z.object({ cities: z.array(citySchema) });
export const cityParamsSchema = z.object({ id: cityIdSchema });

export const cityUpdateSchema = citySchema
  .pick({ bbox: true, suburbRadiusKm: true })
  .extend({ supportPhone: phoneSchema.nullable() })
  .partial()
  .refine(
    (changes) => Object.keys(changes).length > 0,
    'Expected at least one of supportPhone, suburbRadiusKm and bbox',
  );
