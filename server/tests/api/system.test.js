import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ env: { WORKER_APP_IOS_URL: 'https://store.example/worker' } });

it("reports the injected clock's time in X-Server-Time", async () => {
  const response = await server.publicClient.get('/health').expect(200);

  expect(response.headers['x-server-time']).toBe('2027-03-01T09:00:00.000Z');
});

it('publishes the form limits', async () => {
  const response = await server.publicClient.get('/config');

  expect(response.body.maxCommentLength).toBe(500);
});

it('publishes the store URLs', async () => {
  const response = await server.publicClient.get('/config');

  expect(response.body).toMatchObject({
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

it('refuses a URL over 16 KB as it refuses any invalid input', async () => {
  const response = await server.publicClient
    .get('/geocode')
    .query({ cityId: 'kazan', q: 'я'.repeat(5000) });

  expect(response).toMatchObject({
    status: 400,
    headers: { 'x-server-time': '2027-03-01T09:00:00.000Z' },
    body: { code: 'validation_failed' },
  });
});

it('serves a request that offers an upgrade to HTTP/2', async () => {
  const response = await server.publicClient
    .post('/auth/code')
    .set({ Connection: 'Upgrade', Upgrade: 'h2c' })
    .send({ phoneE164: '+79171234567' });

  expect(response.status).toBe(200);
});
