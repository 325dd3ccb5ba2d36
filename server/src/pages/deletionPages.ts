import { randomUUID } from 'node:crypto';

import type { ApiError } from '../apiError.js';
import { formatWait } from '../common/formatWait.js';
import { CODE_TTL_MINUTES } from '../common/signInRules.js';
import { renderTemplate } from '../templates.js';

export interface DeletionForm {
  email: string;
  /** Absent in the first step, which asks for a code. */
  code?: string;
  idempotencyKey?: string;
}

interface FormNotices {
  errorMessage?: string;
  /** Set when no new code was sent, because an earlier one is recent. */
  resendWaitSeconds?: number;
}

export function renderEmailForm(
  { email }: DeletionForm,
  { errorMessage }: FormNotices = {},
): string {
  return renderTemplate('deletionEmail', { email, errorMessage });
}

/** Each rendering has its own key, so only a double click or a reload repeats an attempt. */
export function renderCodeForm(
  { email }: DeletionForm,
  { errorMessage, resendWaitSeconds }: FormNotices = {},
): string {
  return renderTemplate('deletionCode', {
    email,
    errorMessage,
    resendWait: resendWaitSeconds && formatWait(resendWaitSeconds),
    idempotencyKey: randomUUID(),
    ttlMinutes: CODE_TTL_MINUTES,
  });
}

export function renderConfirmation(email: string): string {
  return renderTemplate('deletionDone', { email });
}

export function describeError(
  { code, retryAfterSeconds = 0 }: ApiError,
  form: DeletionForm,
): string {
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
      return "We couldn't send the e-mail. Check the address, or try again shortly.";
    default:
      return 'Something went wrong on our side. Please try again.';
  }
}
