import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const secretSchema = z.string().min(MIN_SECRET_LENGTH);
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'Expected an http(s) URL' });

const databaseEnvSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

const serverEnvSchema = databaseEnvSchema.extend({
  DISPATCH_API_KEY: secretSchema,
  AUTH_SECRET: secretSchema,
  SMS_GATEWAY_URL: httpUrlSchema,
  SUPPORT_PHONE: z.e164('Expected an E.164 number, such as +78001234567'),
  PUBLIC_URL: httpUrlSchema,
  TRUST_PROXY: z.coerce.number().int().min(0),
  VALHALLA_URL: httpUrlSchema.optional(),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  WORKER_APP_IOS_URL: httpUrlSchema.optional(),
  WORKER_APP_ANDROID_URL: httpUrlSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
});

function parseEnv(schema, env) {
  const variables = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path: [name], message }) =>
    variables[name] === undefined ? `${name} is not set` : `${name}: ${message}`,
  );
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

/**
 * @typedef {object} Config
 * @property {string} databaseUrl
 * @property {string} dispatchApiKey
 * @property {string} authSecret
 * @property {string} smsGatewayUrl
 * @property {string} supportPhone
 * @property {string} publicUrl
 * @property {number} trustedProxyCount
 * @property {string | null} valhallaUrl
 * @property {string | null} pushGatewayUrl
 * @property {string | null} workerAppIosUrl
 * @property {string | null} workerAppAndroidUrl
 * @property {string} host
 * @property {number} port
 */

/**
 * Reads the server's configuration. Throws an error that names each missing or invalid variable.
 * @param {Record<string, string | undefined>} env
 * @returns {Config}
 */
export function loadConfig(env) {
  const variables = parseEnv(serverEnvSchema, env);
  return {
    databaseUrl: variables.DATABASE_URL,
    dispatchApiKey: variables.DISPATCH_API_KEY,
    authSecret: variables.AUTH_SECRET,
    smsGatewayUrl: variables.SMS_GATEWAY_URL,
    supportPhone: variables.SUPPORT_PHONE,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    trustedProxyCount: variables.TRUST_PROXY,
    valhallaUrl: variables.VALHALLA_URL ?? null,
    pushGatewayUrl: variables.PUSH_GATEWAY_URL ?? null,
    workerAppIosUrl: variables.WORKER_APP_IOS_URL ?? null,
    workerAppAndroidUrl: variables.WORKER_APP_ANDROID_URL ?? null,
    host: variables.HOST,
    port: variables.PORT,
  };
}

/**
 * Reads `DATABASE_URL` alone, for scripts that need no other variable.
 * @param {Record<string, string | undefined>} env
 * @returns {string}
 */
export function loadDatabaseUrl(env) {
  return parseEnv(databaseEnvSchema, env).DATABASE_URL;
}
