import { randomInt, timingSafeEqual } from 'node:crypto';

import { ApiError } from '../apiError.js';
import { addMilliseconds, MINUTE_MS } from '../clock.js';
import type { CodeState } from './codeRepository.js';
import { CODE_LENGTH } from './input.js';

/** A code is valid only for the purpose that its mail states. */
export type CodePurpose = 'signIn' | 'deleteAccount';

export const CODE_TTL_MINUTES = 10;
export const MAX_FAILURE_COUNT = 5;
/** Both the duration of the lock and the time after which the failure count resets. */
const FAILURE_TTL_MS = 15 * MINUTE_MS;

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function replaceCode(state: CodeState, codeHash: Buffer, now: Date): CodeState {
  return { ...state, codeHash, codeExpiresAt: addMilliseconds(now, CODE_TTL_MINUTES * MINUTE_MS) };
}

export function isCodeValid(state: CodeState, codeHash: Buffer, now: Date): boolean {
  return (
    state.codeHash !== null &&
    timingSafeEqual(state.codeHash, codeHash) &&
    now < state.codeExpiresAt
  );
}

export function addFailure(state: CodeState, now: Date): CodeState {
  const failureCount = getFailureCount(state, now) + 1;
  return {
    ...state,
    codeHash: failureCount < MAX_FAILURE_COUNT ? state.codeHash : null,
    failureCount,
    failuresExpireAt: addMilliseconds(now, FAILURE_TTL_MS),
  };
}

export function assertNotLocked(state: CodeState, now: Date): void {
  if (getFailureCount(state, now) < MAX_FAILURE_COUNT) return;
  throw new ApiError('email_locked', `email is locked after ${MAX_FAILURE_COUNT} wrong codes`, {
    retryAfterMs: state.failuresExpireAt.getTime() - now.getTime(),
  });
}

function getFailureCount(state: CodeState, now: Date): number {
  return now < state.failuresExpireAt ? state.failureCount : 0;
}
