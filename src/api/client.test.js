import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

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

it('times a request out after 15 s', async () => {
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

it('discards a response that arrives after its session has ended', async () => {
  const { session } = configureClient(() => {
    session.token = null;
    return { orders: [] };
  });

  await expect(apiClient.get('/orders')).rejects.toMatchObject({ code: 'unauthorized' });
});

describe('a response from a proxy, without X-Server-Time,', () => {
  function configureProxy(status) {
    const { session } = configureClient({});
    apiClient.defaults.adapter = async (config) => {
      const response = { status, data: '<html></html>', headers: {}, config };
      if (status === 200) return response;
      throw new AxiosError(`Status ${status}`, 'ERR_BAD_RESPONSE', config, {}, response);
    };
    return session;
  }

  it.each([200, 408, 502])('is a network error with status %i', async (status) => {
    configureProxy(status);

    await expect(apiClient.get('/orders')).rejects.toMatchObject({
      status: 0,
      code: 'network_error',
    });
  });

  it('does not end the session with status 401', async () => {
    const session = configureProxy(401);

    await expect(apiClient.get('/orders')).rejects.toThrow();

    expect(session.onUnauthorized).not.toHaveBeenCalled();
  });
});
