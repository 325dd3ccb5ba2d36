import type { Queryable } from '../database/database.js';

interface TokenOwner {
  email: string;
  tokenExpiresAt: Date;
}

/** Returns the account's id. The no-op update locks an existing row against a parallel deletion. */
export async function upsertAccount(
  transaction: Queryable,
  email: string,
  now: Date,
): Promise<string> {
  const { rows } = await transaction.query<{ id: string }>({
    text: `INSERT INTO accounts (email, created_at) VALUES ($1, $2)
           ON CONFLICT (email) DO UPDATE SET created_at = accounts.created_at
           RETURNING id`,
    values: [email, now],
  });
  return (rows[0] as { id: string }).id;
}

export async function findAccountIdForUpdate(
  transaction: Queryable,
  email: string,
): Promise<string | undefined> {
  const { rows } = await transaction.query<{ id: string }>({
    text: 'SELECT id FROM accounts WHERE email = $1 FOR UPDATE',
    values: [email],
  });
  return rows[0]?.id;
}

export async function findTokenOwner(
  database: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<TokenOwner | undefined> {
  const { rows } = await database.query<TokenOwner>({
    text: `SELECT accounts.email, access_tokens.expires_at AS "tokenExpiresAt"
           FROM access_tokens
           JOIN token_families ON token_families.id = access_tokens.family_id
           JOIN accounts ON accounts.id = token_families.account_id
           WHERE access_tokens.token_hash = $1 AND access_tokens.expires_at > $2`,
    values: [tokenHash, now],
  });
  return rows[0];
}

/** Cascades to the account's token families and access tokens. */
export async function deleteAccount(transaction: Queryable, email: string): Promise<void> {
  await transaction.query({ text: 'DELETE FROM accounts WHERE email = $1', values: [email] });
}

export async function insertDeletionReceipt(
  transaction: Queryable,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await transaction.query({
    text: 'INSERT INTO deletion_receipts (token_hash, expires_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    values: [tokenHash, expiresAt],
  });
}

export async function hasDeletionReceipt(
  database: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await database.query({
    text: 'SELECT FROM deletion_receipts WHERE token_hash = $1 AND expires_at > $2',
    values: [tokenHash, now],
  });
  return rowCount === 1;
}
