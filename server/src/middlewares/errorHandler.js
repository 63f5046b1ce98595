import { isDatabaseUnavailableError } from '../db/errors.js';
import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '../errors.js';

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status === 413) {
    return new ApiError('payload_too_large', `The request body exceeds ${error.limit} bytes`);
  }
  // Express sets a 4xx status on its own errors: malformed JSON, charset or percent-encoding.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError('validation_failed', `The request cannot be parsed: ${error.message}`);
  }
  if (isDatabaseUnavailableError(error)) {
    return new ApiError('database_unavailable', 'The database is unavailable; retry the request');
  }
  return new ApiError('internal_error', 'Unexpected error; X-Request-Id identifies it in the log');
}

/** @type {import('express').RequestHandler} */
export function rejectUnknownRoute(req) {
  throw new ApiError('not_found', `No route matches ${req.method} ${req.path}`);
}

/**
 * Sends any error as `{ code, message, details? }`.
 * @type {import('express').ErrorRequestHandler}
 */
export function handleError(error, req, res, next) {
  if (res.headersSent) {
    next(error);
    return;
  }
  const { code, message, details } = convertToApiError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500) {
    req.context.logger.error({ err: error, requestId: req.id }, 'Request failed');
  }
  if (status === 429) {
    res.set('Retry-After', String(details.retryAfterSeconds));
  }
  res.locals.errorCode = code;
  res.status(status).json({ code, message, details });
}
