import { fileURLToPath } from 'node:url';
import express from 'express';
import helmet from 'helmet';
import { showTrackingPage } from '../controllers/trackingPageController.js';

const ASSETS_URL = new URL('../trackingPage/assets', import.meta.url);
const FONT_URL = new URL('.', import.meta.resolve('@fontsource-variable/onest/index.css'));

function serveDirectory(directoryUrl) {
  return express.static(fileURLToPath(directoryUrl), {
    setHeaders: (res) => res.setHeader('Cache-Control', 'public, max-age=3600'),
  });
}

/** The public HTML page behind a tracking link. It is not part of the OpenAPI document. */
export const trackingPageRouter = express
  .Router({ strict: true })
  // TLS ends at the operator's proxy, so the server cannot tell whether HTTPS is available.
  .use(
    '/track',
    helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }),
  )
  .use('/track/assets/onest', serveDirectory(FONT_URL))
  .use('/track/assets', serveDirectory(ASSETS_URL))
  .get('/track/:token', showTrackingPage);
