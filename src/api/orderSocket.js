import { focusManager, onlineManager } from '@tanstack/react-query';

import { setServerTime } from './serverClock';

/** @import { WorkerLocation } from './schema' */

/** @typedef {'connecting' | 'open' | 'reconnecting' | 'closed'} ConnectionState */

/**
 * @typedef {object} OrderSocketOptions
 * @property {string} apiUrl
 * @property {string} token
 * @property {string} orderId
 * @property {() => Promise<unknown>} refetchOrder Called on connection and for each new version.
 * @property {(location: WorkerLocation) => void} onLocation
 * @property {(state: ConnectionState) => void} onStateChange
 * @property {() => void} onUnauthorized
 */

// The server sends a heartbeat every 15 s, so this is two missed ones and a margin.
const HEARTBEAT_TIMEOUT_MS = 35_000;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;
const NOT_FOUND_CLOSE_CODE = 4404;

/**
 * The live connection of one order. It is `open` once the server has sent a message and the order
 * has been refetched, and `reconnecting` from any failure until then. `closed` is final.
 */
export class OrderSocket {
  #options;
  #state = 'connecting';
  #webSocket = null;
  #hasReceivedMessage = false;
  #failureCount = 0;
  #heartbeatTimeoutId;
  #backoffTimeoutId;
  #unsubscribeFunctions = [];
  #latestVersion = 0;
  #recordedAtMsByWorkerId = new Map();

  /** @param {OrderSocketOptions} options */
  constructor(options) {
    this.#options = options;
  }

  open() {
    // A socket can die without a close event in the background, or when the network changes.
    this.#unsubscribeFunctions = [
      focusManager.subscribe((isFocused) => isFocused && this.#connect()),
      onlineManager.subscribe((isOnline) => isOnline && this.#connect()),
    ];
    this.#connect();
  }

  close() {
    this.#unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.#disconnect();
    this.#setState('closed');
  }

  #connect() {
    this.#disconnect();
    const { apiUrl, token, orderId } = this.#options;
    const url = `${apiUrl.replace(/^http/, 'ws')}/ws?orderId=${encodeURIComponent(orderId)}`;
    this.#webSocket = new WebSocket(url, ['bearer', token]);
    this.#webSocket.onmessage = ({ data }) => this.#handleEvent(JSON.parse(data));
    this.#webSocket.onclose = ({ code }) => this.#handleClose(code);
    this.#hasReceivedMessage = false;
    this.#restartHeartbeatTimeout();
  }

  #disconnect() {
    clearTimeout(this.#heartbeatTimeoutId);
    clearTimeout(this.#backoffTimeoutId);
    if (!this.#webSocket) return;
    this.#webSocket.onmessage = null;
    this.#webSocket.onclose = null;
    this.#webSocket.close();
    this.#webSocket = null;
  }

  #reconnectAfterBackoff() {
    this.#disconnect();
    const backoffMs = calculateBackoffMs(this.#failureCount);
    this.#backoffTimeoutId = setTimeout(() => this.#connect(), backoffMs);
    this.#failureCount += 1;
    this.#setState('reconnecting');
  }

  #restartHeartbeatTimeout() {
    clearTimeout(this.#heartbeatTimeoutId);
    this.#heartbeatTimeoutId = setTimeout(
      () => this.#reconnectAfterBackoff(),
      HEARTBEAT_TIMEOUT_MS,
    );
  }

  #handleClose(code) {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.close();
      this.#options.onUnauthorized();
    } else if (code === NOT_FOUND_CLOSE_CODE) {
      this.close();
    } else {
      this.#reconnectAfterBackoff();
    }
  }

  #handleEvent(event) {
    this.#restartHeartbeatTimeout();
    if (!this.#hasReceivedMessage) {
      // The server does not replay what happened before the subscription began.
      this.#hasReceivedMessage = true;
      this.#synchronizeOrder();
    }
    if (event.type === 'heartbeat') setServerTime(event.time);
    if (event.type === 'location') this.#handleLocation(event);
    if (event.type === 'status' || event.type === 'crew') this.#handleVersion(event.version);
  }

  #handleLocation(location) {
    const recordedAtMs = Date.parse(location.recordedAt);
    if (recordedAtMs < (this.#recordedAtMsByWorkerId.get(location.workerId) ?? 0)) return;
    this.#recordedAtMsByWorkerId.set(location.workerId, recordedAtMs);
    this.#options.onLocation(location);
  }

  // An event carries one field, while the fee, the deadlines and the bill change with it.
  #handleVersion(version) {
    if (version <= this.#latestVersion) return;
    this.#latestVersion = version;
    this.#synchronizeOrder();
  }

  async #synchronizeOrder() {
    const webSocket = this.#webSocket;
    const [result] = await Promise.allSettled([this.#options.refetchOrder()]);
    if (webSocket !== this.#webSocket) return;
    if (result.status === 'fulfilled') {
      this.#failureCount = 0;
      this.#setState('open');
    } else {
      this.#reconnectAfterBackoff();
    }
  }

  #setState(state) {
    if (state === this.#state) return;
    this.#state = state;
    this.#options.onStateChange(state);
  }
}

// The random factor of 0.5 to 1 spreads the reconnections of all phones after a server restart.
function calculateBackoffMs(failureCount) {
  const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return maxDelayMs * (1 - Math.random() / 2);
}
