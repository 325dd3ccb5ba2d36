import type { CodeState } from './codeRules.js';
import type { Queryable } from '../database/database.js';

const STATE_COLUMNS =
  'codes, failure_count AS "failureCount", failures_expire_at AS "failuresExpireAt"';

export async function findCodeState(
  database: Queryable,
  emailHash: string,
): Promise<CodeState | undefined> {
  const { rows } = await database.query<CodeState>({
    text: `SELECT ${STATE_COLUMNS} FROM code_states WHERE email_hash = $1`,
    values: [emailHash],
  });
  return rows[0];
}

/**
 * Locks the address's row until `transaction` ends, which serializes attempts across instances.
 * An upsert also locks a row that does not exist yet, which SELECT FOR UPDATE cannot.
 */
export async function selectCodeStateForUpdate(
  transaction: Queryable,
  emailHash: string,
): Promise<CodeState> {
  const { rows } = await transaction.query<CodeState>({
    text: `INSERT INTO code_states (email_hash, code_expires_at, failure_count, failures_expire_at)
           VALUES ($1, 'epoch', 0, 'epoch')
           ON CONFLICT (email_hash) DO UPDATE SET failure_count = code_states.failure_count
           RETURNING ${STATE_COLUMNS}`,
    values: [emailHash],
  });
  return rows[0] as CodeState;
}

/** Deletes the row of a state that has neither a code nor a failure. */
export async function saveCodeState(
  transaction: Queryable,
  emailHash: string,
  { codes, failureCount, failuresExpireAt }: CodeState,
): Promise<void> {
  if (codes.length === 0 && failureCount === 0) return deleteCodeState(transaction, emailHash);

  const latestExpiry = new Date(Math.max(0, ...codes.map((code) => code.expiresAtMs)));
  await transaction.query({
    text: `UPDATE code_states
           SET codes = $2, code_expires_at = $3, failure_count = $4, failures_expire_at = $5
           WHERE email_hash = $1`,
    values: [emailHash, JSON.stringify(codes), latestExpiry, failureCount, failuresExpireAt],
  });
}

export async function deleteCodeState(transaction: Queryable, emailHash: string): Promise<void> {
  await transaction.query({
    text: 'DELETE FROM code_states WHERE email_hash = $1',
    values: [emailHash],
  });
}
