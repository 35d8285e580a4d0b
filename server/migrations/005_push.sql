CREATE TABLE push_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  registered_at timestamptz NOT NULL
);
CREATE INDEX ON push_tokens (session_id);

CREATE TABLE inbox_messages (
  id uuid PRIMARY KEY,
  -- Orders the messages. It is no cursor, because transactions do not commit in this order.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- No foreign key: the message that a favor is gone outlives the favor.
  favor_id uuid NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  acknowledged_session_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL
);
CREATE INDEX ON inbox_messages (user_id, sequence);
CREATE INDEX ON inbox_messages (created_at);
