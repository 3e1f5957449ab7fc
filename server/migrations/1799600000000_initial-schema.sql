-- Up Migration

CREATE TABLE server_state (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO server_state DEFAULT VALUES;

CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  hit_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Accounts

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  name text NOT NULL,
  organisation text NOT NULL,
  default_lung_method text NOT NULL DEFAULT 'LOBE7_0_4',
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON tokens (user_id);
CREATE INDEX ON tokens (last_used_at);

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);

-- Farms. Every writer of a farm's data first locks its row here.

CREATE TABLE farms (
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES users,
  name text,
  location text,
  notes text,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  sync_version bigint NOT NULL DEFAULT 0,
  CHECK (deleted OR (owner_id, name) IS NOT NULL)
);
CREATE INDEX ON farms (owner_id);

-- A row outlives the membership, so that the former member's phone learns that access has ended.
CREATE TABLE farm_members (
  farm_id uuid REFERENCES farms,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  is_active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (farm_id, user_id)
);
CREATE INDEX ON farm_members (user_id);

CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  farm_id uuid NOT NULL REFERENCES farms,
  email text NOT NULL,
  code_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL,
  UNIQUE (farm_id, email)
);

-- Synced rows. A tombstone can arrive before its parent, so these tables have no foreign keys
-- between them; a push checks the parents of live rows while it holds the farm's lock.

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  farm_id uuid NOT NULL REFERENCES farms,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  batch_id text NOT NULL,
  context text NOT NULL,
  date date NOT NULL,
  organs text[] NOT NULL,
  lung_method text,
  status text NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  sync_version bigint NOT NULL
);
CREATE INDEX ON sessions (farm_id, sync_version);
CREATE INDEX ON sessions (author_id, farm_id);

CREATE TABLE session_conclusions (
  session_id uuid PRIMARY KEY,
  farm_id uuid NOT NULL,
  text text,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  sync_version bigint NOT NULL,
  CHECK (deleted OR text IS NOT NULL)
);
CREATE INDEX ON session_conclusions (farm_id, sync_version);

CREATE TABLE pig_records (
  id uuid PRIMARY KEY,
  farm_id uuid NOT NULL,
  session_id uuid NOT NULL,
  pig_no smallint,
  notes text,
  merged_into_id uuid,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  sync_version bigint NOT NULL,
  CHECK (deleted OR pig_no IS NOT NULL)
);
CREATE INDEX ON pig_records (farm_id, sync_version);
CREATE INDEX ON pig_records (session_id);

CREATE TABLE lung_scores (
  pig_id uuid PRIMARY KEY,
  farm_id uuid NOT NULL,
  method text,
  lobes jsonb,
  pleurisy smallint,
  scar boolean,
  total double precision,
  percent_affected double precision,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  sync_version bigint NOT NULL,
  CHECK (deleted OR (method, pleurisy, scar) IS NOT NULL)
);
CREATE INDEX ON lung_scores (farm_id, sync_version);

CREATE TABLE intestine_scores (
  pig_id uuid PRIMARY KEY,
  farm_id uuid NOT NULL,
  ileitis_grade smallint,
  segment text,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  sync_version bigint NOT NULL,
  CHECK (deleted OR (ileitis_grade, segment) IS NOT NULL)
);
CREATE INDEX ON intestine_scores (farm_id, sync_version);

CREATE TABLE heart_scores (
  pig_id uuid PRIMARY KEY,
  farm_id uuid NOT NULL,
  pericarditis boolean,
  myocarditis boolean,
  other boolean,
  other_note text,
  severity smallint,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  sync_version bigint NOT NULL,
  CHECK (deleted OR (pericarditis, myocarditis, other, severity) IS NOT NULL)
);
CREATE INDEX ON heart_scores (farm_id, sync_version);

CREATE TABLE liver_scores (
  pig_id uuid PRIMARY KEY,
  farm_id uuid NOT NULL,
  milk_spot_band text,
  discoloration boolean,
  abscess boolean,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  sync_version bigint NOT NULL,
  CHECK (deleted OR (milk_spot_band, discoloration, abscess) IS NOT NULL)
);
CREATE INDEX ON liver_scores (farm_id, sync_version);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  farm_id uuid NOT NULL,
  pig_id uuid NOT NULL,
  organ text,
  taken_at timestamptz,
  remote_key text,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  sync_version bigint NOT NULL,
  CHECK (deleted OR (organ, taken_at) IS NOT NULL)
);
CREATE INDEX ON photos (farm_id, sync_version);
CREATE INDEX ON photos (pig_id);

-- Files of deleted photos. The queue commits with the deletion, so a crash leaves no file behind.
CREATE TABLE obsolete_files (
  remote_key text PRIMARY KEY
);

CREATE FUNCTION enqueue_obsolete_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' OR NEW.deleted THEN
    INSERT INTO obsolete_files VALUES (OLD.remote_key) ON CONFLICT DO NOTHING;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER enqueue_obsolete_file AFTER UPDATE OR DELETE ON photos
  FOR EACH ROW WHEN (OLD.remote_key IS NOT NULL) EXECUTE FUNCTION enqueue_obsolete_file();

-- Down Migration

DROP TABLE obsolete_files, photos, liver_scores, heart_scores, intestine_scores, lung_scores,
  pig_records, session_conclusions, sessions, invites, farm_members, farms, password_resets,
  tokens, users, rate_limits, server_state;
DROP FUNCTION enqueue_obsolete_file;
