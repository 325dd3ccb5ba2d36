import { Router } from 'express';

import type { CodeService } from './codeService.js';
import { parseCode, parseEmail } from './input.js';
import type { TokenService } from './tokenService.js';
import { getClientIp, type BodyRequest } from '../http/request.js';

export function createAuthRoutes(codeService: CodeService, tokenService: TokenService): Router {
  const router = Router();

  router.post('/auth/code', async (request: BodyRequest<{ email: string }>, response) => {
    const email = parseEmail(request.body.email);
    await codeService.sendCode({ email, ip: getClientIp(request), purpose: 'signIn' });
    response.sendStatus(204);
  });

  router.post(
    '/auth/verify',
    async (request: BodyRequest<{ email: string; code: string }>, response) => {
      const email = parseEmail(request.body.email);
      const code = parseCode(request.body.code);
      const tokens = await codeService.redeemCode(
        { email, code, ip: getClientIp(request), purpose: 'signIn' },
        (transaction) => tokenService.issueTokens(transaction, email),
      );
      response.json(tokens);
    },
  );

  router.post('/auth/refresh', async (request: BodyRequest<{ refreshToken: string }>, response) => {
    response.json(await tokenService.refreshTokens(request.body.refreshToken));
  });

  router.post('/auth/logout', async (request: BodyRequest<{ refreshToken: string }>, response) => {
    await tokenService.revokeFamily(request.body.refreshToken);
    response.sendStatus(204);
  });

  return router;
}
