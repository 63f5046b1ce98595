import { sql } from 'drizzle-orm';
import pg from 'pg';
import { CONNECTION_OPTIONS } from '../db/connection.js';

const CHANNEL_NAME = 'kuzovok_events';
const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 5000;

/**
 * Sends events to every server instance when the transaction commits. PostgreSQL limits the JSON of
 * each event to 8,000 bytes.
 * @param {import('../db/connection.js').Database} tx
 * @param {object[]} events
 * @returns {Promise<void>}
 */
export async function publishEvents(tx, events) {
  await tx.execute(sql`
    select count(pg_notify(${CHANNEL_NAME}, payload))
    from json_array_elements_text(${JSON.stringify(events)}) as payload
  `);
}

/**
 * Receives published events on a dedicated connection, and reconnects when it is lost. Events that
 * are published between `onDisconnect` and the reconnection are not delivered.
 * @param {object} options
 * @param {string} options.databaseUrl
 * @param {import('pino').Logger} options.logger
 * @param {(eventJson: string) => void} options.onEvent
 * @param {() => void} options.onDisconnect
 * @returns {Promise<{ isConnected: () => boolean, stop: () => Promise<void> }>}
 */
export async function startEventListener({ databaseUrl, logger, onEvent, onDisconnect }) {
  let client;
  let reconnectTimer;
  let isConnected = false;
  let isStopped = false;

  function scheduleReconnect() {
    isConnected = false;
    if (!isStopped) {
      onDisconnect();
      reconnectTimer = setTimeout(connectClient, RECONNECT_DELAY_MS);
    }
  }

  async function connectClient() {
    const newClient = new pg.Client({
      connectionString: databaseUrl,
      ...CONNECTION_OPTIONS,
      query_timeout: PROBE_INTERVAL_MS,
    });
    const closeAfterError = (error) => {
      logger.warn({ err: error }, 'Event listener connection failed');
      newClient.end();
    };
    // An idle listener cannot tell a silent network from an absence of events without a query.
    const probeTimer = setInterval(
      () => newClient.query('select 1').catch(closeAfterError),
      PROBE_INTERVAL_MS,
    );
    newClient.once('end', () => clearInterval(probeTimer));
    newClient.on('notification', ({ payload }) => onEvent(payload));
    newClient.on('error', closeAfterError);
    newClient.once('end', scheduleReconnect);
    client = newClient;

    try {
      await newClient.connect();
      await newClient.query(`listen ${CHANNEL_NAME}`);
      isConnected = true;
    } catch (error) {
      closeAfterError(error);
    }
  }

  await connectClient();
  return {
    isConnected: () => isConnected,
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
