import { ApiError } from '../apiError.js';
import type { Clock } from '../clock.js';
import type { Config } from '../config.js';
import {
  deleteCodeState,
  findCodeState,
  selectCodeStateForUpdate,
  updateCodeState,
} from './codeRepository.js';
import {
  addFailure,
  assertNotLocked,
  generateCode,
  isCodeValid,
  replaceCode,
  type CodePurpose,
} from './codeRules.js';
import { computeHmac, hashEmail } from './hashing.js';
import { createLimitPolicy } from './limitPolicy.js';
import { consumeLimits, refundLimits } from './rateLimitRepository.js';
import type { Database, Queryable } from '../database/database.js';
import { renderCodeMail } from '../mail/codeMail.js';
import type { Mailer } from '../mail/mailer.js';

interface CodeRequest {
  email: string;
  ip: string;
  purpose: CodePurpose;
}

/** Reads no account, so neither its responses nor their timing reveal whether one exists. */
export interface CodeService {
  sendCode(request: CodeRequest): Promise<void>;
  /** Runs `onValidCode` in the transaction that consumes the code, so a failure keeps the code. */
  redeemCode<Result>(
    request: CodeRequest & { code: string },
    onValidCode: (transaction: Queryable) => Promise<Result>,
  ): Promise<Result>;
}

export function createCodeService(
  database: Database,
  mailer: Mailer,
  clock: Clock,
  config: Config,
): CodeService {
  const limitPolicy = createLimitPolicy(config);

  function hashCode({ email, purpose }: CodeRequest, code: string): Buffer {
    return computeHmac(config.authSecret, 'code', purpose, email, code);
  }

  return {
    async sendCode(request) {
      const emailHash = hashEmail(config.authSecret, request.email);
      const initialState = await findCodeState(database, emailHash);
      if (initialState) assertNotLocked(initialState, clock.now());

      const emailLimits = limitPolicy.getEmailLimits(emailHash, request.ip);
      await consumeLimits(database, [...emailLimits, limitPolicy.getIpSendLimit(request.ip)]);

      // No connection is held while SMTP runs, and the previous code survives a failed mail.
      const code = generateCode();
      try {
        await mailer.sendMail(renderCodeMail(request.email, code, request.purpose));
      } catch (error) {
        await refundLimits(database, emailLimits);
        throw new ApiError('mail_unavailable', 'The mail could not be sent', { cause: error });
      }

      await database.runTransaction(async (transaction) => {
        const state = await selectCodeStateForUpdate(transaction, emailHash);
        const now = clock.now();
        assertNotLocked(state, now);
        await updateCodeState(
          transaction,
          emailHash,
          replaceCode(state, hashCode(request, code), now),
        );
      });
    },

    async redeemCode(request, onValidCode) {
      const emailHash = hashEmail(config.authSecret, request.email);
      await consumeLimits(database, [limitPolicy.getIpVerifyLimit(request.ip)]);

      const outcome = await database.runTransaction(async (transaction) => {
        const state = await selectCodeStateForUpdate(transaction, emailHash);
        const now = clock.now();
        assertNotLocked(state, now);

        if (isCodeValid(state, hashCode(request, request.code), now)) {
          await deleteCodeState(transaction, emailHash);
          return { isValid: true as const, result: await onValidCode(transaction) };
        }
        // Throwing here would roll the failure count back.
        const failedState = addFailure(state, now);
        await updateCodeState(transaction, emailHash, failedState);
        return { isValid: false as const, failedState, failedAt: now };
      });

      if (outcome.isValid) return outcome.result;
      assertNotLocked(outcome.failedState, outcome.failedAt);
      throw new ApiError('invalid_code', 'code is wrong or expired');
    },
  };
}
