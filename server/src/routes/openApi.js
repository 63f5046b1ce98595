import { createDocument } from 'zod-openapi';
import packageJson from '../../package.json' with { type: 'json' };
import { HTTP_STATUS_BY_ERROR_CODE } from '../errors.js';
import { errorResponseSchema } from '../schemas/errorSchemas.js';

const ACCESS_DESCRIPTIONS = {
  public: { security: [], errors: [] },
  session: { security: [{ sessionToken: [] }], errors: ['unauthorized'] },
  customer: { security: [{ sessionToken: [] }], errors: ['unauthorized', 'profile_required'] },
  dispatch: { security: [{ dispatchApiKey: [] }], errors: ['unauthorized'] },
};

function describeJson(schema) {
  return schema ? { content: { 'application/json': { schema } } } : {};
}

function listErrorCodes(route) {
  return [
    ...(route.params || route.query || route.body ? ['validation_failed'] : []),
    ...(route.body ? ['payload_too_large'] : []),
    ...ACCESS_DESCRIPTIONS[route.access].errors,
    ...(route.errors ?? []),
    'database_unavailable',
  ];
}

function describeResponses(route) {
  const responses = {};
  for (const [status, schema] of Object.entries(route.responses)) {
    responses[status] = { description: 'Success', ...describeJson(schema) };
  }
  const codesByStatus = Map.groupBy(
    listErrorCodes(route),
    (code) => HTTP_STATUS_BY_ERROR_CODE[code],
  );
  for (const [status, codes] of codesByStatus) {
    responses[status] = { description: codes.join(', '), ...describeJson(errorResponseSchema) };
  }
  return responses;
}

function describeOperation(route) {
  return {
    operationId: route.handler.name,
    summary: route.summary,
    security: ACCESS_DESCRIPTIONS[route.access].security,
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
      ...(route.headers && { header: route.headers }),
    },
    requestBody: route.body && { required: true, ...describeJson(route.body) },
    responses: describeResponses(route),
  };
}

/**
 * @param {import('./router.js').Route[]} routes
 * @returns {object} An OpenAPI 3.1 document.
 */
export function createOpenApiDocument(routes) {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Kuzovok API', version: packageJson.version },
    paths,
    components: {
      securitySchemes: {
        sessionToken: { type: 'http', scheme: 'bearer', description: 'From POST /auth/verify' },
        dispatchApiKey: { type: 'http', scheme: 'bearer', description: 'DISPATCH_API_KEY' },
      },
    },
  });
}
