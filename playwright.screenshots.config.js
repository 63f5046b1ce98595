const { defineConfig } = require('@playwright/test');

const baseConfig = require('./playwright.config.js');

// A project visits each state once, and captures it in each of its variants.
module.exports = defineConfig(baseConfig, {
  testDir: 'e2e/screenshots',
  testIgnore: [],
  timeout: 300_000,
  use: {
    locale: 'ru-RU',
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    safeAreaInsets: { top: 47, bottom: 34 },
    // Looping animations are then captured at the same frame in every run.
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    {
      name: 'russian',
      use: {
        variants: [
          { name: 'light' },
          { name: 'dark', colorScheme: 'dark' },
          { name: 'large-text', fontScalePercent: 130 },
        ],
      },
    },
    {
      name: 'english',
      use: { locale: 'en-US', variants: [{ name: 'english' }] },
    },
    {
      name: 'small',
      use: {
        viewport: { width: 320, height: 568 },
        safeAreaInsets: { top: 20, bottom: 0 },
        variants: [{ name: 'small' }],
      },
    },
    {
      name: 'large',
      use: {
        viewport: { width: 430, height: 932 },
        safeAreaInsets: { top: 59, bottom: 34 },
        variants: [{ name: 'large' }],
      },
    },
  ],
});
