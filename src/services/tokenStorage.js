import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain outlives an uninstall and AsyncStorage does not, so a token without this marker
// was saved by an earlier installation.
const INSTALLATION_MARKER_KEY = 'hasSavedSessionToken';

/**
 * @typedef {object} TokenStorage
 * @property {() => Promise<string | null>} loadToken Resolves to null when signed out.
 * @property {(token: string) => Promise<void>} saveToken
 * @property {() => Promise<void>} deleteToken
 */

/** @type {TokenStorage['loadToken']} */
async function loadToken() {
  try {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await deleteToken();
      return null;
    }
    return await SecureStore.getItemAsync(TOKEN_KEY);
  } catch (error) {
    // Android cannot decrypt a value whose keystore key is lost. Signing in again replaces it.
    console.warn('Could not read the session token', error);
    return null;
  }
}

/** @type {TokenStorage['saveToken']} */
async function saveToken(token) {
  await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

/** @type {TokenStorage['deleteToken']} */
async function deleteToken() {
  await SecureStore.deleteItemAsync(TOKEN_KEY);
}

/** @type {TokenStorage} */
export const tokenStorage = { loadToken, saveToken, deleteToken };
