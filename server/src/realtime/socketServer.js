import { WebSocketServer } from 'ws';
import { orderIdSchema } from '../schemas/orderRequestSchemas.js';
import { assertOrderOwner, getOrder } from '../services/order/orderQueries.js';
import { isSessionRevoked, resumeSession } from '../services/sessionService.js';
import { startEventListener } from './eventChannel.js';
import { CLOSE_CODES, SocketRegistry } from './socketRegistry.js';

const SUBPROTOCOL = 'bearer';
// Clients have nothing to send.
const MAX_CLIENT_MESSAGE_BYTES = 1024;
const CLOSE_TIMEOUT_MS = 2000;

/** Returns `{ subscription }`, or `{ closeCode }` for a request that is refused. */
async function authorizeRequest(context, request) {
  const [subprotocol, token] = (request.headers['sec-websocket-protocol'] ?? '').split(/\s*,\s*/);
  const query = new URLSearchParams(request.url.split('?')[1]);
  const { data: orderId } = orderIdSchema.safeParse(query.get('orderId'));

  try {
    const session = subprotocol === SUBPROTOCOL && token && (await resumeSession(context, token));
    if (!session) {
      return { closeCode: CLOSE_CODES.unauthorized };
    }
    if (!orderId) {
      return { closeCode: CLOSE_CODES.notFound };
    }
    assertOrderOwner(await getOrder(context.db, orderId), session.customerId);
    return { subscription: { orderId, sessionId: session.id } };
  } catch (error) {
    if (error.code === 'not_found') {
      return { closeCode: CLOSE_CODES.notFound };
    }
    context.logger.error({ err: error }, 'Socket authorization failed');
    return { closeCode: CLOSE_CODES.tryAgainLater };
  }
}

/** The event of a revocation during the handshake arrives before the socket is subscribed. */
async function closeSocketIfRevoked({ db, logger }, socket, sessionId) {
  try {
    if (await isSessionRevoked(db, sessionId)) {
      socket.close(CLOSE_CODES.unauthorized);
    }
  } catch (error) {
    logger.error({ err: error }, 'Socket authorization failed');
    socket.close(CLOSE_CODES.tryAgainLater);
  }
}

/**
 * Serves `/ws?orderId=` on an HTTP server.
 * @param {import('../app.js').Context} context
 * @param {import('node:http').Server} httpServer
 * @returns {Promise<{ sendHeartbeats: () => void, stop: () => Promise<void> }>}
 */
export async function startSocketServer(context, httpServer) {
  const { clock, config, logger } = context;
  const registry = new SocketRegistry(clock);
  const webSocketServer = new WebSocketServer({
    noServer: true,
    path: '/ws',
    clientTracking: false,
    maxPayload: MAX_CLIENT_MESSAGE_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
    handleProtocols: () => SUBPROTOCOL,
  });

  // No socket stays open while events could be missed, because a client refetches on reconnection.
  const listener = await startEventListener({
    databaseUrl: config.databaseUrl,
    logger,
    onEvent: (eventJson) => registry.handleEvent(eventJson),
    onDisconnect: () => registry.closeSockets(CLOSE_CODES.tryAgainLater),
  });

  const logSocketError = (error) => logger.debug({ err: error }, 'Socket error');

  // Authorization precedes the handshake, so a socket is subscribed by the time that it opens.
  httpServer.on('upgrade', async (request, connection, head) => {
    connection.on('error', logSocketError);
    const { subscription, closeCode } = await authorizeRequest(context, request);
    webSocketServer.handleUpgrade(request, connection, head, (socket) => {
      socket.on('error', logSocketError);
      if (subscription && listener.isConnected()) {
        registry.addSocket(socket, subscription);
        closeSocketIfRevoked(context, socket, subscription.sessionId);
      } else {
        socket.close(closeCode ?? CLOSE_CODES.tryAgainLater);
      }
    });
  });

  return {
    sendHeartbeats: () => registry.sendHeartbeats(),
    async stop() {
      webSocketServer.close();
      registry.closeSockets(CLOSE_CODES.serviceRestart);
      await listener.stop();
    },
  };
}
