// `SessionGate` loads the configuration and the cities before it renders any caller.
import { useQuery } from '@tanstack/react-query';

import { citiesQuery, configQuery } from '../api/referenceData';
import { useSessionStore } from '../stores/sessionStore';

/** @import { City, Config } from '../api/schema' */

/** @returns {Config} */
export function useConfig() {
  return useQuery(configQuery).data;
}

/** @returns {City[]} */
export function useCities() {
  return useQuery(citiesQuery).data;
}

/**
 * @param {string | null} cityId
 * @returns {City | undefined}
 */
export function useCity(cityId) {
  return useCities().find((city) => city.id === cityId);
}

/** @returns {City} The city in the customer's profile. */
export function useCurrentCity() {
  return useCity(useSessionStore((session) => session.customer?.cityId));
}
