import { createPhoneNumber } from './accounts.js';

/** @import { Test } from 'supertest' */
/** @import { TestServer } from './testServer.js' */
/** @typedef {{ phoneE164: string, code: string }} Credentials */

/**
 * @param {TestServer} server
 * @param {string} phoneE164
 * @param {object} [body]
 * @returns {Test}
 */
export function postCodeRequest(server, phoneE164, body) {
  return server.publicClient.post('/auth/code').send({ phoneE164, ...body });
}

/**
 * Requests a sign-in code, and reads it from the SMS.
 * @param {TestServer} server
 * @param {string} [phoneE164]
 * @param {object} [body]
 * @returns {Promise<Credentials>}
 */
export async function requestCode(server, phoneE164 = createPhoneNumber(), body = {}) {
  await postCodeRequest(server, phoneE164, body).expect(200);
  const [code] = server.smsGateway.messages.at(-1).text.match(/\d{6}/);
  return { phoneE164, code };
}

/**
 * @param {TestServer} server
 * @param {Credentials} credentials
 * @returns {Test}
 */
export function postVerification(server, credentials) {
  return server.publicClient.post('/auth/verify').send(credentials);
}

/**
 * Submits a code that differs from the one in `credentials`.
 * @param {TestServer} server
 * @param {Credentials} credentials
 * @returns {Test}
 */
export function postWrongCode(server, { phoneE164, code }) {
  return postVerification(server, { phoneE164, code: code === '111111' ? '222222' : '111111' });
}
