import { randomInt } from 'node:crypto';

/**
 * Returns headers with a random client address, so that tests do not share a per-IP rate limit.
 * @returns {Record<string, string>}
 */
export function createClientAddressHeaders() {
  return { 'X-Forwarded-For': `198.18.${randomInt(256)}.${randomInt(256)}` };
}

/**
 * Sends a request to the dev server, and throws unless the response status is 2xx.
 * @param {string} method
 * @param {string} path
 * @param {{ token?: string, body?: object }} [options]
 * @returns {Promise<any>} The parsed response body, or null for status 204.
 */
export async function sendRequest(method, path, { token, body } = {}) {
  const response = await fetch(new URL(path, process.env.E2E_API_URL), {
    method,
    headers: {
      ...createClientAddressHeaders(),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? null : response.json();
}
