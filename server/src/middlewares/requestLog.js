import { randomUUID } from 'node:crypto';

/**
 * Gives the request an id and logs its outcome. The entry has the route's pattern instead of the
 * URL, because URLs carry addresses, coordinates and tracking tokens.
 * @type {import('express').RequestHandler}
 */
export function logRequest(req, res, next) {
  const startTimeMs = performance.now();
  req.id = randomUUID();
  res.setHeader('X-Request-Id', req.id);
  res.on('close', () => {
    const entry = {
      requestId: req.id,
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      errorCode: res.locals.errorCode,
      durationMs: Math.round(performance.now() - startTimeMs),
    };
    req.context.logger.info(entry, res.writableEnded ? 'Request completed' : 'Request aborted');
  });
  next();
}
