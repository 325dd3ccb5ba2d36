import { createDevApp } from './devApp.js';
import { DEV_SETTINGS, loadDatabaseUrl } from './environment.js';
import { startMailReceiver } from './mailReceiver.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';
import { parseConfig } from '../src/config.js';
import { applyMigrations } from '../src/database/migrations.js';
import { createLogger } from '../src/logger.js';
import { startServer, waitForShutdownSignal } from '../src/server.js';
import { exitOnStartupError } from '../src/startupError.js';

try {
  // The browser tests pass this flag, so that they leave the developer's database untouched.
  const temporaryDatabase = process.argv.includes('--temporary-database')
    ? await createTemporaryDatabase()
    : undefined;
  const databaseUrl = temporaryDatabase?.url ?? loadDatabaseUrl();
  await applyMigrations(databaseUrl);
  const mailReceiver = await startMailReceiver(({ to, code }) =>
    console.log(`Code for ${to}: ${code}`),
  );
  const config = parseConfig({
    ...process.env,
    ...DEV_SETTINGS,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailReceiver.url,
    // End-to-end tests sign in many addresses from loopback.
    CODES_PER_IP_PER_HOUR: '1000000',
  });
  const server = await startServer(config, createLogger('warn'), (app) =>
    createDevApp(app, mailReceiver),
  );
  console.log(`Matwell server: http://localhost:${server.port} (sign-in codes appear here)`);

  await waitForShutdownSignal();
  await server.close();
  await mailReceiver.close();
  await temporaryDatabase?.drop();
} catch (error) {
  exitOnStartupError(error);
}
