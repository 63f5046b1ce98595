// Development entry: the production server with stand-in gateways, sample data and test logins.
import { setTimeout } from 'node:timers/promises';
import { loadDevConfig } from './devConfig.js';
import { startDevServer } from './devServer.js';

const SIMULATOR_INTERVAL_MS = 3000;

async function startOrExit() {
  try {
    return await startDevServer({ config: loadDevConfig(process.env), printLine: console.log });
  } catch (error) {
    console.error(
      error.code === 'EADDRINUSE'
        ? `Port ${error.port} is in use. Stop the program that uses it, or set PORT.`
        : error.message,
    );
    process.exit(1);
  }
}

const { url, simulator } = await startOrExit();
console.log(`Dev server listening on ${url}`);

while (true) {
  await setTimeout(SIMULATOR_INTERVAL_MS);
  await simulator.processOrders().catch((error) => console.error(`Simulator: ${error.message}`));
}
