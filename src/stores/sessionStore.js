import { configureApiClient } from '../api/client';
import { fetchCustomer } from '../api/customers';
import { removeCustomerQueries } from '../api/queryClient';
import { clearDraftAddresses, deleteDraft } from './draftStore';
import { createPersistedStore } from './persistedStore';

/** @import { Customer } from '../api/schema' */

const SIGNED_OUT_STATE = { token: null, customer: null, isSessionExpired: false };

// The token is kept in `tokenStorage`, never in AsyncStorage.
export const useSessionStore = createPersistedStore(SIGNED_OUT_STATE, {
  name: 'kuzovok.session',
  version: 1,
  partialize: ({ customer }) => ({ customer }),
});

let tokenStorage;

/**
 * Connects the API client to the session and resumes the session of the last launch.
 * @param {{ apiUrl: string, tokenStorage: object }} services
 * @returns {Promise<void>}
 */
export async function restoreSession(services) {
  tokenStorage = services.tokenStorage;
  configureApiClient({
    apiUrl: services.apiUrl,
    getToken: () => useSessionStore.getState().token,
    onUnauthorized: () => endSession({ isSessionExpired: true }),
  });

  await useSessionStore.persist.rehydrate();
  const token = await tokenStorage.loadToken();
  if (token) useSessionStore.setState({ token });
  else resetSession(SIGNED_OUT_STATE);
}

/**
 * @param {string} token
 * @returns {Promise<void>}
 */
export async function startSession(token) {
  await tokenStorage.saveToken(token);
  resetSession({ ...SIGNED_OUT_STATE, token });
}

/**
 * Signs out on this phone and deletes everything that it stores about the customer.
 * @param {{ isSessionExpired?: boolean }} [options]
 * @returns {Promise<void>}
 */
export async function endSession({ isSessionExpired = false } = {}) {
  resetSession({ ...SIGNED_OUT_STATE, isSessionExpired });
  await tokenStorage.deleteToken();
}

/**
 * Stores the profile. Addresses in the draft belong to one city, so a new city clears them.
 * @param {Customer} customer
 * @returns {void}
 */
export function setCustomer(customer) {
  const previousCustomer = useSessionStore.getState().customer;
  if (previousCustomer?.cityId !== customer.cityId) clearDraftAddresses();
  useSessionStore.setState({ customer });
}

/** @returns {Promise<Customer | null>} The profile on the server, which is also stored. */
export async function refreshCustomer() {
  const { token } = useSessionStore.getState();
  const customer = await fetchCustomer();
  if (customer && token === useSessionStore.getState().token) setCustomer(customer);
  return customer;
}

function resetSession(state) {
  useSessionStore.setState(state);
  removeCustomerQueries();
  deleteDraft();
}
