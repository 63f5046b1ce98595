import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, render, userEvent } from '@testing-library/react-native';

import App from '../../App';
import { apiClient } from '../api/client';
import { queryClient } from '../api/queryClient';
import { deleteDraft, updateDraft } from '../stores/draftStore';
import { useSessionStore } from '../stores/sessionStore';
import { setLanguage } from '../stores/settingsStore';
import { createFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';
import FakeWebSocket from './FakeWebSocket';
import { CUSTOMER, SERVER_TIME } from './fixtures';

// Each pass lets one response render and start the requests that depend on it.
const RENDER_PASS_COUNT = 4;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(SERVER_TIME) });
  globalThis.WebSocket = FakeWebSocket;
  FakeWebSocket.instances = [];
  onlineManager.setOnline(true);
  deleteDraft();
  await AsyncStorage.clear();
  await setLanguage('en');
});

afterEach(async () => {
  await cleanup();
  queryClient.clear();
  jest.clearAllTimers();
});

/**
 * Launches the whole app in English on fake timers, by default signed in and on Home.
 * @param {{
 *   routes?: import('./fakeApi').Routes,
 *   token?: string | null,
 *   customer?: import('../api/schema').Customer | null,
 *   draft?: Partial<import('../stores/draftStore').Draft>,
 *   services?: Partial<import('../hooks/useServices').Services>,
 * }} [options] `token`, `customer` and `draft` are what the phone has stored.
 * @returns {Promise<{
 *   api: ReturnType<typeof createFakeApi>,
 *   services: import('../hooks/useServices').Services,
 *   user: ReturnType<typeof userEvent.setup>,
 * }>}
 */
export async function renderApp(options = {}) {
  const { routes, token = 'session-token', customer = CUSTOMER, draft = {} } = options;
  const api = createFakeApi(routes);
  const services = { ...createFakeServices(token), ...options.services };
  apiClient.defaults.adapter = api.adapter;
  useSessionStore.setState({ ...useSessionStore.getInitialState(), customer });
  updateDraft(draft);

  await render(<App services={services} />);
  await advanceTime(0);
  return { api, services, user: userEvent.setup() };
}

/**
 * Advances the fake timers, then renders the responses that have arrived.
 * @param {number} durationMs
 * @returns {Promise<void>}
 */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}
