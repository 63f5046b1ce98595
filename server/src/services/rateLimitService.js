import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { MS_PER_SECOND } from '../domain/time.js';
import { ApiError } from '../errors.js';
import { rateLimits } from '../models/rateLimit.js';

/**
 * Creates limiters whose counters all instances share. They delete their own expired rows.
 * @param {import('../db/connection.js').Database} db
 * @returns {{ codesPerPhone: RateLimiterPostgres, codesPerIp: RateLimiterPostgres }}
 */
export function createRateLimiters(db) {
  const store = {
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
  };
  return {
    codesPerPhone: new RateLimiterPostgres({
      ...store,
      keyPrefix: 'codes_per_phone',
      points: 10,
      duration: 24 * 60 * 60,
    }),
    codesPerIp: new RateLimiterPostgres({
      ...store,
      keyPrefix: 'codes_per_ip',
      points: 100,
      duration: 60 * 60,
    }),
  };
}

/**
 * @param {'rate_limited' | 'too_many_attempts'} code
 * @param {string} message
 * @param {number} retryAfterMs
 * @returns {ApiError}
 */
export function createRetryError(code, message, retryAfterMs) {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / MS_PER_SECOND));
  return new ApiError(code, message, { retryAfterSeconds });
}

/**
 * Runs `action` if `key` is within its limit. Only an action that succeeds counts toward the limit.
 * @template T
 * @param {RateLimiterPostgres} limiter
 * @param {string} key
 * @param {() => Promise<T>} action
 * @returns {Promise<T>}
 */
export async function runWithinLimit(limiter, key, action) {
  try {
    await limiter.consume(key);
    return await action();
  } catch (error) {
    await limiter.reward(key);
    if (error instanceof RateLimiterRes) {
      const message = `The ${limiter.keyPrefix} limit is ${limiter.points} in ${limiter.duration} s`;
      throw createRetryError('rate_limited', message, error.msBeforeNext);
    }
    throw error;
  }
}
