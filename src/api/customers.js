import { queryOptions } from '@tanstack/react-query';

import { apiClient } from './client';
import { PERSISTED_QUERY } from './queryClient';

/** @import { Customer } from './schema' */

/** @returns {Promise<Customer | null>} Null if the session has no profile yet. */
export async function fetchCustomer() {
  try {
    const response = await apiClient.get('/customers/me');
    return response.data;
  } catch (error) {
    if (error.code === 'profile_required') return null;
    throw error;
  }
}

/**
 * @param {{ name: string, cityId: string, referralCode?: string }} body
 * @returns {Promise<Customer>}
 */
export async function createCustomer(body) {
  const response = await apiClient.post('/customers', body);
  return response.data;
}

/**
 * @param {{ name?: string, cityId?: string }} body
 * @returns {Promise<Customer>}
 */
export async function updateCustomer(body) {
  const response = await apiClient.patch('/customers/me', body);
  return response.data;
}

/** @returns {Promise<void>} Resolves once the account is deleted. */
export async function deleteCustomer() {
  await apiClient.delete('/customers/me');
}

/**
 * @param {{ token: string, platform: 'ios' | 'android', locale: 'ru' | 'en' }} body
 * @returns {Promise<void>}
 */
export async function registerDevice(body) {
  await apiClient.post('/devices', body);
}

export const referralsQuery = queryOptions({
  ...PERSISTED_QUERY,
  queryKey: ['referrals'],
  queryFn: async () => (await apiClient.get('/referrals')).data,
});
