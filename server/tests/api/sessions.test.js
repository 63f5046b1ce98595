import { expect, it } from 'vitest';
import { createCustomer, signIn } from '../support/accounts.js';
import { dumpDatabase } from '../support/database.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

it('stores only a hash of the token', async () => {
  const { token } = await signIn(server);

  expect(await dumpDatabase(server.db)).not.toContain(token);
});

it('asks a session without a customer for a profile', async () => {
  const { client } = await signIn(server);

  expect(await client.get('/customers/me')).toMatchObject({
    status: 403,
    body: { code: 'profile_required' },
  });
});

it('expires a session after 90 idle days', async () => {
  const { client } = await createCustomer(server);

  server.clock.advance({ days: 90 });

  expect(await client.get('/customers/me')).toMatchObject({ status: 401 });
});

it('restarts the idle period on use', async () => {
  const { client } = await createCustomer(server);
  server.clock.advance({ days: 89 });
  await client.get('/customers/me').expect(200);

  server.clock.advance({ days: 89 });

  expect(await client.get('/customers/me')).toMatchObject({ status: 200 });
});

it('revokes the session on sign-out', async () => {
  const { client } = await createCustomer(server);

  await client.post('/auth/logout').expect(204);

  expect(await client.get('/customers/me')).toMatchObject({ status: 401 });
});

it("keeps the customer's other sessions on sign-out", async () => {
  const customer = await createCustomer(server);
  const otherSession = await signIn(server, customer.phoneE164);

  await customer.client.post('/auth/logout').expect(204);

  expect(await otherSession.client.get('/customers/me')).toMatchObject({ status: 200 });
});
