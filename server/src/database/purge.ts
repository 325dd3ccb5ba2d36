import type { Logger } from 'pino';

import { MINUTE_MS, type Clock } from '../clock.js';
import type { Queryable } from './database.js';

const PURGE_INTERVAL_MS = 5 * MINUTE_MS;
const BATCH_SIZE = 1000;

const EXPIRING_TABLES = [
  { table: 'code_states', key: 'email_hash', condition: 'expires_at <= $1' },
  { table: 'code_attempts', key: 'attempt_hash', condition: 'expires_at <= $1' },
  { table: 'access_tokens', key: 'token_hash', condition: 'expires_at <= $1' },
  { table: 'token_families', key: 'id', condition: 'expires_at <= $1' },
  { table: 'deletion_receipts', key: 'token_hash', condition: 'expires_at <= $1' },
  {
    table: 'rate_limits',
    key: 'key',
    condition: 'expire <= (extract(epoch FROM $1::timestamptz) * 1000)::bigint',
  },
];

/** Purges now and at every interval. Returns a function that stops the schedule. */
export function schedulePurge(database: Queryable, clock: Clock, logger: Logger): () => void {
  function runPurge(): void {
    purgeExpiredRows(database, clock.now()).then(
      (rowCount) => logger.info({ rowCount }, 'expired rows purged'),
      (error: unknown) => logger.warn({ error }, 'purge failed'),
    );
  }
  runPurge();
  const timer = setInterval(runPurge, PURGE_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Batches keep each statement short, and SKIP LOCKED lets every instance purge at once. */
async function purgeExpiredRows(database: Queryable, now: Date): Promise<number> {
  let totalRowCount = 0;
  for (const { table, key, condition } of EXPIRING_TABLES) {
    let batchRowCount: number;
    do {
      const result = await database.query({
        text: `DELETE FROM ${table} WHERE ${key} = ANY (ARRAY(
                 SELECT ${key} FROM ${table} WHERE ${condition} LIMIT $2 FOR UPDATE SKIP LOCKED))`,
        values: [now, BATCH_SIZE],
      });
      batchRowCount = result.rowCount ?? 0;
      totalRowCount += batchRowCount;
    } while (batchRowCount === BATCH_SIZE);
  }
  return totalRowCount;
}
