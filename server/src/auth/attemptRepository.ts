import type { Queryable } from '../database/database.js';

export async function findAttempt(
  transaction: Queryable,
  attemptHash: Buffer,
  now: Date,
): Promise<{ isValid: boolean } | undefined> {
  const { rows } = await transaction.query<{ isValid: boolean }>({
    text: 'SELECT is_valid AS "isValid" FROM code_attempts WHERE attempt_hash = $1 AND expires_at > $2',
    values: [attemptHash, now],
  });
  return rows[0];
}

/** Replaces an expired row that the purge has not removed yet. */
export async function upsertAttempt(
  transaction: Queryable,
  attemptHash: Buffer,
  isValid: boolean,
  expiresAt: Date,
): Promise<void> {
  await transaction.query({
    text: `INSERT INTO code_attempts (attempt_hash, is_valid, expires_at) VALUES ($1, $2, $3)
           ON CONFLICT (attempt_hash) DO UPDATE SET is_valid = $2, expires_at = $3`,
    values: [attemptHash, isValid, expiresAt],
  });
}
