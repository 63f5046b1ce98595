import { hash, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../errors.js';
import { resumeSession } from '../services/sessionService.js';

/** @import { RequestHandler } from 'express' */

function readBearerToken(req) {
  const match = /^Bearer +(.+)$/i.exec(req.headers.authorization ?? '');
  if (!match) {
    throw new ApiError('unauthorized', 'The Authorization header must be "Bearer <token>"');
  }
  return match[1];
}

/**
 * Sets `req.session` from the bearer token.
 * @type {RequestHandler}
 */
export async function requireSession(req, res, next) {
  req.session = await resumeSession(req.context, readBearerToken(req));
  if (!req.session) {
    throw new ApiError('unauthorized', 'The session token is unknown, revoked or expired');
  }
  next();
}

/**
 * Refuses a session whose phone number has no customer yet.
 * @type {RequestHandler}
 */
export function requireProfile(req, res, next) {
  if (!req.session.customerId) {
    throw new ApiError('profile_required', 'The session has no customer; call POST /customers');
  }
  next();
}

/**
 * Compares the bearer token with DISPATCH_API_KEY in constant time.
 * @type {RequestHandler}
 */
export function requireDispatchKey(req, res, next) {
  const actualDigest = hash('sha256', readBearerToken(req), 'buffer');
  const expectedDigest = hash('sha256', req.context.config.dispatchApiKey, 'buffer');
  if (!timingSafeEqual(actualDigest, expectedDigest)) {
    throw new ApiError('unauthorized', 'The bearer token is not the dispatch API key');
  }
  next();
}
