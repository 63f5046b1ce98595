import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, render, screen, userEvent } from '@testing-library/react-native';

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
  jest.spyOn(console, 'error');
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
  expect(console.error).not.toHaveBeenCalled();
});

/**
 * Launches the whole app in English on fake timers, by default signed in and on Home.
 * @param {{
 *   routes?: import('./fakeApi').Routes,
 *   token?: string | null,
 *   customer?: import('../api/schema').Customer | null,
 *   draft?: Partial<import('../stores/draftStore').Draft>,
 *   services?: Partial<import('../hooks/useServices').Services>,
 *   storage?: Record<string, string>,
 * }} [options] `token`, `customer` and `draft` are what the phone has stored; the raw AsyncStorage
 *   values in `storage` override them.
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
  if (options.storage) await AsyncStorage.multiSet(Object.entries(options.storage));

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

/**
 * Launches the app and opens a tab.
 * @param {string} tabName
 * @param {Parameters<typeof renderApp>[0]} [options]
 * @returns {ReturnType<typeof renderApp>}
 */
export async function renderTab(tabName, options) {
  const app = await renderApp(options);
  await pressControl(app.user, new RegExp(tabName), 'tab');
  return app;
}

/**
 * Presses a control and renders the responses to the requests that it starts.
 * @param {object} user The `user` of `renderApp`.
 * @param {string | RegExp} name
 * @param {string} [role]
 * @returns {Promise<void>}
 */
export async function pressControl(user, name, role = 'button') {
  // A dialog is rendered after the row that opens it, and may repeat the row's name.
  await user.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime(0);
}
