import { z } from 'zod/v3';

import { ApiError } from '../apiError.js';

export const CODE_LENGTH = 6;

const emailSchema = z.string().email().max(254);
const codeSchema = z.string().length(CODE_LENGTH).regex(/^\d+$/);

/** Returns the canonical form of one ASCII address. */
export function parseEmail(input: string): string {
  const email = normalizeText(input).trim().toLowerCase();
  if (/[\r\n]/.test(input) || !emailSchema.safeParse(email).success) {
    throw new ApiError('invalid_request', 'email must be one ASCII address without a line break');
  }
  return email;
}

/** Returns the digits of a code that may be grouped with spaces or dashes. */
export function parseCode(input: string): string {
  const code = normalizeText(input).replace(/[\s\p{Dash}]/gu, '');
  if (!codeSchema.safeParse(code).success) {
    throw new ApiError('invalid_request', `code must have ${CODE_LENGTH} digits`);
  }
  return code;
}

/** Folds full-width characters and removes the invisible ones that come with pasted text. */
function normalizeText(input: string): string {
  return input.normalize('NFKC').replace(/\p{Format}/gu, '');
}
