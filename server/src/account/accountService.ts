import {
  deleteAccount,
  findTokenOwner,
  hasDeletionReceipt,
  insertDeletionReceipt,
} from './accountRepository.js';
import { deleteCodeState } from '../auth/codeRepository.js';
import { hashEmail, hashToken } from '../auth/hashing.js';
import { deleteLimitsByPrefix } from '../auth/rateLimitRepository.js';
import { createAccessTokenError } from '../auth/tokenService.js';
import type { Clock } from '../clock.js';
import type { Config } from '../config.js';
import type { Database, Queryable } from '../database/database.js';

export interface AccountService {
  /** Removes the account, tokens, codes and counters of `email`. Succeeds without an account too. */
  eraseByEmail(transaction: Queryable, email: string): Promise<void>;
  /** Idempotent until `accessToken` would have expired. */
  eraseByAccessToken(accessToken: string): Promise<void>;
}

export function createAccountService(
  database: Database,
  clock: Clock,
  config: Config,
): AccountService {
  async function eraseByEmail(transaction: Queryable, email: string): Promise<void> {
    const emailHash = hashEmail(config.authSecret, email);
    // Sign-in locks the code row before the account row; the same order rules out a deadlock.
    await deleteCodeState(transaction, emailHash);
    await deleteAccount(transaction, email);
    await deleteLimitsByPrefix(transaction, emailHash);
  }

  return {
    eraseByEmail,

    async eraseByAccessToken(accessToken) {
      const tokenHash = hashToken(accessToken);
      const now = clock.now();
      const owner = await findTokenOwner(database, tokenHash, now);
      if (!owner) {
        if (await hasDeletionReceipt(database, tokenHash, now)) return;
        throw createAccessTokenError();
      }

      await database.runTransaction(async (transaction) => {
        await insertDeletionReceipt(transaction, tokenHash, owner.tokenExpiresAt);
        await eraseByEmail(transaction, owner.email);
      });
    },
  };
}
