import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

/**
 * Starts a TCP proxy in front of the dev server. Playwright's offline mode cannot replace it: that
 * mode also blocks the preview's own files, so the app could not be relaunched offline.
 * @returns {Promise<{ url: string, disconnect(): void, reconnect(): void, stop(): void }>}
 */
export async function startApiProxy() {
  const { hostname, port } = new URL(process.env.E2E_API_URL);
  const clientSockets = new Set();
  let isConnected = true;

  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    if (!isConnected) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    const upstreamSocket = net.connect({ host: hostname, port, noDelay: true });
    pipeline(clientSocket, upstreamSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, hostname), 'listening');

  function disconnect() {
    isConnected = false;
    clientSockets.forEach((clientSocket) => clientSocket.destroy());
  }

  return {
    url: `http://${hostname}:${server.address().port}`,
    disconnect,
    reconnect() {
      isConnected = true;
    },
    stop() {
      disconnect();
      server.close();
    },
  };
}
