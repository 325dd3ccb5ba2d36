import express, { type Express } from 'express';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createAccountRoutes } from './account/accountRoutes.js';
import { createAccountService } from './account/accountService.js';
import { ApiError } from './apiError.js';
import { createAuthRoutes } from './auth/authRoutes.js';
import { createCodeSender } from './auth/codeSender.js';
import { createCodeVerifier } from './auth/codeVerifier.js';
import { createTokenService } from './auth/tokenService.js';
import type { Clock } from './clock.js';
import type { Config } from './config.js';
import { createDatabase } from './database/database.js';
import { createHealthRoutes } from './health/healthRoutes.js';
import { createErrorHandler } from './http/errorHandler.js';
import { createRequestLog } from './http/requestLog.js';
import { createSecurityHeaders } from './http/securityHeaders.js';
import type { Mailer } from './mail/mailer.js';
import { createMediaRoutes } from './media/mediaRoutes.js';
import { createMediaService } from './media/mediaService.js';
import { createAssetRoutes } from './pages/assetRoutes.js';
import { createDeletionRoutes } from './pages/deletionRoutes.js';
import { createLegalRoutes } from './pages/legalRoutes.js';

interface AppDependencies {
  pool: Pool;
  mailer: Mailer;
  clock: Clock;
  config: Config;
  logger: Logger;
}

export async function createApp({
  pool,
  mailer,
  clock,
  config,
  logger,
}: AppDependencies): Promise<Express> {
  const database = createDatabase(pool);
  const codeSender = createCodeSender(database, mailer, clock, config, logger);
  const codeVerifier = createCodeVerifier(database, clock, config);
  const tokenService = createTokenService(database, clock, config);
  const accountService = createAccountService(database, clock, config);
  const mediaService = await createMediaService(config.mediaDirectory);

  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  // Only media is revalidated, and its ETags are computed at start.
  app.disable('etag');
  app.use(createRequestLog(logger));
  app.use(createSecurityHeaders());

  app.use(createAuthRoutes(codeSender, codeVerifier, tokenService));
  app.use(createMediaRoutes(mediaService, tokenService));
  app.use(createAccountRoutes(accountService));
  app.use(createHealthRoutes(database));
  app.use(createLegalRoutes());
  app.use(createDeletionRoutes(codeSender, codeVerifier, accountService, logger));
  app.use(createAssetRoutes());

  app.use(() => {
    throw new ApiError('not_found', 'No such route');
  });
  app.use(createErrorHandler(logger));
  return app;
}
