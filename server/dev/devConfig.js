import { loadConfig } from '../src/config/index.js';
import { DEFAULT_DATABASE_URL, DEV_DISPATCH_API_KEY } from './settings.js';

/**
 * Builds the development configuration. It reads only DATABASE_URL, HOST, PORT and PUBLIC_URL.
 * @param {Record<string, string | undefined>} env
 * @returns {import('../src/config/index.js').Config}
 */
export function loadDevConfig(env) {
  if (env.NODE_ENV === 'production') {
    throw new Error(
      'The dev server has test logins and refuses NODE_ENV=production. Use npm start.',
    );
  }

  const port = env.PORT || '3000';
  return loadConfig({
    DATABASE_URL: env.DATABASE_URL || DEFAULT_DATABASE_URL,
    HOST: env.HOST,
    PORT: port,
    PUBLIC_URL: env.PUBLIC_URL || `http://localhost:${port}`,
    DISPATCH_API_KEY: DEV_DISPATCH_API_KEY,
    AUTH_SECRET: 'development-auth-secret-0123456789abcdef',
    // Required by the configuration but never requested, because the outbox replaces Kannel.
    SMS_GATEWAY_URL: 'http://kannel.invalid',
    SUPPORT_PHONE: '+78000000000',
    // One trusted hop lets a test choose its IP address with X-Forwarded-For.
    TRUST_PROXY: '1',
    WORKER_APP_IOS_URL: 'https://example.com/worker-app/ios',
    WORKER_APP_ANDROID_URL: 'https://example.com/worker-app/android',
  });
}
