import { describe, expect, it, vi } from 'vitest';
import { createCustomer, createPhoneNumber } from '../support/accounts.js';
import { dumpDatabase } from '../support/database.js';
import { countByOutcome, runConcurrently } from '../support/concurrency.js';
import {
  postCodeRequest,
  postVerification,
  postWrongCode,
  requestCode,
} from '../support/signInCodes.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function requestCodes(phoneE164, count) {
  for (let index = 0; index < count; index += 1) {
    await requestCode(server, phoneE164);
    server.clock.advance({ seconds: 60 });
  }
}

function failNextSms() {
  vi.spyOn(server.smsGateway, 'sendSms').mockRejectedValueOnce(new Error('Gateway timeout'));
}

describe('POST /auth/code', () => {
  it('sends an SMS with a six-digit code to the phone', async () => {
    await postCodeRequest(server, '+79051234567').expect(200, { resendAfterSeconds: 60 });

    expect(server.smsGateway.messages.at(-1)).toEqual({
      phoneE164: '+79051234567',
      text: expect.stringMatching(/: \d{6}\./),
    });
  });

  it.each(['89051234567', '+74951234567', '+7905123456', '+12025550123'])(
    'refuses %s',
    async (phone) => {
      const response = await postCodeRequest(server, phone);

      expect(response.body).toMatchObject({
        code: 'validation_failed',
        details: { fields: [{ path: 'phoneE164' }] },
      });
    },
  );

  it('refuses a resend within 60 seconds, with the time left', async () => {
    const { phoneE164 } = await requestCode(server);
    server.clock.advance({ seconds: 59 });

    const response = await postCodeRequest(server, phoneE164);

    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '1' } });
  });

  it('sends one SMS for concurrent requests', async () => {
    const phoneE164 = createPhoneNumber();

    const responses = await runConcurrently(20, () => postCodeRequest(server, phoneE164));

    expect(countByOutcome(responses)).toEqual({ 200: 1, rate_limited: 19 });
  });

  it('refuses the eleventh code of a day for one phone', async () => {
    const phoneE164 = createPhoneNumber();
    await requestCodes(phoneE164, 10);

    const response = await postCodeRequest(server, phoneE164);

    expect(response.body.code).toBe('rate_limited');
  });

  it('sends at most 100 codes an hour for one IP address', async () => {
    const responses = await runConcurrently(101, () =>
      postCodeRequest(server, createPhoneNumber()).set('X-Forwarded-For', '203.0.113.7'),
    );

    expect(countByOutcome(responses)).toEqual({ 200: 100, rate_limited: 1 });
  });

  it('reports a failed SMS', async () => {
    failNextSms();

    const response = await postCodeRequest(server, createPhoneNumber());

    expect(response).toMatchObject({ status: 503, body: { code: 'sms_unavailable' } });
  });

  it('counts a failed SMS toward neither the resend delay nor the daily limit', async () => {
    const phoneE164 = createPhoneNumber();
    await requestCodes(phoneE164, 9);
    failNextSms();
    await postCodeRequest(server, phoneE164).expect(503);

    const response = await postCodeRequest(server, phoneE164);

    expect(response.status).toBe(200);
  });

  it('keeps the previous code valid when a resend fails', async () => {
    const credentials = await requestCode(server);
    server.clock.advance({ seconds: 60 });
    failNextSms();
    await postCodeRequest(server, credentials.phoneE164).expect(503);

    const response = await postVerification(server, credentials);

    expect(response.status).toBe(200);
  });

  it('stores neither the phone nor the code in plain text', async () => {
    const { phoneE164, code } = await requestCode(server);

    expect(await dumpDatabase(server.db)).not.toMatch(
      new RegExp(`\\b(${phoneE164.slice(1)}|${code})\\b`),
    );
  });
});

describe('POST /auth/verify', () => {
  it('flags a phone without a customer as new', async () => {
    const response = await postVerification(server, await requestCode(server));

    expect(response.body).toEqual({ token: expect.any(String), isNewUser: true });
  });

  it('does not flag a returning customer as new', async () => {
    const customer = await createCustomer(server);

    const response = await postVerification(server, await requestCode(server, customer.phoneE164));

    expect(response.body.isNewUser).toBe(false);
  });

  it('carries the consent version to the customer', async () => {
    const credentials = await requestCode(server, createPhoneNumber(), {
      consentVersion: '2027-01',
    });
    const { token } = (await postVerification(server, credentials)).body;

    const response = await server
      .createClient(token)
      .post('/customers')
      .send({ name: 'Алия', cityId: 'kazan' });

    expect(response.body.consentVersion).toBe('2027-01');
  });

  it.each([
    { seconds: 299, expected: { status: 200 } },
    { seconds: 300, expected: { status: 400, body: { code: 'expired_code' } } },
  ])('returns $expected.status after $seconds seconds', async ({ seconds, expected }) => {
    const credentials = await requestCode(server);
    server.clock.advance({ seconds });

    expect(await postVerification(server, credentials)).toMatchObject(expected);
  });

  it('accepts a code once, also for concurrent requests', async () => {
    const credentials = await requestCode(server);

    const responses = await runConcurrently(4, () => postVerification(server, credentials));

    expect(countByOutcome(responses)).toEqual({ 200: 1, expired_code: 3 });
  });

  it('compares only five of 30 parallel guesses', async () => {
    const credentials = await requestCode(server);

    const responses = await runConcurrently(30, () => postWrongCode(server, credentials));

    expect(countByOutcome(responses)).toEqual({ invalid_code: 5, too_many_attempts: 25 });
  });

  it('refuses the right code after five wrong ones', async () => {
    const credentials = await requestCode(server);
    await runConcurrently(5, () => postWrongCode(server, credentials));

    expect(await postVerification(server, credentials)).toMatchObject({ status: 429 });
  });

  it('gives a new code its own attempts', async () => {
    const credentials = await requestCode(server);
    await runConcurrently(5, () => postWrongCode(server, credentials));
    server.clock.advance({ seconds: 60 });

    const response = await postVerification(
      server,
      await requestCode(server, credentials.phoneE164),
    );

    expect(response.status).toBe(200);
  });
});
