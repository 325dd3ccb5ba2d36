import { Router } from 'express';
import type { Logger } from 'pino';

import {
  describeError,
  renderCodeForm,
  renderConfirmation,
  renderEmailForm,
  type DeletionForm,
} from './deletionPages.js';
import type { AccountService } from '../account/accountService.js';
import { ApiError } from '../apiError.js';
import type { CodeRequest } from '../auth/codeRequest.js';
import type { CodeSender } from '../auth/codeSender.js';
import type { CodeVerifier } from '../auth/codeVerifier.js';
import { parseCode, parseEmail } from '../auth/input.js';
import { prepareErrorResponse } from '../http/errorHandler.js';
import { getClientIp, type BodyRequest } from '../http/request.js';
import { validateBody } from '../http/validation.js';

export function createDeletionRoutes(
  codeSender: CodeSender,
  codeVerifier: CodeVerifier,
  accountService: AccountService,
  logger: Logger,
): Router {
  /** A double click or a reload meets the resend interval, and still needs the code field. */
  async function submitEmail(codeRequest: CodeRequest): Promise<string> {
    const form = { email: codeRequest.email };
    try {
      await codeSender.sendCode(codeRequest);
      return renderCodeForm(form);
    } catch (error) {
      const isRateLimited = error instanceof ApiError && error.code === 'rate_limited';
      if (!isRateLimited || !(await codeSender.hasLiveCode(codeRequest))) throw error;
      return renderCodeForm(form, { resendWaitSeconds: error.retryAfterSeconds });
    }
  }

  /** Runs the step that `form` belongs to and returns the next page. */
  async function submitForm(form: DeletionForm, ip: string): Promise<string> {
    const email = parseEmail(form.email);
    const codeRequest = { email, ip, purpose: 'deleteAccount' } as const;
    if (form.code === undefined) return submitEmail(codeRequest);

    await codeVerifier.redeemCode(
      { ...codeRequest, code: parseCode(form.code), idempotencyKey: form.idempotencyKey },
      {
        onValidCode: (transaction) => accountService.eraseByEmail(transaction, email),
        onRepeat: async () => undefined,
      },
    );
    return renderConfirmation(email);
  }

  const router = Router();

  router.get('/delete-account', (_request, response) => {
    response.send(renderEmailForm({ email: '' }));
  });

  router.post(
    '/delete-account',
    ...validateBody('DeletionForm', 'application/x-www-form-urlencoded'),
    async (request: BodyRequest<DeletionForm>, response) => {
      const form = request.body;
      try {
        response.send(await submitForm(form, getClientIp(request)));
      } catch (error) {
        const errorMessage = describeError(prepareErrorResponse(response, error, logger), form);
        const renderForm = form.code === undefined ? renderEmailForm : renderCodeForm;
        response.send(renderForm(form, { errorMessage }));
      }
    },
  );

  return router;
}
