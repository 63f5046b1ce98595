import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { AppState } from 'react-native';

import App from '../../App';
import { deleteDraft } from '../stores/draftStore';
import { createEstimateList, PRICED_DRAFT } from '../testing/estimateFixtures';
import { createErrorResponse } from '../testing/fakeApi';
import FakeWebSocket from '../testing/FakeWebSocket';
import { createOrder } from '../testing/fixtures';
import { advanceTime, pressControl, renderApp, renderTab } from '../testing/renderApp';
import { renderAppWithOrder } from '../testing/renderLiveOrder';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

function renderPricedDraft(routes) {
  return renderApp({
    draft: PRICED_DRAFT,
    routes: { 'GET /estimates': createEstimateList(), ...routes },
  });
}

describe("Android's Back", () => {
  it.each([
    ['a dialog', /Sign out/, 'Sign out?'],
    ['a sheet', /Language/, 'Language'],
    ['the city picker', /City/, 'City'],
  ])('closes %s', async (_description, rowName, title) => {
    const { user } = await renderTab('Profile');
    await pressControl(user, rowName);
    const [modal] = screen.root.queryAll((element) => element.type === 'Modal');

    await fireEvent(modal, 'requestClose');

    expect(screen.queryByRole('heading', { name: title })).toBeNull();
  });
});

describe('haptic feedback', () => {
  it('follows a selection', async () => {
    const { user } = await renderPricedDraft();

    await pressControl(user, 'Add a mover');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['success', 'placed', createOrder()],
    ['error', 'refused', createErrorResponse(409, 'active_order_exists')],
  ])('is of type %s when an order is %s', async (expectedType, _outcome, response) => {
    const { user } = await renderPricedDraft({ 'POST /orders': response });

    await pressControl(user, /^Order/);

    expect(notificationAsync.mock.calls).toEqual([[expectedType]]);
  });
});

describe('a return to the foreground', () => {
  async function emitAppState(appState) {
    const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
    await act(() => listeners.forEach((listener) => listener(appState)));
    await advanceTime(0);
  }

  it('reconnects the socket', async () => {
    await renderAppWithOrder(createOrder());
    await emitAppState('background');

    await emitAppState('active');

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it('refetches stale data', async () => {
    const { api } = await renderApp();
    await emitAppState('background');
    await advanceTime(60_000);

    await emitAppState('active');

    expect(api.getRequests('GET /customers/me')).toHaveLength(2);
  });
});

it('restores the draft after a relaunch', async () => {
  const { services } = await renderPricedDraft();
  const storedDraft = await AsyncStorage.getItem('kuzovok.draft');
  await cleanup();
  // Resetting the store in memory also overwrites its stored copy.
  deleteDraft();
  await AsyncStorage.setItem('kuzovok.draft', storedDraft);

  await render(<App services={services} />);
  await advanceTime(0);

  expect(screen.getByText('Чистопольская улица, 33')).toBeOnTheScreen();
});
