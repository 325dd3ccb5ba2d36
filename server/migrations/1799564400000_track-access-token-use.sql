-- Up Migration

-- A used access token proves that the response which carried it was not lost.
ALTER TABLE access_tokens ADD COLUMN is_used boolean NOT NULL DEFAULT false;

-- Down Migration

ALTER TABLE access_tokens DROP COLUMN is_used;
