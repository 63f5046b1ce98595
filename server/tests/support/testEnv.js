/** Every required variable but DATABASE_URL. */
export const TEST_ENV = {
  DISPATCH_API_KEY: 'test-dispatch-api-key-0123456789abcdef',
  AUTH_SECRET: 'test-auth-secret-0123456789abcdefghijk',
  SMS_GATEWAY_URL: 'http://kannel.invalid/cgi-bin/sendsms',
  SUPPORT_PHONE: '+78001234567',
  PUBLIC_URL: 'https://kuzovok.example',
  TRUST_PROXY: '1',
  PORT: '0',
};
