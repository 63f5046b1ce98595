import { DrizzleQueryError } from 'drizzle-orm';

export const UNDEFINED_TABLE_SQLSTATE = '42P01';

// SQLSTATE: connection exception, out of resources, not accepting connections, timeout, shutdown.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08...|53...|55000|57014|57P..)$/;
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// node-postgres raises these without a code.
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|^Query read timeout|^timeout exceeded when trying to connect|is not queryable$/;

/**
 * Returns the driver's error from inside Drizzle's, whose message lists the query parameters.
 * @param {Error} error
 * @returns {Error}
 */
export function unwrapQueryError(error) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/**
 * Tells whether an error means that PostgreSQL is unreachable, so that a retry can succeed.
 * @param {Error} error
 * @returns {boolean}
 */
export function isDatabaseUnavailableError(error) {
  const { code, message } = unwrapQueryError(error);
  return (
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    NETWORK_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGE_PATTERN.test(message)
  );
}
