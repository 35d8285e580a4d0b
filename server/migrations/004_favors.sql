CREATE TABLE favors (
  id uuid PRIMARY KEY,
  requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  helper_id uuid REFERENCES users ON DELETE SET NULL CHECK (helper_id <> requester_id),
  grave_id uuid NOT NULL,
  idempotency_key uuid,
  type text NOT NULL CHECK (type IN ('candle', 'photo', 'both')),
  message text NOT NULL CHECK (length(message) <= 300),
  status text NOT NULL
    CHECK (status IN ('open', 'accepted', 'proof_submitted', 'completed', 'disputed', 'cancelled', 'expired')),
  status_changed_at timestamptz NOT NULL,
  deadline timestamptz NOT NULL,
  -- When the next timer fires. NULL once the status is final.
  due_at timestamptz,
  proof_photo_ids uuid[] NOT NULL,
  proof_note text NOT NULL CHECK (length(proof_note) <= 300),
  created_at timestamptz NOT NULL,
  CHECK (status <> 'open' OR helper_id IS NULL),
  CHECK (status <> 'accepted' OR helper_id IS NOT NULL)
);
CREATE INDEX ON favors (requester_id, grave_id);
CREATE INDEX ON favors (helper_id) WHERE helper_id IS NOT NULL;
CREATE INDEX ON favors (due_at) WHERE due_at IS NOT NULL;

-- A favor holds no copy of its grave's pin, so Nearby starts from the graves.
CREATE INDEX ON graves (lat, lng) WHERE deleted_at IS NULL;
