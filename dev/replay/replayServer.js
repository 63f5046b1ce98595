import { once } from 'node:events';
import { WebSocketServer } from 'ws';

/**
 * After `delayMs`, a step sends `event` or closes the connection with `closeCode`.
 * @typedef {{ delayMs?: number, event?: object, closeCode?: number }} Step
 */

/** @typedef {{ url: string, protocols: string[] }} ConnectionRequest */

/**
 * Starts a loopback server that speaks the protocol of `/ws`. The first connection gets the first
 * script, the second gets the second, and every connection beyond `scripts` gets the last.
 * @param {Step[][]} scripts
 * @returns {Promise<{ apiUrl: string, requests: ConnectionRequest[], stop: () => Promise<void> }>}
 */
export async function startReplayServer(scripts) {
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    handleProtocols: () => 'bearer',
  });
  const requests = [];

  server.on('connection', (socket, { url, headers }) => {
    const script = scripts[requests.length] ?? scripts.at(-1);
    requests.push({ url, protocols: headers['sec-websocket-protocol'].split(/, */) });
    replayScript(socket, script);
  });
  await once(server, 'listening');

  async function stop() {
    server.clients.forEach((socket) => socket.terminate());
    server.close();
    await once(server, 'close');
  }

  return { apiUrl: `http://127.0.0.1:${server.address().port}`, requests, stop };
}

async function replayScript(socket, script) {
  for (const { delayMs, event, closeCode } of script) {
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (socket.readyState !== socket.OPEN) return;
    if (closeCode) socket.close(closeCode);
    else socket.send(JSON.stringify(event));
  }
}
