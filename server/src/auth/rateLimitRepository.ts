import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { SECOND_MS } from '../clock.js';
import type { Queryable } from '../database/database.js';

export interface RateLimit {
  key: string;
  points: number;
  windowMs: number;
}

/**
 * Consumes a point from each of `limits`. Returns the longest wait of those that are exceeded, or
 * 0 if none is. After a wait, the caller rolls `transaction` back.
 */
export async function consumeLimits(transaction: Queryable, limits: RateLimit[]): Promise<number> {
  let waitMs = 0;
  for (const limit of limits) {
    try {
      await createLimiter(transaction, limit).consume(limit.key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      // msBeforeNext is 0 when the window ends during the statement.
      waitMs = Math.max(waitMs, rejection.msBeforeNext, 1);
    }
  }
  return waitMs;
}

export async function refundLimits(transaction: Queryable, limits: RateLimit[]): Promise<void> {
  for (const limit of limits) {
    const limiter = createLimiter(transaction, limit);
    const { consumedPoints } = await limiter.reward(limit.key);
    // Without this, the window would start at the refunded request and end too early.
    if (consumedPoints <= 0) await limiter.delete(limit.key);
  }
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
