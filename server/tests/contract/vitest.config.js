import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/contract/*.test.js'],
    globalSetup: 'tests/support/globalSetup.js',
    testTimeout: 90_000,
    hookTimeout: 120_000,
  },
});
