import { createDevApp } from './devApp.js';
import { DEV_SETTINGS, loadDatabaseUrl } from './environment.js';
import { startMailReceiver } from './mailReceiver.js';
import { parseConfig } from '../src/config.js';
import { applyMigrations } from '../src/database/migrations.js';
import { createLogger } from '../src/logger.js';
import { startServer, waitForShutdownSignal } from '../src/server.js';
import { exitOnStartupError } from '../src/startupError.js';

try {
  await applyMigrations(loadDatabaseUrl());
  const mailReceiver = await startMailReceiver(({ to, code }) =>
    console.log(`Code for ${to}: ${code}`),
  );
  const config = parseConfig({
    ...process.env,
    ...DEV_SETTINGS,
    SMTP_URL: mailReceiver.url,
    // End-to-end tests sign in many addresses from loopback.
    CODES_PER_IP_PER_HOUR: '1000000',
  });
  const server = await startServer(config, createLogger('warn'), {
    wrapApp: (app) => createDevApp(app, mailReceiver),
  });
  console.log(`Matwell server: http://localhost:${server.port} (sign-in codes appear here)`);

  await waitForShutdownSignal();
  await server.close();
  await mailReceiver.close();
} catch (error) {
  exitOnStartupError(error);
}
