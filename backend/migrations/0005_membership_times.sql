-- Up Migration

-- When the member last joined, got new permissions or was revoked.
ALTER TABLE memberships ADD COLUMN updated_at timestamptz NOT NULL DEFAULT clock_timestamp();

-- This also runs on a restored dump, whose revocations must stay older than any later grant.
UPDATE memberships SET updated_at = created_at WHERE status = 'revoked';
