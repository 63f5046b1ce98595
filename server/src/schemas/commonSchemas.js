import { z } from 'zod';
import { LIMITS } from '../domain/limits.js';

const MIN_TIME = new Date('1970-01-01T00:00:00Z');
const MAX_TIME = new Date('2200-01-01T00:00:00Z');

/**
 * Returns the schema of trimmed text that PostgreSQL can store: no NUL and no lone surrogate.
 * @param {{ minLength?: number, maxLength: number }} limits
 * @returns {z.ZodString}
 */
export function createTextSchema({ minLength = 0, maxLength }) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'Text must not contain NUL or a lone surrogate',
    );
}

/**
 * Returns the schema of a number in a query string. Unlike `z.coerce`, it refuses an empty value.
 * @param {z.ZodNumber} numberSchema
 * @returns {z.ZodType<number>}
 */
export function createQueryNumberSchema(numberSchema) {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    numberSchema,
  );
}

export const nameSchema = createTextSchema({ minLength: 1, maxLength: LIMITS.maxNameLength });
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const cityIdSchema = z.string().regex(/^[a-z-]{1,40}$/, 'Expected a city id, such as kazan');
export const phoneSchema = z.string().regex(/^\+[1-9]\d{6,14}$/, 'Expected an E.164 phone number');

/** A timestamp in a response. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

/** A timestamp in a request, parsed to a Date. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(z.date().min(MIN_TIME).max(MAX_TIME));
