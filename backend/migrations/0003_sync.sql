-- Up Migration

-- The rows of every synced table, so a new table or field needs no migration here.
-- Values are json, not jsonb, because the server reads and writes them whole.
CREATE TABLE synced_rows (
  farm_id uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
  id uuid NOT NULL,
  table_name text NOT NULL,
  -- The table whose read permission applies. For a conflict, the table that it describes.
  access_table_name text NOT NULL,
  version bigint NOT NULL,
  data json NOT NULL,
  stamps json NOT NULL,
  is_restored boolean NOT NULL DEFAULT false,
  duplicate_device_ids uuid[] NOT NULL DEFAULT '{}',
  -- Lets a pull bound its page without reading the large values that it leaves out.
  byte_count integer NOT NULL GENERATED ALWAYS AS (octet_length(data::text)) STORED,
  PRIMARY KEY (farm_id, id)
);
CREATE UNIQUE INDEX synced_rows_version_index ON synced_rows (farm_id, version);

-- The result of each applied op, returned again when a phone repeats the op.
CREATE TABLE applied_operations (
  farm_id uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
  id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('ok', 'conflict')),
  applied_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (farm_id, id)
);

CREATE TABLE server_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  -- The version from which farms counted in each epoch so far.
  start_versions bigint[] NOT NULL DEFAULT '{0}',
  started_at timestamptz NOT NULL DEFAULT now()
);
INSERT INTO server_epoch DEFAULT VALUES;
