import { ApiError } from '../apiError.js';
import { CODE_LENGTH, isValidEmail, normalizeEmail, normalizeText } from '../common/signInRules.js';

const CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`);

/** Returns the canonical form of one ASCII address. */
export function parseEmail(input: string): string {
  if (/[\r\n]/.test(input) || !isValidEmail(input)) {
    throw new ApiError('invalid_request', 'email must be one ASCII address without a line break');
  }
  return normalizeEmail(input);
}

/** Returns the digits of a code that may be grouped with spaces or dashes. */
export function parseCode(input: string): string {
  const code = normalizeText(input).replace(/[\s\p{Dash}]/gu, '');
  if (!CODE_PATTERN.test(code)) {
    throw new ApiError('invalid_request', `code must have ${CODE_LENGTH} digits`);
  }
  return code;
}
