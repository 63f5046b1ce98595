import { z } from 'zod';
import { ORDER_STATUSES } from '../domain/orderStatus.js';
import { cityIdSchema, timestampSchema } from './commonSchemas.js';
import {
  cargoItemSchema,
  orderModeSchema,
  ratingSchema,
  stopSchema,
} from './orderRequestSchemas.js';
import { costSchema, tariffSchema, vehicleClassSchema } from './pricingSchemas.js';
import { crewMemberSchema } from './workerSchemas.js';

export const orderStatusSchema = z.enum(ORDER_STATUSES).meta({ id: 'OrderStatus' });

export const orderAddressSchema = stopSchema
  .extend({ inCity: z.boolean(), kmOutsideCity: z.int() })
  .meta({ id: 'OrderAddress' });

const statusTimesSchema = z
  .object(Object.fromEntries(ORDER_STATUSES.map((status) => [status, timestampSchema])))
  .partial();

export const orderSchema = z
  .object({
    id: z.uuid(),
    orderNumber: z.int(),
    version: z.int().meta({ description: 'Increases with every change to the order' }),
    customerId: z.uuid(),
    cityId: cityIdSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,

    pickup: orderAddressSchema,
    dropoffs: z.array(orderAddressSchema),
    routePolyline: z.string(),
    routeDurationSeconds: z.int(),
    routeDistanceMeters: z.int(),
    vehicleClass: vehicleClassSchema,
    moverCount: z.int(),
    comment: z.string(),
    cargoItems: z.array(cargoItemSchema),

    mode: orderModeSchema,
    scheduledAt: timestampSchema.nullable(),
    promisedArrivalAt: timestampSchema,
    searchDeadlineAt: timestampSchema,
    status: orderStatusSchema,
    statusTimes: statusTimesSchema,
    crew: z.array(crewMemberSchema),
    crewIds: z.array(z.string()),

    tariff: tariffSchema,
    estimatedCost: costSchema,
    accruedCost: costSchema.nullable(),
    finalCost: costSchema.nullable(),
    estimateRub: z.int(),
    finalRub: z.int().nullable(),
    billedHours: z.number().nullable(),
    extraHalfHourRub: z.int(),
    discountRub: z.int(),
    discountPercent: z.int(),
    referralCreditId: z.uuid().nullable(),

    canCancel: z.boolean(),
    cancellationFeeRub: z
      .int()
      .meta({ description: 'What cancelling costs now or, once cancelled, what it cost' }),
    cancelledBy: z.enum(['customer', 'dispatch']).nullable(),
    cancelReason: z.string().nullable(),
    rating: ratingSchema.required().nullable(),
  })
  .meta({ id: 'Order' });

export const orderPageSchema = z
  .object({ orders: z.array(orderSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'OrderPage' });

export const trackingLinkSchema = z.object({ url: z.string() });
