import { getTime } from './devServer.js';

/** Controls the connection between the app and the server. */
export class Network {
  #page;
  #apiProxy;
  #browserErrors;

  constructor({ page, apiProxy, browserErrors }) {
    this.#page = page;
    this.#apiProxy = apiProxy;
    this.#browserErrors = browserErrors;
  }

  /** Simulates airplane mode: closes every HTTP and WebSocket connection and refuses new ones. */
  async goOffline() {
    this.#apiProxy.disconnect();
    await this.#emitConnectionChange(false);
  }

  async goOnline() {
    this.#apiProxy.reconnect();
    await this.#emitConnectionChange(true);
  }

  /**
   * Keeps matching requests pending.
   * @param {string} method
   * @param {string} pathname
   * @returns {Promise<() => void>} Resumes the requests.
   */
  async pauseRequests(method, pathname) {
    const { promise: resumePromise, resolve: resumeRequests } = Promise.withResolvers();
    await this.#interceptRequests(method, pathname, async (route) => {
      await resumePromise;
      await route.fallback();
    });
    return resumeRequests;
  }

  /**
   * Responds to matching requests without sending them to the server.
   * @param {string} method
   * @param {string} pathname
   * @param {{ status: number, json: object }} [response]
   * @returns {Promise<() => Promise<void>>} Removes the interception.
   */
  async failRequests(
    method,
    pathname,
    response = { status: 500, json: { code: 'internal_error' } },
  ) {
    this.#browserErrors.allowPattern(new RegExp(`responded with a status of ${response.status}`));
    // Without X-Server-Time the app takes a response for a proxy's, and the server for unreachable.
    const serverTime = await getTime();
    const headers = {
      'X-Server-Time': serverTime.toISOString(),
      'Access-Control-Expose-Headers': 'X-Server-Time',
    };
    return this.#interceptRequests(method, pathname, (route) =>
      route.fulfill({ headers, ...response }),
    );
  }

  /**
   * Sends matching requests to the server, then resets the connection instead of responding.
   * @param {string} method
   * @param {string} pathname
   * @returns {Promise<() => Promise<void>>} Removes the interception.
   */
  dropResponses(method, pathname) {
    return this.#interceptRequests(method, pathname, async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    });
  }

  async #interceptRequests(method, pathname, handleRoute) {
    const matchesUrl = (url) => url.origin === this.#apiProxy.url && url.pathname === pathname;
    await this.#page.route(matchesUrl, (route, request) =>
      request.method() === method ? handleRoute(route) : route.fallback(),
    );
    return () => this.#page.unroute(matchesUrl);
  }

  // In a browser, NetInfo reads navigator.onLine on each change event of navigator.connection.
  #emitConnectionChange(isOnline) {
    return this.#page.evaluate((value) => {
      Object.defineProperty(navigator, 'onLine', { value, configurable: true });
      navigator.connection.dispatchEvent(new Event('change'));
    }, isOnline);
  }
}
