import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { TEST_TIMEOUT_MS, WAIT_TIMEOUT_MS } from './tests/support/timeouts.js';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.js'],
    exclude: ['tests/contract/**'],
    globalSetup: 'tests/support/globalSetup.js',
    // Each worker starts a server with its own connection pool; PostgreSQL allows 100 by default.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: TEST_TIMEOUT_MS,
    hookTimeout: TEST_TIMEOUT_MS,
    expect: { poll: { timeout: WAIT_TIMEOUT_MS } },
  },
});
