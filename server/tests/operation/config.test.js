import { expect, it } from 'vitest';
import { loadConfig, loadDatabaseUrl } from '../../src/config/index.js';
import { TEST_ENV } from '../support/testEnv.js';

const DATABASE_URL = 'postgres://db.example/kuzovok';
const VALID_ENV = { ...TEST_ENV, DATABASE_URL };

it.each([
  'DATABASE_URL',
  'DISPATCH_API_KEY',
  'AUTH_SECRET',
  'SMS_GATEWAY_URL',
  'SUPPORT_PHONE',
  'PUBLIC_URL',
  'TRUST_PROXY',
])('names a missing %s', (name) => {
  expect(() => loadConfig({ ...VALID_ENV, [name]: '' })).toThrow(`${name} is not set`);
});

it.each([
  ['AUTH_SECRET', 'x'.repeat(31)],
  ['SUPPORT_PHONE', '8 800 123-45-67'],
  ['TRUST_PROXY', 'true'],
  ['VALHALLA_URL', 'valhalla:8002'],
  ['PORT', '70000'],
])('names an invalid %s', (name, value) => {
  expect(() => loadConfig({ ...VALID_ENV, [name]: value })).toThrow(`${name}: `);
});

it('gives empty optional variables their defaults', () => {
  expect(loadConfig({ ...VALID_ENV, PORT: '', VALHALLA_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    valhallaUrl: null,
    pushGatewayUrl: null,
  });
});

it('removes the trailing slash of PUBLIC_URL', () => {
  const config = loadConfig({ ...VALID_ENV, PUBLIC_URL: 'https://kuzovok.example/api/' });

  expect(config.publicUrl).toBe('https://kuzovok.example/api');
});

it('needs only DATABASE_URL for scripts', () => {
  expect(loadDatabaseUrl({ DATABASE_URL })).toBe('postgres://db.example/kuzovok');
});
