import { getConfig, getHealth } from '../controllers/systemController.js';
import { configSchema, healthSchema } from '../schemas/systemSchemas.js';

/** @type {import('./router.js').Route[]} */
export const systemRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the server reaches its database',
    access: 'public',
    responses: { 200: healthSchema },
    handler: getHealth,
  },
  {
    method: 'get',
    path: '/config',
    summary: "Get the form limits and the worker app's store URLs",
    access: 'public',
    responses: { 200: configSchema },
    handler: getConfig,
  },
];
