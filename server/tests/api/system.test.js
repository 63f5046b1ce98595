import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ env: { WORKER_APP_IOS_URL: 'https://store.example/worker' } });

it("reports the injected clock's time in X-Server-Time", async () => {
  const response = await server.publicClient.get('/health').expect(200);

  expect(response.headers['x-server-time']).toBe('2027-03-01T09:00:00.000Z');
});

it('publishes the form limits and the store URLs', async () => {
  const response = await server.publicClient.get('/config');

  expect(response.body).toMatchObject({
    maxCommentLength: 500,
    workerAppIosUrl: 'https://store.example/worker',
    workerAppAndroidUrl: null,
  });
});

it('answers an unknown route with not_found', async () => {
  expect(await server.publicClient.get('/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

it('refuses a body over 100 KB', async () => {
  const response = await server.publicClient
    .post('/auth/code')
    .send({ phoneE164: '9'.repeat(102_400) });

  expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
});
