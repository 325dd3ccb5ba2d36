import pTimeout from 'p-timeout';
import type { Logger } from 'pino';

import { ApiError } from '../apiError.js';
import type { Clock } from '../clock.js';
import type { Config } from '../config.js';
import { createLockError, createRateLimitError } from './codeErrors.js';
import { findCodeState, saveCodeState, selectCodeStateForUpdate } from './codeRepository.js';
import { hashCode, type CodeRequest } from './codeRequest.js';
import {
  addCode,
  generateCode,
  getLockWaitMs,
  listLiveCodes,
  markMailAccepted,
  removeCode,
  type HashedCode,
} from './codeRules.js';
import { hashEmail } from './hashing.js';
import { createLimitPolicy } from './limitPolicy.js';
import { consumeLimits, refundLimits, type RateLimit } from './rateLimitRepository.js';
import type { Database } from '../database/database.js';
import { renderCodeMail } from '../mail/codeMail.js';
import { isRecipientRejection, type Mailer } from '../mail/mailer.js';

/** Below the app's 10 s timeout, so that the app receives the 503. */
const MAIL_TIMEOUT_MS = 7000;

/** Reads no account, so neither its responses nor their timing reveal whether one exists. */
export interface CodeSender {
  sendCode(request: CodeRequest): Promise<void>;
  hasLiveCode(request: CodeRequest): Promise<boolean>;
}

export function createCodeSender(
  database: Database,
  mailer: Mailer,
  clock: Clock,
  config: Config,
  logger: Logger,
): CodeSender {
  const { authSecret } = config;
  const limitPolicy = createLimitPolicy(config);

  function listSendLimits(request: CodeRequest): RateLimit[] {
    return [...limitPolicy.getEmailLimits(request), limitPolicy.getIpSendLimit(request)];
  }

  /** A refusal rolls back, so that it counts against no limit, and states the longest wait. */
  async function storeCode(request: CodeRequest, code: HashedCode): Promise<void> {
    const emailHash = hashEmail(authSecret, request.email);
    await database.runTransaction(async (transaction) => {
      const state = await selectCodeStateForUpdate(transaction, emailHash);
      const limitWaitMs = await consumeLimits(transaction, listSendLimits(request));
      const lockWaitMs = getLockWaitMs(state, clock.now());
      if (lockWaitMs > 0) throw createLockError(Math.max(lockWaitMs, limitWaitMs));
      if (limitWaitMs > 0) throw createRateLimitError(limitWaitMs);

      await saveCodeState(transaction, emailHash, addCode(state, code, clock.now()));
    });
  }

  async function recordAcceptedMail(request: CodeRequest, code: HashedCode): Promise<void> {
    const emailHash = hashEmail(authSecret, request.email);
    await database.runTransaction(async (transaction) => {
      const state = await selectCodeStateForUpdate(transaction, emailHash);
      await saveCodeState(transaction, emailHash, markMailAccepted(state, code));
    });
  }

  /** Its client chose the address, so the request still counts against the IP address. */
  async function recordRejectedRecipient(request: CodeRequest, code: HashedCode): Promise<void> {
    const emailHash = hashEmail(authSecret, request.email);
    await database.runTransaction(async (transaction) => {
      const state = await selectCodeStateForUpdate(transaction, emailHash);
      await saveCodeState(transaction, emailHash, removeCode(state, code));
      await refundLimits(transaction, limitPolicy.getEmailLimits(request));
    });
  }

  /** The code stays, because its mail can still arrive. */
  async function recordOutage(request: CodeRequest): Promise<void> {
    await database.runTransaction((transaction) =>
      refundLimits(transaction, listSendLimits(request)),
    );
  }

  /** Undoes the refund if `exchange` succeeds after all, so that a slow provider lifts no limit. */
  async function recordLateMail(request: CodeRequest, exchange: Promise<void>): Promise<void> {
    const [{ status }] = await Promise.allSettled([exchange]);
    if (status === 'rejected') return;
    await database.runTransaction((transaction) =>
      consumeLimits(transaction, listSendLimits(request)),
    );
  }

  return {
    async sendCode(request) {
      const code = generateCode();
      const hashedCode = hashCode(authSecret, request, code);
      // Stored first, so that a mailed code works even if this process ends during the exchange.
      await storeCode(request, hashedCode);

      const exchange = mailer.sendMail(renderCodeMail(request.email, code, request.purpose));
      try {
        await pTimeout(exchange, { milliseconds: MAIL_TIMEOUT_MS });
      } catch (error) {
        if (isRecipientRejection(error)) await recordRejectedRecipient(request, hashedCode);
        else await recordOutage(request);
        recordLateMail(request, exchange).catch((lateError: unknown) =>
          logger.error({ error: lateError }, 'late mail not counted'),
        );
        throw new ApiError('mail_unavailable', 'The mail could not be sent', { cause: error });
      }
      await recordAcceptedMail(request, hashedCode);
    },

    async hasLiveCode({ email, purpose }) {
      const state = await findCodeState(database, hashEmail(authSecret, email));
      return state !== undefined && listLiveCodes(state, purpose, clock.now()).length > 0;
    },
  };
}
