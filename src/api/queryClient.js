import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

const MAX_RETRY_COUNT = 2;
// Android cannot read an AsyncStorage value over 2 MB.
const MAX_PERSISTED_PAGE_COUNT = 5;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      // A retry waits until the app is online again.
      retry: (failureCount, error) =>
        error.code === 'network_error' && failureCount < MAX_RETRY_COUNT,
    },
    // The default mode would queue a mutation while offline and send it later.
    mutations: { networkMode: 'always' },
  },
});

/** Options of a query that stays readable offline until the customer signs out. */
export const PERSISTED_QUERY = { gcTime: Infinity, meta: { isPersisted: true } };

/** Options of a persisted query that holds nothing about the customer. */
export const PUBLIC_QUERY = { gcTime: Infinity, meta: { isPersisted: true, isPublic: true } };

const persistOptions = {
  queryClient,
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'kuzovok.queryCache' }),
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
    serializeData: limitPageCount,
  },
};

/** @returns {Promise<void>} Resolves once the cache holds what the last launch stored. */
export async function restoreQueryCache() {
  // The library deletes an unreadable cache before it rejects; the app then starts without one.
  await persistQueryClientRestore(persistOptions).catch(() => {});
}

/** @returns {() => void} Stops writing the cache to the phone's storage. */
export function startQueryCachePersistence() {
  return persistQueryClientSubscribe(persistOptions);
}

/**
 * Removes the customer's data from memory and, through the persistence, from the phone's storage.
 * @returns {void}
 */
export function removeCustomerQueries() {
  queryClient.removeQueries({ predicate: (query) => !query.meta?.isPublic });
}

function limitPageCount(data) {
  if (!data.pages) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}
