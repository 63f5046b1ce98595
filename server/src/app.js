import express from 'express';
import helmet from 'helmet';
import { handleError, rejectUnknownRoute } from './middlewares/errorHandler.js';
import { logRequest } from './middlewares/requestLog.js';
import { apiRoutes } from './routes/index.js';
import { createRouter } from './routes/router.js';
import { trackingPageRouter } from './routes/trackingPageRouter.js';

/**
 * The dependencies that services take as their first argument. Handlers read it as `req.context`.
 * @typedef {object} Context
 * @property {import('./config/index.js').Config} config
 * @property {import('./db/connection.js').Database} db
 * @property {import('./clock.js').Clock} clock
 * @property {import('pino').Logger} logger
 * @property {ReturnType<typeof import('./services/rateLimitService.js').createRateLimiters>} rateLimiters
 * @property {{ sendSms: Function }} smsGateway
 * @property {{ sendPush: Function } | null} pushGateway
 * @property {import('./jobs/pushQueue.js').PushQueue | null} pushQueue Null without a push gateway.
 * @property {{ findRoute: Function } | null} routingEngine
 */

/**
 * @param {Context} context
 * @param {import('express').RequestHandler[]} middlewares Mounted before the routes.
 * @returns {import('express').Express}
 */
export function createApp(context, middlewares) {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.disable('etag');
  app.disable('x-powered-by');
  app.request.context = context;

  app.use(logRequest);
  // Helmet's other headers concern HTML, so only the tracking page sends them.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());
  app.use((req, res, next) => {
    res.setHeader('X-Server-Time', context.clock.getCurrentTime().toISOString());
    res.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(...middlewares, createRouter(apiRoutes));
  app.use(trackingPageRouter);
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
