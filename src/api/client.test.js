import { onlineManager } from '@tanstack/react-query';

import { createErrorResponse, createFakeApi, NETWORK_FAILURE } from '../testing/fakeApi';
import { apiClient, configureApiClient } from './client';

function configureClient(response) {
  const session = { token: 'first-token', onUnauthorized: jest.fn() };
  const api = createFakeApi({ 'GET /orders': response });
  apiClient.defaults.adapter = api.adapter;
  configureApiClient({
    apiUrl: 'https://api.example.test',
    getToken: () => session.token,
    onUnauthorized: session.onUnauthorized,
  });
  onlineManager.setOnline(true);
  return { api, session };
}

it('sends the session token as a bearer header', async () => {
  const { api } = configureClient({});

  await apiClient.get('/orders');

  expect(api.getRequests('GET /orders')[0].headers.Authorization).toBe('Bearer first-token');
});

it('gives a request 15 seconds', async () => {
  configureClient({});

  const response = await apiClient.get('/orders');

  expect(response.config.timeout).toBe(15_000);
});

it('goes offline when a request gets no response', async () => {
  configureClient(NETWORK_FAILURE);

  await expect(apiClient.get('/orders')).rejects.toMatchObject({ code: 'network_error' });

  expect(onlineManager.isOnline()).toBe(false);
});

it('reports a 401 for the current token', async () => {
  const { session } = configureClient(createErrorResponse(401, 'unauthorized'));

  await expect(apiClient.get('/orders')).rejects.toMatchObject({ status: 401 });

  expect(session.onUnauthorized).toHaveBeenCalledTimes(1);
});

it('ignores a 401 for a token that has since been replaced', async () => {
  const { session } = configureClient(() => {
    session.token = 'second-token';
    return createErrorResponse(401, 'unauthorized');
  });

  await expect(apiClient.get('/orders')).rejects.toMatchObject({ status: 401 });

  expect(session.onUnauthorized).not.toHaveBeenCalled();
});
