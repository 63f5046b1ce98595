const { defineConfig } = require('@playwright/test');

const { CHROMIUM_LAUNCH_OPTIONS } = require('./scripts/chromium.js');

module.exports = defineConfig({
  testDir: 'e2e',
  testIgnore: '**/screenshots/**',
  globalSetup: './e2e/support/globalSetup.js',
  // The tests share the dev server's clock.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? process.env.E2E_EXPORT_URL,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/Moscow',
    screenshot: 'only-on-failure',
  },
});
