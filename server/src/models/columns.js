import { timestamp } from 'drizzle-orm/pg-core';

/**
 * Defines a timestamp column with the millisecond precision of a JavaScript Date.
 * @returns {ReturnType<typeof timestamp>}
 */
export function timestamptz() {
  return timestamp({ withTimezone: true, precision: 3 });
}
