import { apiClient } from './client';

// Signing out waits for the revocation, so its timeout is shorter than the default.
const REVOCATION_TIMEOUT_MS = 5_000;

/**
 * @param {{ phoneE164: string, consentVersion: string }} body
 * @returns {Promise<{ resendAfterSeconds: number }>}
 */
export async function requestSignInCode(body) {
  const response = await apiClient.post('/auth/code', body);
  return response.data;
}

/**
 * @param {{ phoneE164: string, code: string }} body
 * @returns {Promise<{ token: string, isNewUser: boolean }>}
 */
export async function verifySignInCode(body) {
  const response = await apiClient.post('/auth/verify', body);
  return response.data;
}

/** @returns {Promise<void>} Resolves once the session and its device token are revoked. */
export async function revokeSession() {
  await apiClient.post('/auth/logout', undefined, { timeout: REVOCATION_TIMEOUT_MS });
}
