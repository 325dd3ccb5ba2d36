-- Up Migration

-- The only table that holds an e-mail address. The others hold keyed hashes.
CREATE TABLE accounts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

-- The current code and the failure count of an address, with or without an account.
CREATE TABLE code_states (
  email_hash text PRIMARY KEY,
  code_hash bytea,
  code_expires_at timestamptz NOT NULL,
  failure_count smallint NOT NULL,
  failures_expire_at timestamptz NOT NULL,
  expires_at timestamptz GENERATED ALWAYS AS (greatest(code_expires_at, failures_expire_at)) STORED
);
CREATE INDEX ON code_states (expires_at);

-- One row per sign-in. Every refresh token of a family starts with the same random key, so any
-- rotated token is recognized without storing it.
CREATE TABLE token_families (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
  key_hash bytea NOT NULL UNIQUE,
  refresh_token_hash bytea NOT NULL,
  rotation_salt uuid,
  rotated_at timestamptz,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON token_families (account_id);
CREATE INDEX ON token_families (expires_at);

CREATE TABLE access_tokens (
  token_hash bytea PRIMARY KEY,
  family_id bigint NOT NULL REFERENCES token_families ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (family_id);
CREATE INDEX ON access_tokens (expires_at);

-- Access tokens that deleted an account, so that a retry after a lost response succeeds.
CREATE TABLE deletion_receipts (
  token_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- The layout is rate-limiter-flexible's; expire is in epoch milliseconds. The "C" collation lets
-- the primary key serve a search by prefix.
CREATE TABLE rate_limits (
  key varchar(255) COLLATE "C" PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
CREATE INDEX ON rate_limits (expire);

-- Down Migration

DROP TABLE rate_limits, deletion_receipts, access_tokens, token_families, code_states, accounts;
