export const CLOSE_CODES = {
  policyViolation: 1008,
  serviceRestart: 1012,
  tryAgainLater: 1013,
  unauthorized: 4401,
  notFound: 4404,
};

const MAX_BUFFERED_BYTES = 64 * 1024;
const MAX_SOCKETS_PER_SESSION = 20;

// A client that stops reading is disconnected; it refetches the order when it reconnects.
function sendMessage(socket, messageJson) {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(messageJson);
  }
}

/** Keeps a socket in the set under `key` until it closes, and returns that set. */
function indexSocket(socketsByKey, key, socket) {
  const sockets = socketsByKey.get(key) ?? new Set();
  socketsByKey.set(key, sockets.add(socket));
  socket.once('close', () => {
    sockets.delete(socket);
    if (sockets.size === 0) {
      socketsByKey.delete(key);
    }
  });
  return sockets;
}

/** The open sockets of one server instance, by order and by session. */
export class SocketRegistry {
  #clock;
  #socketsByOrderId = new Map();
  #socketsBySessionId = new Map();

  /** @param {import('../clock.js').Clock} clock */
  constructor(clock) {
    this.#clock = clock;
  }

  /**
   * Subscribes a socket to an order until it closes, and sends its first heartbeat.
   * @param {import('ws').WebSocket} socket
   * @param {{ orderId: string, sessionId: string }} subscription
   */
  addSocket(socket, { orderId, sessionId }) {
    indexSocket(this.#socketsByOrderId, orderId, socket);
    const sessionSockets = indexSocket(this.#socketsBySessionId, sessionId, socket);
    for (const oldSocket of [...sessionSockets].slice(0, -MAX_SOCKETS_PER_SESSION)) {
      oldSocket.close(CLOSE_CODES.policyViolation);
    }
    sendMessage(socket, this.#createHeartbeatJson());
  }

  /**
   * Forwards an order's event to its sockets, or closes the sockets of a revoked session.
   * @param {string} eventJson
   */
  handleEvent(eventJson) {
    const event = JSON.parse(eventJson);
    if (event.type === 'session_revoked') {
      for (const socket of this.#socketsBySessionId.get(event.sessionId) ?? []) {
        socket.close(CLOSE_CODES.unauthorized);
      }
      return;
    }
    for (const socket of this.#socketsByOrderId.get(event.orderId) ?? []) {
      sendMessage(socket, eventJson);
    }
  }

  sendHeartbeats() {
    const heartbeatJson = this.#createHeartbeatJson();
    for (const socket of this.#listSockets()) {
      sendMessage(socket, heartbeatJson);
    }
  }

  /** @param {number} closeCode */
  closeSockets(closeCode) {
    for (const socket of this.#listSockets()) {
      socket.close(closeCode);
    }
  }

  #listSockets() {
    return [...this.#socketsByOrderId.values()].flatMap((sockets) => [...sockets]);
  }

  #createHeartbeatJson() {
    return JSON.stringify({ type: 'heartbeat', time: this.#clock.getCurrentTime() });
  }
}
