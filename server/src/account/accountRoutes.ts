import { Router } from 'express';

import type { AccountService } from './accountService.js';
import { getBearerToken } from '../http/request.js';

export function createAccountRoutes(accountService: AccountService): Router {
  return Router().delete('/account', async (request, response) => {
    await accountService.eraseByAccessToken(getBearerToken(request));
    response.sendStatus(204);
  });
}
