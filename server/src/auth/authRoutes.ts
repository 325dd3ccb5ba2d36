import { Router } from 'express';

import type { CodeSender } from './codeSender.js';
import type { CodeVerifier } from './codeVerifier.js';
import { parseCode, parseEmail } from './input.js';
import type { TokenService } from './tokenService.js';
import { getClientIp, type BodyRequest } from '../http/request.js';
import { validateBody } from '../http/validation.js';

interface VerifyBody {
  email: string;
  code: string;
  idempotencyKey?: string;
}

export function createAuthRoutes(
  codeSender: CodeSender,
  codeVerifier: CodeVerifier,
  tokenService: TokenService,
): Router {
  const router = Router();

  router.post(
    '/auth/code',
    ...validateBody('CodeRequest'),
    async (request: BodyRequest<{ email: string }>, response) => {
      const email = parseEmail(request.body.email);
      await codeSender.sendCode({ email, ip: getClientIp(request), purpose: 'signIn' });
      response.sendStatus(204);
    },
  );

  router.post(
    '/auth/verify',
    ...validateBody('VerifyRequest'),
    async (request: BodyRequest<VerifyBody>, response) => {
      const email = parseEmail(request.body.email);
      const code = parseCode(request.body.code);
      const { idempotencyKey } = request.body;
      const tokens = await codeVerifier.redeemCode(
        { email, code, idempotencyKey, ip: getClientIp(request), purpose: 'signIn' },
        {
          onValidCode: (transaction) => tokenService.issueTokens(transaction, email),
          onRepeat: (transaction) => tokenService.reissueTokens(transaction, email),
        },
      );
      response.json(tokens);
    },
  );

  router.post(
    '/auth/refresh',
    ...validateBody('RefreshTokenRequest'),
    async (request: BodyRequest<{ refreshToken: string }>, response) => {
      response.json(await tokenService.refreshTokens(request.body.refreshToken));
    },
  );

  router.post(
    '/auth/logout',
    ...validateBody('RefreshTokenRequest'),
    async (request: BodyRequest<{ refreshToken: string }>, response) => {
      await tokenService.revokeFamily(request.body.refreshToken);
      response.sendStatus(204);
    },
  );

  return router;
}
