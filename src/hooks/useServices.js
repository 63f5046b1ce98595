import { createContext, useContext } from 'react';

/**
 * The platform adapters that an entry point hands to the app; see `src/services/`.
 * @typedef {object} Services
 * @property {string} apiUrl
 * @property {object} tokenStorage
 * @property {object} pushService
 * @property {object} locationService
 * @property {object} shareService
 * @property {object} linkService
 * @property {import('react').ComponentType<object>} DateTimePicker
 * @property {import('react').ComponentType<object>} MapView
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
