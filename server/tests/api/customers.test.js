import { describe, expect, it, vi } from 'vitest';
import * as referralCodes from '../../src/domain/referralCode.js';
import { createCustomer, signIn } from '../support/accounts.js';
import { countByOutcome, runConcurrently } from '../support/concurrency.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function postProfile({ client }, overrides) {
  return client.post('/customers').send({ name: 'Тимур', cityId: 'kazan', ...overrides });
}

describe('POST /customers', () => {
  it("creates the customer of the session's phone", async () => {
    const session = await signIn(server, '+79051234567');

    const response = await postProfile(session, { name: '  Тимур ' });

    expect(response.body).toMatchObject({
      phoneE164: '+79051234567',
      name: 'Тимур',
      cityId: 'kazan',
      referredBy: null,
      createdAt: '2027-03-01T09:00:00.000Z',
    });
  });

  it('creates one customer from concurrent requests', async () => {
    const session = await signIn(server);

    const responses = await runConcurrently(5, () => postProfile(session));

    expect(countByOutcome(responses)).toEqual({ 201: 1, customer_exists: 4 });
  });

  it('generates another referral code when the first is taken', async () => {
    const { referralCode } = await createCustomer(server);
    vi.spyOn(referralCodes, 'generateReferralCode')
      .mockReturnValueOnce(referralCode)
      .mockReturnValueOnce('K7M2PX');

    const customer = await createCustomer(server);

    expect(customer.referralCode).toBe('K7M2PX');
  });

  it.each([
    { overrides: { name: '   ' }, code: 'validation_failed' },
    { overrides: { name: 'я'.repeat(61) }, code: 'validation_failed' },
    { overrides: { cityId: 'paris' }, code: 'not_found' },
    { overrides: { referralCode: 'ZZZZZ0' }, code: 'unknown_referral_code' },
  ])('refuses $overrides with $code', async ({ overrides, code }) => {
    const response = await postProfile(await signIn(server), overrides);

    expect(response.body.code).toBe(code);
  });

  it('accepts a referral code in lower case and with spaces', async () => {
    const inviter = await createCustomer(server);
    const referralCode = [...inviter.referralCode.toLowerCase()].join(' ');

    const invitee = await createCustomer(server, { referralCode });

    expect(invitee.referredBy).toBe(inviter.id);
  });

  it('treats a blank referral code as none', async () => {
    const customer = await createCustomer(server, { referralCode: ' ' });

    expect(customer.referredBy).toBeNull();
  });

  it("reports the customer's own code before the existing profile", async () => {
    const customer = await createCustomer(server);

    const response = await postProfile(customer, { referralCode: customer.referralCode });

    expect(response.body.code).toBe('own_referral_code');
  });
});

describe('PATCH /customers/me', () => {
  it.each([
    { changes: { name: 'Алсу' }, expected: { name: 'Алсу', cityId: 'kazan' } },
    { changes: { cityId: 'ufa' }, expected: { name: 'Алия', cityId: 'ufa' } },
  ])('changes only $changes', async ({ changes, expected }) => {
    const { client } = await createCustomer(server);

    await client.patch('/customers/me').send(changes).expect(200);

    expect((await client.get('/customers/me')).body).toMatchObject(expected);
  });

  it('ignores a phone number in the body', async () => {
    const { client, phoneE164 } = await createCustomer(server);

    const response = await client
      .patch('/customers/me')
      .send({ name: 'Алсу', phoneE164: '+79990000000' });

    expect(response.body.phoneE164).toBe(phoneE164);
  });
});
