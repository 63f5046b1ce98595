import { z } from 'zod';
import { LIMITS } from '../domain/limits.js';
import { BILLING_STEP_HOURS, VEHICLE_CLASSES } from '../domain/pricing.js';
import {
  cityIdSchema,
  createQueryNumberSchema,
  latitudeSchema,
  longitudeSchema,
  timestampInputSchema,
  timestampSchema,
} from './commonSchemas.js';

const MAX_RATE_RUB = 1_000_000;
const MAX_TARIFF_BATCH_SIZE = 300;

const rateRubSchema = z.int().min(0).max(MAX_RATE_RUB);
const dimensionCmSchema = z.int().min(1).max(2000);

export const vehicleClassSchema = z.enum(VEHICLE_CLASSES).meta({ id: 'VehicleClass' });
export const hoursSchema = z
  .number()
  .min(BILLING_STEP_HOURS)
  .max(72)
  .multipleOf(BILLING_STEP_HOURS);

const tariffRequestSchema = z.object({
  cityId: cityIdSchema,
  vehicleClass: vehicleClassSchema,
  capacityKg: z.int().min(1).max(50_000),
  bodyLengthCm: dimensionCmSchema,
  bodyWidthCm: dimensionCmSchema,
  bodyHeightCm: dimensionCmSchema,
  hourlyRateRub: rateRubSchema.min(1),
  minHours: hoursSchema,
  moverHourlyRub: rateRubSchema,
  suburbPerKmRub: rateRubSchema,
  validFrom: timestampInputSchema,
});

export const tariffBatchSchema = z.object({
  tariffs: z.array(tariffRequestSchema).min(1).max(MAX_TARIFF_BATCH_SIZE),
});

export const tariffSchema = tariffRequestSchema
  .extend({
    id: z.uuid(),
    bodyDims: z.string().meta({ description: 'Length × width × height, in centimetres' }),
    validFrom: timestampSchema,
  })
  .meta({ id: 'Tariff' });

export const tariffListSchema = z.object({ tariffs: z.array(tariffSchema) });
export const tariffQuerySchema = z.object({ cityId: cityIdSchema });

const coordinatePairSchema = z
  .tuple([createQueryNumberSchema(latitudeSchema), createQueryNumberSchema(longitudeSchema)])
  .transform(([lat, lon]) => ({ lat, lon }));

export const routeQuerySchema = z.object({
  cityId: cityIdSchema,
  points: z
    .string()
    .transform((text) => text.split(';').map((pair) => pair.split(',')))
    .pipe(
      z
        .array(coordinatePairSchema)
        .min(2)
        .max(1 + LIMITS.maxDropoffCount),
    )
    .meta({ description: 'The pickup, then each drop-off: `lat,lon;lat,lon`' }),
});

export const routeSchema = z
  .object({
    durationSeconds: z.int(),
    distanceMeters: z.int(),
    polyline: z.string().meta({ description: 'Encoded polyline, precision 5' }),
    isApproximate: z.boolean(),
  })
  .meta({ id: 'Route' });

export const costSchema = z
  .object({
    billableHours: z.number(),
    vehicleRub: z.int(),
    moversRub: z.int(),
    suburbKm: z.int(),
    suburbRub: z.int(),
    discountRub: z.int(),
    totalRub: z.int(),
  })
  .meta({ id: 'Cost' });

const estimateSchema = z
  .object({
    vehicleClass: vehicleClassSchema,
    moverCount: z.int(),
    cost: costSchema,
    extraHalfHourRub: z.int(),
  })
  .meta({ id: 'Estimate' });

export const estimateListSchema = z
  .object({ estimates: z.array(estimateSchema), route: routeSchema, discountPercent: z.int() })
  .meta({ id: 'EstimateList' });
