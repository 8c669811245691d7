-- Up Migration

CREATE TABLE farms (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  city text NOT NULL,
  state char(2) NOT NULL,
  area_ha double precision NOT NULL,
  time_zone text NOT NULL,
  carcass_yield_percent double precision NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  -- The change counter. Every writer of synced_rows locks this row until it commits.
  last_version bigint NOT NULL DEFAULT 0
);
CREATE INDEX farms_owner_id_index ON farms (owner_id);

-- A revoked membership is kept, even after its farm is deleted: it is what tells the member's
-- phones to wipe the farm.
CREATE TABLE memberships (
  farm_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'manager', 'field', 'tech', 'finance')),
  permissions jsonb NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'revoked')),
  last_synced_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (farm_id, user_id)
);
CREATE INDEX memberships_user_id_index ON memberships (user_id);

-- Redeeming or cancelling an invite deletes it.
CREATE TABLE invites (
  farm_id uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('manager', 'field', 'tech', 'finance')),
  permissions jsonb NOT NULL,
  inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (farm_id, id),
  UNIQUE (farm_id, email)
);
