export const CLOSE_CODES = {
  serviceRestart: 1012,
  tryAgainLater: 1013,
  unauthorized: 4401,
  notFound: 4404,
};

const MAX_BUFFERED_BYTES = 64 * 1024;

// A client that stops reading is disconnected; it refetches the order when it reconnects.
function sendMessage(socket, messageJson) {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(messageJson);
  }
}

/** The open sockets of one server instance, by the order that each one watches. */
export class SocketRegistry {
  #clock;
  #socketsByOrderId = new Map();
  #sessionIdsBySocket = new Map();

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
    const orderSockets = this.#socketsByOrderId.get(orderId) ?? new Set();
    this.#socketsByOrderId.set(orderId, orderSockets.add(socket));
    this.#sessionIdsBySocket.set(socket, sessionId);
    socket.once('close', () => {
      this.#sessionIdsBySocket.delete(socket);
      orderSockets.delete(socket);
      if (orderSockets.size === 0) {
        this.#socketsByOrderId.delete(orderId);
      }
    });
    sendMessage(socket, this.#createHeartbeatJson());
  }

  /**
   * Forwards an order's event to its sockets, or closes the sockets of a revoked session.
   * @param {string} eventJson
   */
  handleEvent(eventJson) {
    const event = JSON.parse(eventJson);
    if (event.type === 'session_revoked') {
      this.#closeSessionSockets(event.sessionId);
      return;
    }
    for (const socket of this.#socketsByOrderId.get(event.orderId) ?? []) {
      sendMessage(socket, eventJson);
    }
  }

  sendHeartbeats() {
    const heartbeatJson = this.#createHeartbeatJson();
    for (const socket of this.#sessionIdsBySocket.keys()) {
      sendMessage(socket, heartbeatJson);
    }
  }

  /** @param {number} closeCode */
  closeSockets(closeCode) {
    for (const socket of this.#sessionIdsBySocket.keys()) {
      socket.close(closeCode);
    }
  }

  #closeSessionSockets(revokedSessionId) {
    for (const [socket, sessionId] of this.#sessionIdsBySocket) {
      if (sessionId === revokedSessionId) {
        socket.close(CLOSE_CODES.unauthorized);
      }
    }
  }

  #createHeartbeatJson() {
    return JSON.stringify({ type: 'heartbeat', time: this.#clock.getCurrentTime() });
  }
}
