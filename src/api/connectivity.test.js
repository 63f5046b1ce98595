import { onlineManager } from '@tanstack/react-query';
import { createFakeApi, NETWORK_FAILURE } from '../testing/fakeApi';
import { apiClient, configureApiClient } from './client';
import { startConnectivityMonitor } from './connectivity';

let api;
let stopMonitor;

beforeEach(() => {
  jest.useFakeTimers();
  api = createFakeApi({});
  apiClient.defaults.adapter = api.adapter;
  configureApiClient({
    apiUrl: 'https://api.example.test',
    getToken: () => null,
    onUnauthorized: jest.fn(),
  });
  onlineManager.setOnline(false);
  stopMonitor = startConnectivityMonitor();
});

afterEach(() => stopMonitor());

it('goes online when a probe gets a response', async () => {
  await jest.advanceTimersByTimeAsync(3_000);

  expect(onlineManager.isOnline()).toBe(true);
});

it('stays online when a probe sent during the outage times out', async () => {
  const firstProbe = Promise.withResolvers();
  api.routes['GET /health'] = jest.fn(() => ({})).mockReturnValueOnce(firstProbe.promise);
  await jest.advanceTimersByTimeAsync(6_000);

  firstProbe.resolve(NETWORK_FAILURE);
  await jest.advanceTimersByTimeAsync(0);

  expect(onlineManager.isOnline()).toBe(true);
});
