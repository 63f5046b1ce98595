import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.js'],
    exclude: ['tests/contract/**'],
    globalSetup: 'tests/support/globalSetup.js',
    // Each worker starts a server with its own connection pool; PostgreSQL allows 100 by default.
    maxWorkers: 4,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
