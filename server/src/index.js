import { systemClock } from './clock.js';
import { loadConfig } from './config/index.js';
import { createGorushGateway } from './gateways/gorushGateway.js';
import { createKannelGateway } from './gateways/kannelGateway.js';
import { createValhallaEngine } from './gateways/valhallaEngine.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

const logger = createLogger();

try {
  const config = loadConfig(process.env);
  const server = await startServer({
    config,
    logger,
    clock: systemClock,
    smsGateway: createKannelGateway({ url: config.smsGatewayUrl }),
    pushGateway: config.pushGatewayUrl && createGorushGateway({ url: config.pushGatewayUrl }),
    routingEngine: config.valhallaUrl && createValhallaEngine({ url: config.valhallaUrl }),
  });

  const shutdownSignal = new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
  logger.info({ host: config.host, port: server.port }, 'Server started');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await server.stop();
  logger.info('Server stopped');
} catch (error) {
  logger.fatal(error.message);
  process.exitCode = 1;
}
