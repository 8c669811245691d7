-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  name text NOT NULL,
  password_hash text NOT NULL,
  -- Null for an account with no subscription of its own.
  subscription_expires_at timestamptz,
  -- False for an account made with an invite code, which the inviter also knows.
  is_email_verified boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- A deleted account keeps its id and its sessions, so that its phones learn of the deletion.
  deleted_at timestamptz
);

-- One row per sign-in. Refreshing replaces the token in place.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  previous_token_hash bytea UNIQUE,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE reset_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Rate limit counters. A column that the limit does not count by is empty, and the e-mail need not
-- belong to an account.
CREATE TABLE attempts (
  limit_name text NOT NULL,
  email text NOT NULL,
  client_address text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, client_address, limit_name)
);
CREATE INDEX attempts_expires_at_index ON attempts (expires_at);
