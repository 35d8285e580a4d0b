-- Records arrive in any order, so they have no foreign keys to each other.
-- `sequence` numbers an account's writes and is the sync cursor. `json_length` lets a page be sized before it is read.

ALTER TABLE users ADD COLUMN last_sequence bigint NOT NULL DEFAULT 0;

CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);
-- YYYY, YYYY-MM or YYYY-MM-DD.
CREATE DOMAIN life_date AS text CHECK (length(VALUE) IN (4, 7, 10));
CREATE DOMAIN date_qualifier AS text CHECK (VALUE IN ('about', 'before', 'after'));

-- A template for the tables below. LIKE copies its columns and indexes.
CREATE TABLE synced_record (
  owner_id uuid NOT NULL,
  id uuid NOT NULL,
  sequence bigint NOT NULL,
  json_length integer NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  PRIMARY KEY (owner_id, id),
  UNIQUE (owner_id, sequence)
);

CREATE TABLE cemeteries (
  LIKE synced_record INCLUDING ALL,
  name text NOT NULL CHECK (name <> ''),
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  radius_m integer NOT NULL CHECK (radius_m BETWEEN 10 AND 2000),
  is_public boolean NOT NULL,
  FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON cemeteries (lat, lng) WHERE deleted_at IS NULL;

CREATE TABLE graves (
  LIKE synced_record INCLUDING ALL,
  cemetery_id uuid,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  accuracy_m double precision CHECK (accuracy_m >= 0),
  plot_note text,
  notes text,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE photos (
  LIKE synced_record INCLUDING ALL,
  grave_id uuid NOT NULL,
  sort_index integer NOT NULL CHECK (sort_index >= 0),
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  taken_at timestamptz,
  lat latitude,
  lng longitude,
  source_asset_id text,
  FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON photos (owner_id, grave_id);

CREATE TABLE people (
  LIKE synced_record INCLUDING ALL,
  given_name text NOT NULL,
  family_name text NOT NULL,
  birth_name text,
  sex text CHECK (sex IN ('female', 'male')),
  birth_date life_date,
  birth_qualifier date_qualifier,
  birth_place text,
  death_date life_date,
  death_qualifier date_qualifier,
  death_place text,
  burial_place text,
  burial_lat latitude,
  burial_lng longitude,
  notes text,
  grave_id uuid,
  FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON people (owner_id, grave_id) WHERE grave_id IS NOT NULL;

CREATE TABLE relations (
  LIKE synced_record INCLUDING ALL,
  kind text NOT NULL CHECK (kind IN ('parent', 'spouse', 'sibling')),
  from_person_id uuid NOT NULL,
  to_person_id uuid NOT NULL,
  nature text CHECK (nature IN ('adoptive', 'step', 'foster')),
  FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE trips (
  LIKE synced_record INCLUDING ALL,
  cemetery_id uuid NOT NULL,
  planned_for date NOT NULL,
  status text NOT NULL CHECK (status IN ('planned', 'active', 'done')),
  stops jsonb NOT NULL CHECK (jsonb_array_length(stops) <= 50),
  FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE profiles (
  LIKE synced_record INCLUDING ALL,
  self_person_id uuid,
  FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

DROP TABLE synced_record;
