import { test as baseTest, expect } from '@playwright/test';

import { startApiProxy } from './apiProxy.js';
import { recordBrowserErrors } from './browserErrors.js';
import { captureVariants } from './captureVariants.js';
import { advanceClockToMorning, setScenario } from './devServer.js';
import { createClientAddressHeaders } from './http.js';
import { Network } from './Network.js';
import { PreviewApp } from './PreviewApp.js';
import { createTranslator } from './translation.js';

export { expect };
export * as api from './api.js';
export * as devServer from './devServer.js';
export * as dispatch from './dispatch.js';
export { sendRequest } from './http.js';

export const test = baseTest.extend({
  // Under no_crew the dispatch simulator is inactive, so only the test changes an order.
  scenario: ['no_crew', { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  variants: [[], { option: true }],

  extraHTTPHeaders: async ({ extraHTTPHeaders }, use) => {
    await use({ ...extraHTTPHeaders, ...createClientAddressHeaders() });
  },

  apiProxy: async ({}, use) => {
    const apiProxy = await startApiProxy();
    await use(apiProxy);
    apiProxy.stop();
  },

  browserErrors: [
    async ({ page }, use) => {
      const browserErrors = recordBrowserErrors(page);
      await use(browserErrors);
      expect(browserErrors.getUnexpectedMessages(), 'console and page errors').toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ page, baseURL, apiProxy, safeAreaInsets, scenario }, use) => {
    await setScenario(scenario);
    // The time of day then depends on neither the real time nor the preceding tests.
    await advanceClockToMorning();
    if (process.env.PREVIEW_URL) {
      // Disconnects Metro's hot reloading, so that editing a file does not affect a running test.
      await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    }
    await use(new PreviewApp({ page, previewUrl: baseURL, apiUrl: apiProxy.url, safeAreaInsets }));
  },

  network: async ({ page, apiProxy, browserErrors }, use) => {
    await use(new Network({ page, apiProxy, browserErrors }));
  },

  t: async ({ locale }, use) => {
    await use(await createTranslator(new Intl.Locale(locale).language));
  },

  captureState: async ({ page, variants }, use) => {
    await use((stateName, options) => captureVariants(page, { stateName, variants, ...options }));
  },
});
