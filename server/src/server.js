import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { connectDatabase } from './db/connection.js';

export async function startServer({ middlewares = [], ...dependencies }) {
  const { config, logger } = dependencies;
  const db = connectDatabase(config.databaseUrl, logger);
  const httpServer = createServer(createApp({ ...dependencies, db }, middlewares));
  await once(httpServer.listen(config.port, config.host), 'listening');
  return {
    port: httpServer.address().port,
    db,
    async stop() {
      await once(httpServer.close(), 'close');
      await db.$client.end();
    },
  };
}
