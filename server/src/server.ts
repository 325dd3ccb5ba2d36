import type { Express } from 'express';
import type { Logger } from 'pino';

import { createApp } from './app.js';
import { systemClock } from './clock.js';
import type { Config } from './config.js';
import { createDatabase } from './database/database.js';
import { assertDatabaseReachable, createPool } from './database/pool.js';
import { schedulePurge } from './database/purge.js';
import { startHttpServer, type RunningServer } from './http/httpServer.js';
import { installMessageClasses } from './http/messageClasses.js';
import { createSmtpMailer } from './mail/mailer.js';

/** `wrapApp` lets the dev entry mount the app inside another one. */
export async function startServer(
  config: Config,
  logger: Logger,
  wrapApp = (app: Express): Express => app,
): Promise<RunningServer> {
  await assertDatabaseReachable(config.databaseUrl);
  const pool = createPool(config.databaseUrl, logger);
  const mailer = createSmtpMailer(config);
  const app = wrapApp(await createApp({ pool, mailer, clock: systemClock, config, logger }));
  const messageClasses = installMessageClasses(app);
  const httpServer = await startHttpServer(app, config.port, config.host, messageClasses);
  const stopPurge = schedulePurge(createDatabase(pool), systemClock, logger);
  logger.info({ port: httpServer.port }, 'server started');

  return {
    port: httpServer.port,

    async close() {
      stopPurge();
      await httpServer.close();
      await pool.end();
      logger.info('server stopped');
    },
  };
}

export async function waitForShutdownSignal(): Promise<void> {
  // The listeners stay, because npm forwards a terminal's SIGINT and so delivers it twice.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
