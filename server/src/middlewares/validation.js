import { ApiError } from '../errors.js';

const REQUEST_PARTS = ['params', 'query', 'headers', 'body'];
const MAX_REPORTED_FIELD_COUNT = 20;

function createValidationError(part, issues) {
  const fields = issues
    .slice(0, MAX_REPORTED_FIELD_COUNT)
    .map(({ path, message }) => ({ path: path.join('.') || part, message }));
  const summary = fields.map(({ path, message }) => `${path}: ${message}`).join('; ');
  return new ApiError('validation_failed', summary, { fields });
}

/**
 * Returns middleware that parses a request with its route's schemas into `req.input`.
 * @param {import('../routes/router.js').Route} route
 * @returns {import('express').RequestHandler}
 */
export function createValidator(route) {
  const parts = REQUEST_PARTS.filter((part) => route[part]);
  return (req, res, next) => {
    req.input = {};
    for (const part of parts) {
      const result = route[part].safeParse(req[part] ?? {});
      if (!result.success) {
        throw createValidationError(part, result.error.issues);
      }
      req.input[part] = result.data;
    }
    next();
  };
}
