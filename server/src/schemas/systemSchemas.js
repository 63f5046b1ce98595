import { z } from 'zod';
import { LIMITS } from '../domain/limits.js';

export const healthSchema = z.object({ status: z.literal('ok') });

export const configSchema = z
  .object({
    ...Object.fromEntries(Object.keys(LIMITS).map((name) => [name, z.int()])),
    workerAppIosUrl: z.string().nullable(),
    workerAppAndroidUrl: z.string().nullable(),
  })
  .meta({ id: 'Config' });
