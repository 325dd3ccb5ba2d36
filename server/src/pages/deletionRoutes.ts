import { Router } from 'express';
import type { Logger } from 'pino';

import type { AccountService } from '../account/accountService.js';
import type { ApiError } from '../apiError.js';
import { CODE_TTL_MINUTES } from '../auth/codeRules.js';
import type { CodeService } from '../auth/codeService.js';
import { parseCode, parseEmail } from '../auth/input.js';
import { prepareErrorResponse } from '../http/errorHandler.js';
import { getClientIp, type BodyRequest } from '../http/request.js';
import { renderTemplate } from '../templates.js';

interface DeletionForm {
  email: string;
  /** Absent in the first step, which asks for a code. */
  code?: string;
}

export function createDeletionRoutes(
  codeService: CodeService,
  accountService: AccountService,
  logger: Logger,
): Router {
  /** Runs the step that `form` belongs to and returns the next page. */
  async function submitForm(form: DeletionForm, ip: string): Promise<string> {
    const email = parseEmail(form.email);
    const codeRequest = { email, ip, purpose: 'deleteAccount' } as const;
    if (form.code === undefined) {
      await codeService.sendCode(codeRequest);
      return renderCodeForm({ email, code: '' });
    }

    await codeService.redeemCode({ ...codeRequest, code: parseCode(form.code) }, (transaction) =>
      accountService.eraseByEmail(transaction, email),
    );
    return renderTemplate('deletionDone', { email });
  }

  const router = Router();

  router.get('/delete-account', (_request, response) => {
    response.send(renderEmailForm({ email: '' }));
  });

  router.post('/delete-account', async (request: BodyRequest<DeletionForm>, response) => {
    const form = request.body;
    try {
      response.send(await submitForm(form, getClientIp(request)));
    } catch (error) {
      const message = describeError(prepareErrorResponse(response, error, logger), form);
      const renderForm = form.code === undefined ? renderEmailForm : renderCodeForm;
      response.send(renderForm(form, message));
    }
  });

  return router;
}

function renderEmailForm(form: DeletionForm, errorMessage?: string): string {
  return renderTemplate('deletionEmail', { ...form, errorMessage });
}

function renderCodeForm(form: DeletionForm, errorMessage?: string): string {
  return renderTemplate('deletionCode', { ...form, errorMessage, ttlMinutes: CODE_TTL_MINUTES });
}

function describeError({ code, retryAfterSeconds = 0 }: ApiError, form: DeletionForm): string {
  switch (code) {
    case 'invalid_request':
      return form.code === undefined
        ? 'Enter one e-mail address, like name@example.com.'
        : 'Enter the six digits from the e-mail.';
    case 'invalid_code':
      return 'That code is wrong or has expired. Check it, or ask for a new one.';
    case 'email_locked':
      return `Too many wrong codes. Ask for a new one in ${formatWait(retryAfterSeconds)}.`;
    case 'rate_limited':
      return `Too many requests. Try again in ${formatWait(retryAfterSeconds)}.`;
    case 'mail_unavailable':
      return "We couldn't send the e-mail. Please try again.";
    default:
      return 'Something went wrong on our side. Please try again.';
  }
}

function formatWait(seconds: number): string {
  if (seconds < 60) return formatUnit(seconds, 'second');
  if (seconds < 3600) return formatUnit(Math.ceil(seconds / 60), 'minute');
  return formatUnit(Math.ceil(seconds / 3600), 'hour');
}

function formatUnit(count: number, unit: string): string {
  return count.toLocaleString('en-GB', { style: 'unit', unit, unitDisplay: 'long' });
}
