import { z } from 'zod';
import { LIMITS } from '../domain/limits.js';
import { cityIdSchema, phoneSchema, timestampInputSchema } from './commonSchemas.js';
import { cancelReasonSchema, pageQuerySchema } from './orderRequestSchemas.js';
import {
  orderAddressSchema,
  orderPageSchema,
  orderSchema,
  orderStatusSchema,
} from './orderSchemas.js';
import { hoursSchema } from './pricingSchemas.js';
import { workerIdSchema } from './workerSchemas.js';

export const dispatchOrderSchema = orderSchema
  .extend({
    pickup: orderAddressSchema.nullable(),
    customer: z.object({ name: z.string().nullable(), phoneE164: phoneSchema.nullable() }),
  })
  .meta({
    id: 'DispatchOrder',
    description: "The pickup and the customer's name and phone are null after account deletion",
  });

export const dispatchOrderPageSchema = orderPageSchema.extend({
  orders: z.array(dispatchOrderSchema),
});

export const dispatchOrderQuerySchema = pageQuerySchema.extend({
  status: orderStatusSchema.optional(),
  cityId: cityIdSchema.optional(),
  updatedSince: timestampInputSchema.optional(),
});

export const crewAssignmentSchema = z.object({
  workerIds: z
    .array(workerIdSchema)
    .min(1)
    .max(1 + LIMITS.maxMoverCount)
    .refine((ids) => new Set(ids).size === ids.length, 'Expected distinct worker ids'),
});

export const statusReportSchema = z
  .object({
    status: orderStatusSchema,
    billedHours: hoursSchema.optional(),
    cancelReason: cancelReasonSchema.optional(),
  })
  .refine(({ status, billedHours }) => status !== 'completed' || billedHours !== undefined, {
    path: ['billedHours'],
    error: 'Required when status is "completed"',
  });
