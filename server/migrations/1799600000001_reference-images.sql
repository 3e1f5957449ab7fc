-- Up Migration

-- A removed image keeps its row, with null metadata, so that phones learn of the removal.
CREATE TABLE reference_images (
  id text PRIMARY KEY,
  version integer NOT NULL CHECK (version > 0),
  metadata jsonb
);

-- Down Migration

DROP TABLE reference_images;
