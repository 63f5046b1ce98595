import { json, Router } from 'express';
import {
  requireDispatchKey,
  requireProfile,
  requireSession,
} from '../middlewares/authentication.js';
import { createValidator } from '../middlewares/validation.js';

/**
 * One endpoint. The Express router and the OpenAPI document are both built from it.
 * @typedef {object} Route
 * @property {'get' | 'post' | 'put' | 'patch' | 'delete'} method
 * @property {string} path In Express syntax.
 * @property {string} summary
 * @property {keyof typeof MIDDLEWARES_BY_ACCESS} access
 * @property {import('zod').ZodObject} [params]
 * @property {import('zod').ZodObject} [query]
 * @property {import('zod').ZodObject} [headers]
 * @property {import('zod').ZodType} [body]
 * @property {number} [maxBodyBytes]
 * @property {Record<number, import('zod').ZodType | null>} responses Success bodies by status.
 * @property {string[]} [errors] Error codes beyond those of authentication and validation.
 * @property {import('express').RequestHandler} handler Its name is the OpenAPI operation id.
 */

const DEFAULT_MAX_BODY_BYTES = 100 * 1024;

const MIDDLEWARES_BY_ACCESS = {
  public: [],
  session: [requireSession],
  customer: [requireSession, requireProfile],
  dispatch: [requireDispatchKey],
};

// A body is parsed whatever its Content-Type, so that a wrong header cannot drop optional fields.
function createBodyParser({ maxBodyBytes = DEFAULT_MAX_BODY_BYTES }) {
  return json({ limit: maxBodyBytes, type: () => true });
}

/**
 * @param {Route[]} routes
 * @returns {Router}
 */
export function createRouter(routes) {
  const router = Router();
  for (const route of routes) {
    router[route.method](
      route.path,
      MIDDLEWARES_BY_ACCESS[route.access],
      route.body ? createBodyParser(route) : [],
      createValidator(route),
      route.handler,
    );
  }
  return router;
}
