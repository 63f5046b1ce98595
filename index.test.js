import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import './index';
import { apiClient } from './src/api/client';
import { tokenStorage } from './src/services/tokenStorage';
import { createFakeApi } from './src/testing/fakeApi';
import { advanceTime } from './src/testing/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store');
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));
jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'denied' }),
}));

const [RootComponent] = registerRootComponent.mock.lastCall;

async function launchApp() {
  apiClient.defaults.adapter = createFakeApi().adapter;
  await render(<RootComponent />);
  await advanceTime(0);
}

it('opens Sign-in on a fresh install', async () => {
  await launchApp();

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

it('opens Home when the keychain holds a session', async () => {
  await tokenStorage.saveToken('session-token');
  SecureStore.getItemAsync.mockResolvedValue('session-token');

  await launchApp();

  expect(await screen.findByRole('button', { name: 'City: Kazan' })).toBeOnTheScreen();
});

it('calls the development server on the host computer by default', async () => {
  await launchApp();

  expect(apiClient.defaults.baseURL).toBe(
    Platform.select({ ios: 'http://localhost:3000', android: 'http://10.0.2.2:3000' }),
  );
});
