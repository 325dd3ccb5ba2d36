import { randomInt, timingSafeEqual } from 'node:crypto';

import { addMilliseconds, MINUTE_MS } from '../clock.js';
import { CODE_LENGTH, CODE_TTL_MINUTES } from '../common/signInRules.js';

/** A code is valid only for the purpose that its mail states. */
export type CodePurpose = 'signIn' | 'deleteAccount';

export interface HashedCode {
  /** Hexadecimal. */
  hash: string;
  purpose: CodePurpose;
}

interface StoredCode extends HashedCode {
  expiresAtMs: number;
  /** False until the SMTP server confirms. A mail that timed out can still arrive. */
  isMailAccepted: boolean;
}

/** The codes and the failure count of one address. */
export interface CodeState {
  /** Oldest first. */
  codes: StoredCode[];
  failureCount: number;
  failuresExpireAt: Date;
}

export const MAX_FAILURE_COUNT = 5;
/** For each purpose. The chance of a guess grows with this number. */
const MAX_LIVE_CODE_COUNT = 3;
/** Both the duration of the lock and the time after which the failure count resets. */
const FAILURE_TTL_MS = 15 * MINUTE_MS;

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function listLiveCodes(state: CodeState, purpose: CodePurpose, now: Date): StoredCode[] {
  return state.codes.filter((code) => code.purpose === purpose && now.getTime() < code.expiresAtMs);
}

/** At the limit, evicts the oldest code without an accepted mail, or else the oldest. */
export function addCode(state: CodeState, newCode: HashedCode, now: Date): CodeState {
  const liveCodes = listLiveCodes(state, newCode.purpose, now);
  const evictedCode =
    liveCodes.length < MAX_LIVE_CODE_COUNT
      ? undefined
      : (liveCodes.find((code) => !code.isMailAccepted) ?? liveCodes[0]);
  const expiresAtMs = now.getTime() + CODE_TTL_MINUTES * MINUTE_MS;
  return {
    ...state,
    codes: [
      ...state.codes.filter((code) => code.purpose !== newCode.purpose),
      ...liveCodes.filter((code) => code !== evictedCode),
      { ...newCode, expiresAtMs, isMailAccepted: false },
    ],
  };
}

export function markMailAccepted(state: CodeState, { hash }: HashedCode): CodeState {
  return {
    ...state,
    codes: state.codes.map((code) =>
      code.hash === hash ? { ...code, isMailAccepted: true } : code,
    ),
  };
}

export function removeCode(state: CodeState, { hash }: HashedCode): CodeState {
  return { ...state, codes: state.codes.filter((code) => code.hash !== hash) };
}

export function isCodeValid(state: CodeState, { hash, purpose }: HashedCode, now: Date): boolean {
  return listLiveCodes(state, purpose, now).some((code) =>
    timingSafeEqual(Buffer.from(code.hash), Buffer.from(hash)),
  );
}

/** Voids every code of `purpose` and resets the failure count. */
export function applySuccess(state: CodeState, purpose: CodePurpose): CodeState {
  return {
    ...state,
    codes: state.codes.filter((code) => code.purpose !== purpose),
    failureCount: 0,
  };
}

/** The last allowed failure voids every code. */
export function applyFailure(state: CodeState, now: Date): CodeState {
  const failureCount = getFailureCount(state, now) + 1;
  return {
    codes: failureCount < MAX_FAILURE_COUNT ? state.codes : [],
    failureCount,
    failuresExpireAt: addMilliseconds(now, FAILURE_TTL_MS),
  };
}

/** Returns 0 when the address is not locked. */
export function getLockWaitMs(state: CodeState, now: Date): number {
  const isLocked = getFailureCount(state, now) >= MAX_FAILURE_COUNT;
  return isLocked ? state.failuresExpireAt.getTime() - now.getTime() : 0;
}

function getFailureCount(state: CodeState, now: Date): number {
  return now < state.failuresExpireAt ? state.failureCount : 0;
}
