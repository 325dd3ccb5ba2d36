import type { Queryable } from '../database/database.js';

export interface CodeState {
  codeHash: Buffer | null;
  codeExpiresAt: Date;
  failureCount: number;
  failuresExpireAt: Date;
}

const STATE_COLUMNS = `code_hash AS "codeHash", code_expires_at AS "codeExpiresAt",
  failure_count AS "failureCount", failures_expire_at AS "failuresExpireAt"`;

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

export async function updateCodeState(
  transaction: Queryable,
  emailHash: string,
  state: CodeState,
): Promise<void> {
  await transaction.query({
    text: `UPDATE code_states
           SET code_hash = $2, code_expires_at = $3, failure_count = $4, failures_expire_at = $5
           WHERE email_hash = $1`,
    values: [
      emailHash,
      state.codeHash,
      state.codeExpiresAt,
      state.failureCount,
      state.failuresExpireAt,
    ],
  });
}

export async function deleteCodeState(transaction: Queryable, emailHash: string): Promise<void> {
  await transaction.query({
    text: 'DELETE FROM code_states WHERE email_hash = $1',
    values: [emailHash],
  });
}
