/**
 * @typedef {(path: string, body?: object) => Promise<any>} ApiMethod Resolves to the response body.
 * @typedef {{ get: ApiMethod, post: ApiMethod, put: ApiMethod, delete: ApiMethod }} ApiClient
 */

/**
 * Sends a request to the server's HTTP API and returns the response body, parsed if it is JSON. A
 * response other than 2xx rejects with an error that has its `status`.
 * @param {string} method
 * @param {string} url
 * @param {{ token?: string, body?: object, headers?: object }} options
 * @returns {Promise<any>}
 */
export async function sendRequest(method, url, { token, body, headers }) {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: JSON.stringify(body),
  });
  const { status } = response;
  const text = await response.text();
  if (!response.ok) {
    throw Object.assign(new Error(`${method} ${url} responded with ${status}: ${text}`), {
      status,
    });
  }
  return response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : text;
}

/**
 * @param {string} baseUrl
 * @param {string} [token] A session token or the dispatch API key.
 * @returns {ApiClient}
 */
export function createApiClient(baseUrl, token) {
  return {
    get: (path) => sendRequest('GET', baseUrl + path, { token }),
    post: (path, body) => sendRequest('POST', baseUrl + path, { token, body }),
    put: (path, body) => sendRequest('PUT', baseUrl + path, { token, body }),
    delete: (path) => sendRequest('DELETE', baseUrl + path, { token }),
  };
}
