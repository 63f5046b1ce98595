/** Replaces the global WebSocket in screen tests; the test emits the server's events. */
export default class FakeWebSocket {
  /** @type {FakeWebSocket[]} */
  static instances = [];

  /** @returns {FakeWebSocket[]} */
  static getOpenInstances() {
    return FakeWebSocket.instances.filter((socket) => !socket.isClosed);
  }

  /**
   * @param {string} url
   * @param {string[]} protocols
   */
  constructor(url, protocols) {
    this.url = url;
    this.protocols = protocols;
    this.isClosed = false;
    FakeWebSocket.instances.push(this);
  }

  close() {
    this.isClosed = true;
  }

  /** @param {object} event */
  emitMessage(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  /** @param {number} code */
  emitClose(code) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
