import pino from 'pino';

import { SECOND_MS } from './clock.js';
import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer, waitForShutdownSignal } from './server.js';
import { exitOnStartupError } from './startupError.js';

// Batches the lines, to spare each request a write. Pino flushes the rest on exit.
const logDestination = pino.destination({ sync: false, minLength: 4096, periodicFlush: SECOND_MS });

try {
  const server = await startServer(parseConfig(process.env), createLogger('info', logDestination));
  await waitForShutdownSignal();
  await server.close();
} catch (error) {
  exitOnStartupError(error);
}
