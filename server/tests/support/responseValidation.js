import { fileURLToPath } from 'node:url';
import { middleware as createOpenApiMiddleware } from 'express-openapi-validator';

const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.json', import.meta.url));

// The validator must see what the client receives: Dates as strings, and no undefined properties.
function serializeBeforeValidation(req, res, next) {
  const sendJson = res.json.bind(res);
  res.json = (body) => sendJson(JSON.parse(JSON.stringify(body)));
  next();
}

/**
 * Returns middlewares that report each JSON response that differs from openapi.json.
 * @param {(description: string) => void} onViolation
 * @returns {import('express').RequestHandler[]}
 */
export function createResponseValidators(onViolation) {
  const validators = createOpenApiMiddleware({
    apiSpec: OPENAPI_PATH,
    ignoreUndocumented: true,
    validateApiSpec: false,
    validateRequests: false,
    validateSecurity: false,
    fileUploader: false,
    validateResponses: {
      onError: (error, body, req) => onViolation(`${req.method} ${req.path}: ${error.message}`),
    },
  });
  return [...validators, serializeBeforeValidation];
}
