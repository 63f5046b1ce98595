import pg from 'pg';
import { pino } from 'pino';
import { unwrapQueryError } from './db/errors.js';

// PostgreSQL quotes the rejected value in an error's message and detail, so both are left out.
function serializeError(thrownError) {
  const error = unwrapQueryError(thrownError);
  if (error instanceof pg.DatabaseError) {
    const { code, routine, table, column, constraint } = error;
    const { query } = thrownError;
    return { type: 'DatabaseError', code, routine, table, column, constraint, query };
  }
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/**
 * Creates the JSON logger. Log an error as `{ err }`, so that query parameters are removed.
 * @param {{ level?: string, destination?: import('pino').DestinationStream }} [options]
 * @returns {import('pino').Logger}
 */
export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
