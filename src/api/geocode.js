import { apiClient } from './client';

/** @import { UseQueryOptions } from '@tanstack/react-query' */
/** @import { GeocodedAddress } from './schema' */

/**
 * Each text has its own cache entry, so an older response cannot replace a newer one.
 * @param {string} cityId
 * @param {string} searchText
 * @returns {UseQueryOptions<GeocodedAddress[]>}
 */
export function createAddressSearchQuery(cityId, searchText) {
  return {
    queryKey: ['geocode', cityId, searchText],
    queryFn: async ({ signal }) => {
      const params = { cityId, q: searchText };
      return (await apiClient.get('/geocode', { params, signal })).data.addresses;
    },
  };
}

/**
 * @param {string} cityId
 * @param {{ lat: number, lon: number }} point
 * @returns {Promise<GeocodedAddress>} The nearest address, with the coordinates of `point`.
 */
export async function fetchNearestAddress(cityId, { lat, lon }) {
  const response = await apiClient.get('/geocode/reverse', { params: { cityId, lat, lon } });
  return { ...response.data, lat, lon };
}
