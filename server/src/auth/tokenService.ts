import { randomBytes, randomUUID } from 'node:crypto';

import { findAccountIdForUpdate, upsertAccount } from '../account/accountRepository.js';
import { ApiError } from '../apiError.js';
import { addMilliseconds, DAY_MS, MINUTE_MS, type Clock } from '../clock.js';
import type { Config } from '../config.js';
import { createInvalidCodeError } from './codeErrors.js';
import { computeHmac, hashToken } from './hashing.js';
import {
  deleteFamily,
  findRotationSince,
  insertFamily,
  recordAccessTokenUse,
  renewUnusedAccessToken,
  rotateFamily,
  type StoredTokenPair,
} from './tokenRepository.js';
import type { Queryable } from '../database/database.js';

const ACCESS_TOKEN_TTL_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN_TTL_MS = 90 * DAY_MS;
/** How long after a rotation the previous token returns the new pair, while that is unused. */
const RETRY_WINDOW_MS = ACCESS_TOKEN_TTL_MS;
/** How long it returns a pair that is in use: a timed-out request can arrive after its retry. */
const DUPLICATE_WINDOW_MS = 2 * MINUTE_MS;

interface TokenPair {
  accessToken: string;
  /** `<family key>.<secret>`. The family key stays the same across rotations. */
  refreshToken: string;
}

export interface TokenService {
  /** Starts a token family, and creates the account of `email` if there is none. */
  issueTokens(transaction: Queryable, email: string): Promise<TokenPair>;
  /** Starts a token family for a repeated sign-in, which must not restore a deleted account. */
  reissueTokens(transaction: Queryable, email: string): Promise<TokenPair>;
  refreshTokens(refreshToken: string): Promise<TokenPair>;
  revokeFamily(refreshToken: string): Promise<void>;
  /** Throws unless `accessToken` is valid, and records its first use. */
  authenticateToken(accessToken: string): Promise<void>;
}

export function createTokenService(
  database: Queryable,
  clock: Clock,
  config: Config,
): TokenService {
  /** Derivation lets a retry receive the same pair although only its hashes are stored. */
  function deriveNextPair(refreshToken: string, salt: string): TokenPair {
    function deriveSecret(label: string): string {
      return computeHmac(config.authSecret, label, refreshToken, salt).toString('base64url');
    }
    return {
      accessToken: deriveSecret('access'),
      refreshToken: `${getFamilyKey(refreshToken)}.${deriveSecret('refresh')}`,
    };
  }

  /** Returns the current pair if `refreshToken` produced it and the request can be a retry. */
  async function findRetriedPair(refreshToken: string, now: Date): Promise<TokenPair | undefined> {
    const windowStart = addMilliseconds(now, -RETRY_WINDOW_MS);
    const rotation = await findRotationSince(database, hashFamilyKey(refreshToken), windowStart);
    if (!rotation) return undefined;

    const pair = deriveNextPair(refreshToken, rotation.salt);
    if (!hashToken(pair.refreshToken).equals(rotation.refreshTokenHash)) return undefined;
    if (now < addMilliseconds(rotation.rotatedAt, DUPLICATE_WINDOW_MS)) return pair;

    // Without the renewal, a late retry would receive an access token that is about to expire.
    const { accessTokenHash, accessExpiresAt } = toStoredPair(pair, now);
    const isRenewed = await renewUnusedAccessToken(database, accessTokenHash, accessExpiresAt);
    return isRenewed ? pair : undefined;
  }

  async function revokeFamily(refreshToken: string): Promise<void> {
    await deleteFamily(database, hashFamilyKey(refreshToken));
  }

  async function startFamily(transaction: Queryable, accountId: string): Promise<TokenPair> {
    const pair = {
      accessToken: generateSecret(),
      refreshToken: `${generateSecret()}.${generateSecret()}`,
    };
    await insertFamily(transaction, accountId, toStoredPair(pair, clock.now()));
    return pair;
  }

  return {
    revokeFamily,

    async issueTokens(transaction, email) {
      return startFamily(transaction, await upsertAccount(transaction, email, clock.now()));
    },

    async reissueTokens(transaction, email) {
      const accountId = await findAccountIdForUpdate(transaction, email);
      if (!accountId) throw createInvalidCodeError();
      return startFamily(transaction, accountId);
    },

    async refreshTokens(refreshToken) {
      const now = clock.now();
      const salt = randomUUID();
      const nextPair = deriveNextPair(refreshToken, salt);
      const rotation = { previousTokenHash: hashToken(refreshToken), salt, now };
      if (await rotateFamily(database, toStoredPair(nextPair, now), rotation)) return nextPair;

      const retriedPair = await findRetriedPair(refreshToken, now);
      if (retriedPair) return retriedPair;

      await revokeFamily(refreshToken);
      throw new ApiError('unauthorized', 'refreshToken is unknown, expired or already used');
    },

    async authenticateToken(accessToken) {
      const isValid = await recordAccessTokenUse(database, hashToken(accessToken), clock.now());
      if (!isValid) throw createAccessTokenError();
    },
  };
}

export function createAccessTokenError(): ApiError {
  return new ApiError('unauthorized', 'The access token is missing, unknown or expired');
}

function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

function getFamilyKey(refreshToken: string): string {
  return refreshToken.split('.')[0] ?? '';
}

function hashFamilyKey(refreshToken: string): Buffer {
  return hashToken(getFamilyKey(refreshToken));
}

function toStoredPair(pair: TokenPair, now: Date): StoredTokenPair {
  return {
    familyKeyHash: hashFamilyKey(pair.refreshToken),
    refreshTokenHash: hashToken(pair.refreshToken),
    refreshExpiresAt: addMilliseconds(now, REFRESH_TOKEN_TTL_MS),
    accessTokenHash: hashToken(pair.accessToken),
    accessExpiresAt: addMilliseconds(now, ACCESS_TOKEN_TTL_MS),
  };
}
