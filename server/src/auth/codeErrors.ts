import { ApiError } from '../apiError.js';
import { MAX_FAILURE_COUNT } from './codeRules.js';

export function createLockError(retryAfterMs: number): ApiError {
  const message = `email is locked after ${MAX_FAILURE_COUNT} wrong codes`;
  return new ApiError('email_locked', message, { retryAfterMs });
}

export function createRateLimitError(retryAfterMs: number): ApiError {
  return new ApiError('rate_limited', 'Too many requests', { retryAfterMs });
}

export function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'code is wrong or expired');
}
