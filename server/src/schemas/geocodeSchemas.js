import { z } from 'zod';
import { LIMITS } from '../domain/limits.js';
import {
  cityIdSchema,
  createQueryNumberSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from './commonSchemas.js';

export const geocodeQuerySchema = z.object({
  q: createTextSchema({ maxLength: LIMITS.maxQueryLength }),
  cityId: cityIdSchema,
});

export const reverseGeocodeQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lon: createQueryNumberSchema(longitudeSchema),
  cityId: cityIdSchema,
});

export const geocodedAddressSchema = z
  .object({
    text: z.string().meta({ description: 'The title, after the locality unless that is the city' }),
    title: z.string().meta({ description: 'The street and house' }),
    locality: z.string(),
    kind: z.enum(['house', 'street', 'point']),
    lat: latitudeSchema,
    lon: longitudeSchema,
    inCity: z.boolean(),
    kmOutsideCity: z.int(),
    inServiceArea: z.boolean(),
  })
  .meta({ id: 'GeocodedAddress' });

export const geocodedAddressListSchema = z.object({ addresses: z.array(geocodedAddressSchema) });
