import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store');

const keychain = new Map();

beforeEach(async () => {
  keychain.clear();
  await AsyncStorage.clear();
  SecureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  SecureStore.setItemAsync.mockImplementation(async (key, value) => keychain.set(key, value));
  SecureStore.deleteItemAsync.mockImplementation(async (key) => keychain.delete(key));
});

it('loads the token that was saved', async () => {
  await tokenStorage.saveToken('token-1');

  expect(await tokenStorage.loadToken()).toBe('token-1');
});

it('loads nothing after the token is deleted', async () => {
  await tokenStorage.saveToken('token-1');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.loadToken()).toBeNull();
});

it('keeps the token out of unencrypted storage', async () => {
  await tokenStorage.saveToken('token-1');

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(entries).toEqual([['hasSavedSessionToken', 'true']]);
});

it('discards a token that survived a reinstall', async () => {
  await tokenStorage.saveToken('token-1');
  await AsyncStorage.clear();

  const token = await tokenStorage.loadToken();

  expect(token).toBeNull();
  expect(keychain.size).toBe(0);
});

it('treats a token that cannot be decrypted as signed out', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await tokenStorage.saveToken('token-1');
  SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await tokenStorage.loadToken()).toBeNull();
});
