import { queryColumn, queryRow, queryRows } from '../database.js';

/** Restores, as drafts, the deleted sessions among `sessionIds` that have a live pig. Resolves to their ids. */
export async function restoreSessionsWithLivePigs(client, { farmId, syncVersion }, sessionIds) {
  if (sessionIds.length === 0) return [];
  return queryColumn(
    client,
    `UPDATE sessions SET deleted = false, status = 'draft', sync_version = $2,
       updated_at = updated_at + interval '1 millisecond'
     WHERE id = ANY($3) AND farm_id = $1 AND deleted AND EXISTS (
       SELECT FROM pig_records WHERE session_id = sessions.id AND NOT pig_records.deleted)
     RETURNING id`,
    [farmId, syncVersion, sessionIds],
  );
}

/** Lists the live sessions that the user authored on farms that others own. */
export function listSharedSessions(database, userId) {
  return queryRows(
    database,
    `SELECT sessions.id, farm_id AS "farmId",
       (SELECT count(*) FROM pig_records
        WHERE session_id = sessions.id AND NOT pig_records.deleted) AS "pigCount"
     FROM sessions JOIN farms ON farms.id = farm_id
     WHERE author_id = $1 AND owner_id <> $1 AND NOT sessions.deleted`,
    [userId],
  );
}

/** Keeps `updated_at`, so that a colleague's pending edit of the session still wins. */
export async function clearSessionAuthor(client, sessionId, syncVersion) {
  await client.query('UPDATE sessions SET author_id = NULL, sync_version = $2 WHERE id = $1', [
    sessionId,
    syncVersion,
  ]);
}

export async function markSessionDeleted(client, sessionId, syncVersion) {
  await client.query(
    `UPDATE sessions SET deleted = true, author_id = NULL, sync_version = $2,
       updated_at = GREATEST(date_trunc('milliseconds', now()), updated_at + interval '1 millisecond')
     WHERE id = $1`,
    [sessionId, syncVersion],
  );
}

export function countLiveRecords(database, farmIds) {
  return queryRow(
    database,
    `SELECT
       (SELECT count(*) FROM sessions WHERE farm_id = ANY($1) AND NOT deleted) AS "sessionCount",
       (SELECT count(*) FROM photos WHERE farm_id = ANY($1) AND NOT deleted) AS "photoCount"`,
    [farmIds],
  );
}
