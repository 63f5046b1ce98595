/**
 * Sends an HTTP request to a gateway and reads the whole response within `timeoutMs`.
 * A failure is reported by its code alone, without a `cause`, because `fetch` errors can quote
 * the URL, which holds credentials and personal data.
 * @param {object} request
 * @param {string} request.gatewayName
 * @param {URL} request.url
 * @param {number} request.timeoutMs
 * @param {object} [request.jsonBody] Sent with POST. Without it, the method is GET.
 * @returns {Promise<{ status: number, json: object | null }>} `json` is null for other media types.
 */
export async function sendGatewayRequest({ gatewayName, url, timeoutMs, jsonBody }) {
  const postOptions = jsonBody && {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(jsonBody),
  };

  try {
    const response = await fetch(url, { ...postOptions, signal: AbortSignal.timeout(timeoutMs) });
    const body = await response.text();
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return { status: response.status, json: isJson ? JSON.parse(body) : null };
  } catch (error) {
    const reason =
      error.name === 'TimeoutError'
        ? `no response within ${timeoutMs} ms`
        : (error.cause?.code ?? error.name);
    throw new Error(`${gatewayName} request failed: ${reason}`);
  }
}

/**
 * Appends `path` to a base URL, keeping the base URL's own path prefix.
 * @param {string} baseUrl
 * @param {string} path Starts with a slash.
 * @returns {URL}
 */
export function appendUrlPath(baseUrl, path) {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/$/, '') + path;
  return url;
}
