-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  name text NOT NULL,
  password_hash text NOT NULL,
  -- Null for an account with no subscription of its own.
  subscription_expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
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

-- Sign-in attempts since the last success. The e-mail need not belong to an account.
CREATE TABLE login_attempts (
  email text NOT NULL,
  client_address text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, client_address)
);
CREATE INDEX login_attempts_expires_at_index ON login_attempts (expires_at);
