import { queryColumn, queryRow, queryRows } from '../database.js';

/** Serializes imports until the transaction ends. Readers do not wait. */
export async function lockCatalogue(client) {
  await client.query('LOCK TABLE reference_images IN EXCLUSIVE MODE');
}

/** Resolves to 0 until the first import. */
export async function getCatalogueVersion(database) {
  const sql = 'SELECT coalesce(max(version), 0) AS version FROM reference_images';
  return (await queryRow(database, sql)).version;
}

export function listImages(database) {
  return queryColumn(database, 'SELECT metadata FROM reference_images WHERE metadata IS NOT NULL');
}

/** Resolves to `{ id, version, metadata }` rows; `metadata` is null for a removed image. */
export function listImageChanges(database, sinceVersion) {
  const sql = 'SELECT id, version, metadata FROM reference_images WHERE version > $1 ORDER BY id';
  return queryRows(database, sql, [sinceVersion]);
}

export async function saveImageChanges(database, { version, images, removedIds }) {
  const rows = [
    ...images.map((image) => ({ id: image.id, metadata: image })),
    ...removedIds.map((id) => ({ id, metadata: null })),
  ];
  await database.query(
    `INSERT INTO reference_images (id, version, metadata)
     SELECT id, $1, metadata FROM jsonb_to_recordset($2) AS changes (id text, metadata jsonb)
     ON CONFLICT (id) DO UPDATE SET version = excluded.version, metadata = excluded.metadata`,
    [version, JSON.stringify(rows)],
  );
}
