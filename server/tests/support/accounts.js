import { createSession } from '../../src/services/sessionService.js';

/** @import { TestServer } from './testServer.js' */
/** @typedef {{ phoneE164: string, token: string, client: import('supertest').Agent }} TestSession */
/** @typedef {TestSession & { id: string, referralCode: string }} TestCustomer */

let phoneCount = 0;

/**
 * Returns a phone number that this test file has not used.
 * @returns {string}
 */
export function createPhoneNumber() {
  phoneCount += 1;
  return `+7917${String(phoneCount).padStart(7, '0')}`;
}

/**
 * Starts a session without an SMS. `client` sends its token with every request.
 * @param {TestServer} server
 * @param {string} [phoneE164]
 * @returns {Promise<TestSession>}
 */
export async function signIn(server, phoneE164 = createPhoneNumber()) {
  const { token } = await createSession(server, { phoneE164 });
  return { phoneE164, token, client: server.createClient(token) };
}

/**
 * Signs up a customer in Kazan, and returns the Customer with its `token` and `client`.
 * @param {TestServer} server
 * @param {{ name?: string, cityId?: string, referralCode?: string }} [profile]
 * @returns {Promise<TestCustomer>}
 */
export async function createCustomer(server, profile) {
  const session = await signIn(server);
  const response = await session.client
    .post('/customers')
    .send({ name: 'Алия', cityId: 'kazan', ...profile })
    .expect(201);
  return { ...response.body, ...session };
}
