import { ApiError } from '../apiError.js';
import { addMilliseconds, DAY_MS, MINUTE_MS, type Clock } from '../clock.js';
import type { Config } from '../config.js';
import { findAttempt, upsertAttempt } from './attemptRepository.js';
import { createInvalidCodeError, createLockError, createRateLimitError } from './codeErrors.js';
import { saveCodeState, selectCodeStateForUpdate } from './codeRepository.js';
import { hashCode, type CodeRequest } from './codeRequest.js';
import {
  applyFailure,
  applySuccess,
  getLockWaitMs,
  isCodeValid,
  type CodePurpose,
} from './codeRules.js';
import { computeHmac, hashEmail } from './hashing.js';
import { createLimitPolicy } from './limitPolicy.js';
import { consumeLimits } from './rateLimitRepository.js';
import { CODE_TTL_MINUTES } from '../common/signInRules.js';
import type { Database, Queryable } from '../database/database.js';

/** How long an attempt can be repeated. A repeated deletion only shows its confirmation. */
const ATTEMPT_TTL_MS: Record<CodePurpose, number> = {
  signIn: CODE_TTL_MINUTES * MINUTE_MS,
  deleteAccount: DAY_MS,
};

interface Attempt extends CodeRequest {
  code: string;
  /** Known only to the client that made the attempt. Without it, no request is a repeat. */
  idempotencyKey?: string;
}

/** Both run in the transaction that checks the code, so a failure keeps the code. */
interface RedemptionHandlers<Result> {
  onValidCode(transaction: Queryable): Promise<Result>;
  /** Called for a repeat of an attempt that succeeded. */
  onRepeat(transaction: Queryable): Promise<Result>;
}

export interface CodeVerifier {
  redeemCode<Result>(attempt: Attempt, handlers: RedemptionHandlers<Result>): Promise<Result>;
}

export function createCodeVerifier(database: Database, clock: Clock, config: Config): CodeVerifier {
  const { authSecret } = config;
  const limitPolicy = createLimitPolicy(config);

  function hashAttempt({ purpose, email, code, idempotencyKey }: Attempt): Buffer | undefined {
    if (idempotencyKey === undefined) return undefined;
    return computeHmac(authSecret, 'attempt', purpose, email, code, idempotencyKey);
  }

  /** Returns the error of a wrong code, since throwing it would roll the failure count back. */
  async function checkAttempt<Result>(
    transaction: Queryable,
    attempt: Attempt,
    { onValidCode, onRepeat }: RedemptionHandlers<Result>,
  ): Promise<Result | ApiError> {
    const emailHash = hashEmail(authSecret, attempt.email);
    const state = await selectCodeStateForUpdate(transaction, emailHash);
    const now = clock.now();
    if (getLockWaitMs(state, now) > 0) throw createLockError(getLockWaitMs(state, now));

    const attemptHash = hashAttempt(attempt);
    const earlierAttempt = attemptHash && (await findAttempt(transaction, attemptHash, now));
    if (earlierAttempt) {
      // Removes the row again if only the lock created it.
      await saveCodeState(transaction, emailHash, state);
      return earlierAttempt.isValid ? onRepeat(transaction) : createInvalidCodeError();
    }

    const isValid = isCodeValid(state, hashCode(authSecret, attempt, attempt.code), now);
    const nextState = isValid ? applySuccess(state, attempt.purpose) : applyFailure(state, now);
    await saveCodeState(transaction, emailHash, nextState);
    if (attemptHash) {
      const expiresAt = addMilliseconds(now, ATTEMPT_TTL_MS[attempt.purpose]);
      await upsertAttempt(transaction, attemptHash, isValid, expiresAt);
    }

    if (isValid) return onValidCode(transaction);
    const lockWaitMs = getLockWaitMs(nextState, now);
    return lockWaitMs > 0 ? createLockError(lockWaitMs) : createInvalidCodeError();
  }

  return {
    async redeemCode(attempt, handlers) {
      await database.runTransaction(async (transaction) => {
        const waitMs = await consumeLimits(transaction, [limitPolicy.getIpVerifyLimit(attempt)]);
        if (waitMs > 0) throw createRateLimitError(waitMs);
      });

      const outcome = await database.runTransaction((transaction) =>
        checkAttempt(transaction, attempt, handlers),
      );
      if (outcome instanceof ApiError) throw outcome;
      return outcome;
    },
  };
}
