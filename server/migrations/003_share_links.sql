-- The token is stored as it is, because its owner can send the same link again.
CREATE TABLE share_links (
  token text PRIMARY KEY CHECK (length(token) = 22),
  owner_id uuid NOT NULL,
  grave_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  revoked_at timestamptz,
  FOREIGN KEY (owner_id, grave_id) REFERENCES graves ON DELETE CASCADE
);
CREATE INDEX ON share_links (owner_id, grave_id);
CREATE UNIQUE INDEX one_active_link_per_grave ON share_links (owner_id, grave_id) WHERE revoked_at IS NULL;
