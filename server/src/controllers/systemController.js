import { sql } from 'drizzle-orm';
import { LIMITS } from '../domain/limits.js';

/** @import { RequestHandler } from 'express' */

/** @type {RequestHandler} */
export async function getHealth({ context }, res) {
  await context.db.execute(sql`select 1`);
  res.json({ status: 'ok' });
}

/** @type {RequestHandler} */
export function getConfig({ context }, res) {
  const { workerAppIosUrl, workerAppAndroidUrl } = context.config;
  res.json({ ...LIMITS, workerAppIosUrl, workerAppAndroidUrl });
}
