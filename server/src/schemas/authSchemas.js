import { z } from 'zod';
import { createTextSchema } from './commonSchemas.js';

const mobilePhoneSchema = z
  .string()
  .regex(/^\+79\d{9}$/, 'Expected a Russian mobile number: +79 and nine digits');

export const codeRequestSchema = z.object({
  phoneE164: mobilePhoneSchema,
  consentVersion: createTextSchema({ minLength: 1, maxLength: 40 }).optional(),
});
export const codeResponseSchema = z.object({ resendAfterSeconds: z.int() });

export const verifyRequestSchema = z.object({
  phoneE164: mobilePhoneSchema,
  code: z.string().regex(/^\d{6}$/, 'Expected six digits'),
});
export const verifyResponseSchema = z.object({ token: z.string(), isNewUser: z.boolean() });
