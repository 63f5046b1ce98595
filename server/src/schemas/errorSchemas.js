import { z } from 'zod';
import { HTTP_STATUS_BY_ERROR_CODE } from '../errors.js';
import { costSchema } from './pricingSchemas.js';

const errorDetailsSchema = z
  .object({
    fields: z.array(z.object({ path: z.string(), message: z.string() })),
    retryAfterSeconds: z.int(),
    pointIndex: z.int(),
    orderId: z.uuid(),
    cost: costSchema,
    cancellationFeeRub: z.int(),
    workerIds: z.array(z.string()),
  })
  .partial();

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE)),
    message: z.string(),
    details: errorDetailsSchema.optional(),
  })
  .meta({ id: 'ErrorResponse' });
