import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../apiError.js';
import { SECOND_MS } from '../clock.js';
import type { Database, Queryable } from '../database/database.js';

export interface RateLimit {
  key: string;
  points: number;
  windowMs: number;
}

/**
 * Consumes a point from all `limits` or from none: a refusal rolls the transaction back, so
 * early retries do not use up a daily limit. The error carries the longest wait.
 */
export async function consumeLimits(database: Database, limits: RateLimit[]): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const waitsMs: number[] = [];
    for (const limit of limits) {
      try {
        await createLimiter(transaction, limit).consume(limit.key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        waitsMs.push(rejection.msBeforeNext);
      }
    }
    if (waitsMs.length > 0) {
      throw new ApiError('rate_limited', 'Too many requests', {
        retryAfterMs: Math.max(...waitsMs),
      });
    }
  });
}

export async function refundLimits(database: Database, limits: RateLimit[]): Promise<void> {
  await database.runTransaction(async (transaction) => {
    for (const limit of limits) {
      const limiter = createLimiter(transaction, limit);
      const { consumedPoints } = await limiter.reward(limit.key);
      // Without this, the window would start at the refunded request and end too early.
      if (consumedPoints <= 0) await limiter.delete(limit.key);
    }
  });
}

/** Locks the rows in key order, as `createLimitPolicy` lists them, to rule out a deadlock. */
export async function deleteLimitsByPrefix(
  transaction: Queryable,
  keyPrefix: string,
): Promise<void> {
  await transaction.query({
    text: `DELETE FROM rate_limits
           WHERE key IN (SELECT key FROM rate_limits WHERE key LIKE $1 ORDER BY key FOR UPDATE)`,
    values: [`${keyPrefix}%`],
  });
}

function createLimiter(transaction: Queryable, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: transaction,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: limit.points,
    duration: limit.windowMs / SECOND_MS,
  });
}
