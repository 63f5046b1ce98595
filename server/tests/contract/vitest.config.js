import { defineConfig } from 'vitest/config';
import { TEST_TIMEOUT_MS } from '../support/timeouts.js';

export default defineConfig({
  test: {
    include: ['tests/contract/*.test.js'],
    globalSetup: 'tests/support/globalSetup.js',
    testTimeout: TEST_TIMEOUT_MS,
    hookTimeout: TEST_TIMEOUT_MS,
  },
});
