import { loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';
import { waitForShutdownSignal } from './shutdownSignal.js';

const logger = createLogger();

// Node's default handler would print the error's message and properties.
process.on('uncaughtException', (error) => {
  logger.fatal({ error }, 'Uncaught exception');
  process.exit(1);
});

let server;
try {
  server = await startServer({ config: loadConfig(process.env), logger });
} catch (error) {
  logger.fatal({ error, reason: error.message }, 'Startup failed');
  process.exit(1);
}

const shutdownSignal = waitForShutdownSignal();
logger.info({ port: server.port }, 'Listening');

const signal = await shutdownSignal;
logger.info({ signal }, 'Shutting down');
await server.close();
