import { z } from 'zod';
import { MAX_ETA_SECONDS } from '../domain/limits.js';
import { workerRole } from '../models/worker.js';
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  phoneSchema,
  timestampInputSchema,
  timestampSchema,
} from './commonSchemas.js';
import { orderIdSchema } from './orderRequestSchemas.js';

const MAX_LOCATION_BATCH_SIZE = 500;

export const workerIdSchema = createTextSchema({ minLength: 1, maxLength: 64 });
export const workerParamsSchema = z.object({ id: workerIdSchema });

export const workerRequestSchema = z.object({
  role: z.enum(workerRole.enumValues),
  displayName: nameSchema,
  vetted: z.boolean(),
  vehiclePlate: createTextSchema({ minLength: 1, maxLength: 16 }).nullish(),
  vehicleModel: nameSchema.nullish(),
  phoneE164: phoneSchema.nullish(),
});

export const workerSchema = workerRequestSchema
  .required()
  .extend({ id: workerIdSchema })
  .meta({ id: 'Worker' });

const positionSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  heading: z.number().min(0).max(360).meta({ description: 'Degrees clockwise from north' }),
  recordedAt: timestampSchema,
  etaSeconds: z.int().min(0).max(MAX_ETA_SECONDS).nullable(),
});

export const crewMemberSchema = workerSchema
  .extend({ location: positionSchema.nullable() })
  .meta({ id: 'CrewMember' });

const workerLocationSchema = positionSchema
  .partial({ etaSeconds: true })
  .extend({ workerId: workerIdSchema, orderId: orderIdSchema, recordedAt: timestampInputSchema })
  .meta({ id: 'WorkerLocation' });

export const locationBatchSchema = z.object({
  locations: z.array(workerLocationSchema).max(MAX_LOCATION_BATCH_SIZE),
});
export const locationBatchResultSchema = z.object({ storedCount: z.int() });
