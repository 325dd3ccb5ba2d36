import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer, waitForShutdownSignal } from './server.js';
import { exitOnStartupError } from './startupError.js';

try {
  const server = await startServer(parseConfig(process.env), createLogger('info'));
  await waitForShutdownSignal();
  await server.close();
} catch (error) {
  exitOnStartupError(error);
}
