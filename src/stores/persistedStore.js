import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** @import { StoreApi, UseBoundStore } from 'zustand' */
/** @import { PersistOptions } from 'zustand/middleware' */

/**
 * Creates a store that is kept in AsyncStorage and read by `persist.rehydrate()` at launch.
 * A change to the stored shape needs a higher `version` and a `migrate` function.
 * @template State
 * @param {State} initialState
 * @param {PersistOptions<State>} options
 * @returns {UseBoundStore<StoreApi<State>>}
 */
export function createPersistedStore(initialState, options) {
  const storage = createJSONStorage(() => AsyncStorage);
  return create(persist(() => initialState, { storage, skipHydration: true, ...options }));
}
