-- Up Migration

-- An address has a short list of live codes; code_expires_at is the latest of their expiries.
ALTER TABLE code_states ADD COLUMN codes jsonb NOT NULL DEFAULT '[]';

-- A stored hash does not show its purpose, so it is listed under both. The purpose is part of the
-- hashed text, so only the true one can match.
UPDATE code_states
SET codes = (
  SELECT jsonb_agg(jsonb_build_object(
    'hash', encode(code_hash, 'hex'),
    'purpose', purpose,
    'expiresAtMs', (extract(epoch FROM code_expires_at) * 1000)::bigint,
    'isMailAccepted', true))
  FROM unnest(ARRAY['signIn', 'deleteAccount']) AS purpose)
WHERE code_hash IS NOT NULL;

ALTER TABLE code_states DROP COLUMN code_hash;

-- The outcomes of attempts that had an idempotency key, so that a repeat has the same outcome.
CREATE TABLE code_attempts (
  attempt_hash bytea PRIMARY KEY,
  is_valid boolean NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON code_attempts (expires_at);

-- Down Migration

DROP TABLE code_attempts;
ALTER TABLE code_states DROP COLUMN codes, ADD COLUMN code_hash bytea;
