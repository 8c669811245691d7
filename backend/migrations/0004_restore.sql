-- Up Migration

-- The database in which the epoch was last used. A restored dump is in another.
ALTER TABLE server_epoch ADD COLUMN database_identity text;

-- Account ids derive from this value, which is secret so that an id does not reveal an e-mail.
CREATE TABLE account_id_namespace (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  namespace uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO account_id_namespace DEFAULT VALUES;
