import { queryColumn, queryRows } from '../database.js';

/**
 * Resolves to `{ pigId, mergedAt, survivorId }` for those of `pigIds` that were merged into a pig
 * that is live, following later merges of that pig. UNION ends the recursion on a cycle.
 */
export async function listMerges(database, farmId, pigIds) {
  if (pigIds.length === 0) return [];
  return queryRows(
    database,
    `WITH RECURSIVE merges (pig_id, merged_at, target_id) AS (
       SELECT id, updated_at, merged_into_id FROM pig_records WHERE id = ANY($2) AND farm_id = $1
       UNION
       SELECT pig_id, merged_at, merged_into_id FROM merges
       JOIN pig_records ON id = target_id AND farm_id = $1)
     SELECT pig_id AS "pigId", merged_at AS "mergedAt", id AS "survivorId" FROM merges
     JOIN pig_records ON id = target_id AND farm_id = $1 AND NOT deleted`,
    [farmId, pigIds],
  );
}

/** Gives the live photos of each merged pig to its survivor. Resolves to their ids. */
export function movePhotos(client, { syncVersion }, merges) {
  return queryColumn(
    client,
    `UPDATE photos SET pig_id = survivor_id, sync_version = $1,
       updated_at = updated_at + interval '1 millisecond'
     FROM unnest($2::uuid[], $3::uuid[]) AS merges (merged_id, survivor_id)
     WHERE pig_id = merged_id AND NOT deleted
     RETURNING id`,
    [syncVersion, merges.map(({ pigId }) => pigId), merges.map(({ survivorId }) => survivorId)],
  );
}
