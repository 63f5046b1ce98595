import { z } from 'zod';
import { normalizeReferralCode } from '../domain/referralCode.js';
import { deviceLocale, devicePlatform } from '../models/device.js';
import { creditState } from '../models/referralCredit.js';
import {
  cityIdSchema,
  createTextSchema,
  nameSchema,
  phoneSchema,
  timestampSchema,
} from './commonSchemas.js';

export const customerSchema = z
  .object({
    id: z.uuid(),
    phoneE164: phoneSchema,
    name: z.string(),
    cityId: cityIdSchema,
    referralCode: z.string(),
    referredBy: z.uuid().nullable(),
    consentVersion: z.string().nullable(),
    createdAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Customer' });

const profileSchema = z.object({ name: nameSchema, cityId: cityIdSchema });

export const customerCreationSchema = profileSchema.extend({
  referralCode: createTextSchema({ maxLength: 40 }).overwrite(normalizeReferralCode).nullish(),
});

export const customerUpdateSchema = profileSchema
  .partial()
  .refine(({ name, cityId }) => name || cityId, 'Expected name or cityId');

const referralCreditSchema = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    inviteeId: z.uuid(),
    percent: z.int(),
    state: z.enum(creditState.enumValues),
    usedOnOrderId: z.uuid().nullable(),
    createdAt: timestampSchema,
    order: z
      .object({ id: z.uuid(), orderNumber: z.int(), discountRub: z.int() })
      .nullable()
      .meta({ description: 'The active order that holds the credit, or the order that used it' }),
  })
  .meta({ id: 'ReferralCredit' });

export const referralsSchema = z
  .object({
    referralCode: z.string(),
    invitedCount: z.int(),
    availableCreditCount: z.int(),
    credits: z.array(referralCreditSchema),
  })
  .meta({ id: 'Referrals' });

export const deviceSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/, 'Expected 1 to 1,024 printable ASCII characters'),
  platform: z.enum(devicePlatform.enumValues),
  locale: z.enum(deviceLocale.enumValues).default('ru'),
});
