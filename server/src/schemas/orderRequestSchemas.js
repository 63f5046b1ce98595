import { z } from 'zod';
import { LIMITS } from '../domain/limits.js';
import { orderMode } from '../models/order.js';
import {
  cityIdSchema,
  createQueryNumberSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  phoneSchema,
  timestampInputSchema,
} from './commonSchemas.js';
import { vehicleClassSchema } from './pricingSchemas.js';

const MAX_ADDRESS_TEXT_LENGTH = 300;
const MAX_CARGO_LINE_COUNT = 50;
const MAX_PAGE_SIZE = 100;

const commentSchema = createTextSchema({ maxLength: LIMITS.maxCommentLength });
const addressDetailSchema = createTextSchema({ maxLength: LIMITS.maxAddressDetailLength });

export const orderModeSchema = z.enum(orderMode.enumValues);
export const cancelReasonSchema = createTextSchema({ maxLength: LIMITS.maxCancelReasonLength });
export const orderIdSchema = z.uuid().toLowerCase();
export const orderParamsSchema = z.object({ id: orderIdSchema });

const addressDetailsSchema = z
  .object({
    entrance: addressDetailSchema,
    floor: addressDetailSchema,
    apartment: addressDetailSchema,
    lift: z.enum(['none', 'passenger', 'freight']),
    contactName: createTextSchema({ maxLength: LIMITS.maxNameLength }),
    contactPhoneE164: phoneSchema,
  })
  .partial()
  .meta({ id: 'AddressDetails' });

export const stopSchema = z.object({
  text: createTextSchema({ minLength: 1, maxLength: MAX_ADDRESS_TEXT_LENGTH }),
  lat: latitudeSchema,
  lon: longitudeSchema,
  details: addressDetailsSchema.optional(),
});

export const cargoItemSchema = z
  .object({
    itemId: nameSchema,
    name: nameSchema,
    count: z.int().min(1).max(LIMITS.maxCargoItemCount),
  })
  .meta({ id: 'CargoItem' });

export const orderRequestSchema = z
  .object({
    cityId: cityIdSchema,
    pickup: stopSchema,
    dropoffs: z.array(stopSchema).min(1).max(LIMITS.maxDropoffCount),
    vehicleClass: vehicleClassSchema,
    moverCount: z.int().min(0).max(LIMITS.maxMoverCount),
    mode: orderModeSchema,
    scheduledAt: timestampInputSchema.nullish(),
    comment: commentSchema.optional(),
    cargoItems: z.array(cargoItemSchema).max(MAX_CARGO_LINE_COUNT).optional(),
    expectedEstimateRub: z.int().min(0).optional(),
  })
  .refine(({ mode, scheduledAt }) => (mode === 'scheduled') === Boolean(scheduledAt), {
    path: ['scheduledAt'],
    error: 'Required when mode is "scheduled", and not allowed when mode is "now"',
  })
  .meta({ id: 'OrderRequest' });

export const orderHeadersSchema = z.object({
  'idempotency-key': createTextSchema({ minLength: 1, maxLength: 128 }).optional(),
});

export const cancellationSchema = z.object({
  reason: cancelReasonSchema.optional(),
  expectedFeeRub: z.int().min(0).optional(),
});

export const ratingSchema = z.object({
  starCount: z.int().min(1).max(5),
  comment: commentSchema.optional(),
});

export const pageQuerySchema = z.object({
  limit: createQueryNumberSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(20),
  cursor: z
    .string()
    .regex(/^\d{1,13}-\d{1,9}$/, 'Expected the nextCursor of the previous page')
    .transform((cursor) => {
      const [timeMs, orderNumber] = cursor.split('-').map(Number);
      return { time: new Date(timeMs), orderNumber };
    })
    .optional(),
});

export const orderListQuerySchema = pageQuerySchema.extend({
  isActive: z
    .enum(['true', 'false'])
    .transform((text) => text === 'true')
    .optional()
    .meta({ description: '`true` lists only the active orders' }),
});
