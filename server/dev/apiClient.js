/**
 * @typedef {(path: string, body?: object) => Promise<any>} ApiMethod Resolves to the response body.
 * @typedef {{ get: ApiMethod, post: ApiMethod, put: ApiMethod, delete: ApiMethod }} ApiClient
 */

/**
 * Creates a client of the server's HTTP API. A failed request rejects with an error that has the
 * response's `status`.
 * @param {string} baseUrl
 * @param {string} [token] A session token or the dispatch API key.
 * @returns {ApiClient}
 */
export function createApiClient(baseUrl, token) {
  const headers = {
    'Content-Type': 'application/json',
    ...(token && { Authorization: `Bearer ${token}` }),
  };

  async function sendRequest(method, path, body) {
    const response = await fetch(baseUrl + path, { method, headers, body: JSON.stringify(body) });
    const { status } = response;
    if (!response.ok) {
      const message = `${method} ${path} responded with ${status}: ${await response.text()}`;
      throw Object.assign(new Error(message), { status });
    }
    return status === 204 ? null : response.json();
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}
