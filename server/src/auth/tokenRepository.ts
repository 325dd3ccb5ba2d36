import type { Queryable } from '../database/database.js';

export interface StoredTokenPair {
  familyKeyHash: Buffer;
  refreshTokenHash: Buffer;
  refreshExpiresAt: Date;
  accessTokenHash: Buffer;
  accessExpiresAt: Date;
}

interface Rotation {
  previousTokenHash: Buffer;
  salt: string;
  now: Date;
}

interface StoredRotation {
  salt: string;
  rotatedAt: Date;
  refreshTokenHash: Buffer;
}

export async function insertFamily(
  transaction: Queryable,
  accountId: string,
  pair: StoredTokenPair,
): Promise<void> {
  await transaction.query({
    text: `WITH family AS (
             INSERT INTO token_families (key_hash, refresh_token_hash, expires_at, account_id)
             VALUES ($1, $2, $3, $6) RETURNING id)
           INSERT INTO access_tokens (token_hash, family_id, expires_at) SELECT $4, id, $5 FROM family`,
    values: [...listPairValues(pair), accountId],
  });
}

/** A compare-and-swap: of parallel calls with one `previousTokenHash`, exactly one returns true. */
export async function rotateFamily(
  database: Queryable,
  pair: StoredTokenPair,
  rotation: Rotation,
): Promise<boolean> {
  const { rowCount } = await database.query({
    name: 'rotate-family',
    text: `WITH family AS (
             UPDATE token_families
             SET refresh_token_hash = $2, expires_at = $3, rotation_salt = $7, rotated_at = $8
             WHERE key_hash = $1 AND refresh_token_hash = $6 AND expires_at > $8
             RETURNING id)
           INSERT INTO access_tokens (token_hash, family_id, expires_at) SELECT $4, id, $5 FROM family`,
    values: [...listPairValues(pair), rotation.previousTokenHash, rotation.salt, rotation.now],
  });
  return rowCount === 1;
}

export async function findRotationSince(
  database: Queryable,
  familyKeyHash: Buffer,
  since: Date,
): Promise<StoredRotation | undefined> {
  const { rows } = await database.query<StoredRotation>({
    text: `SELECT rotation_salt AS salt, rotated_at AS "rotatedAt",
                  refresh_token_hash AS "refreshTokenHash"
           FROM token_families WHERE key_hash = $1 AND rotated_at > $2`,
    values: [familyKeyHash, since],
  });
  return rows[0];
}

/** Cascades to the family's access tokens. */
export async function deleteFamily(database: Queryable, familyKeyHash: Buffer): Promise<void> {
  await database.query({
    text: 'DELETE FROM token_families WHERE key_hash = $1',
    values: [familyKeyHash],
  });
}

/** Returns whether the token is valid at `now`. Only its first use writes to the table. */
export async function recordAccessTokenUse(
  database: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await database.query({
    name: 'record-access-token-use',
    text: `WITH first_use AS (
             UPDATE access_tokens SET is_used = true
             WHERE token_hash = $1 AND expires_at > $2 AND NOT is_used)
           SELECT FROM access_tokens WHERE token_hash = $1 AND expires_at > $2`,
    values: [tokenHash, now],
  });
  return rowCount === 1;
}

/** Returns false, and changes nothing, when the token has been used or revoked. */
export async function renewUnusedAccessToken(
  database: Queryable,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<boolean> {
  const { rowCount } = await database.query({
    text: 'UPDATE access_tokens SET expires_at = $2 WHERE token_hash = $1 AND NOT is_used',
    values: [tokenHash, expiresAt],
  });
  return rowCount === 1;
}

/** Parameters $1 to $5 of the statements that store a pair. */
function listPairValues(pair: StoredTokenPair): (Buffer | Date)[] {
  return [
    pair.familyKeyHash,
    pair.refreshTokenHash,
    pair.refreshExpiresAt,
    pair.accessTokenHash,
    pair.accessExpiresAt,
  ];
}
