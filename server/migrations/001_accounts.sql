CREATE TABLE users (
  id uuid PRIMARY KEY,
  display_name text,
  email text UNIQUE CHECK (email = lower(email)),
  password_hash text,
  google_subject text UNIQUE,
  -- Shown in Settings. It never identifies an account.
  google_email text,
  is_guest boolean GENERATED ALWAYS AS (email IS NULL AND google_subject IS NULL) STORED,
  created_at timestamptz NOT NULL,
  CHECK ((email IS NULL) = (password_hash IS NULL))
);

-- One row per signed-in device.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE access_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (session_id);
CREATE INDEX ON access_tokens (expires_at);

CREATE TABLE email_codes (
  email text NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('link', 'reset')),
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, purpose)
);

-- The columns that rate-limiter-flexible expects.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
