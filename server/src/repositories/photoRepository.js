import { queryColumn, queryRow } from '../database.js';

export function findLivePhoto(database, photoId) {
  return queryRow(
    database,
    `SELECT farm_id AS "farmId", remote_key AS "remoteKey" FROM photos
     WHERE id = $1 AND NOT deleted`,
    [photoId],
  );
}

export async function updateRemoteKey(client, photoId, remoteKey, syncVersion) {
  await client.query('UPDATE photos SET remote_key = $2, sync_version = $3 WHERE id = $1', [
    photoId,
    remoteKey,
    syncVersion,
  ]);
}

export function listLivePhotoIds(database) {
  return queryColumn(database, 'SELECT id FROM photos WHERE NOT deleted');
}

/** Sets `remoteKeys[i]`, which may be null, on the photo `photoIds[i]`. */
export async function replaceRemoteKeys(client, photoIds, remoteKeys) {
  await client.query(
    `UPDATE photos SET remote_key = files.remote_key
     FROM unnest($1::uuid[], $2::text[]) AS files (id, remote_key)
     WHERE photos.id = files.id AND photos.remote_key IS DISTINCT FROM files.remote_key`,
    [photoIds, remoteKeys],
  );
}

/** Resolves to the keys. They return to the queue if the transaction rolls back. */
export function dequeueObsoleteFiles(client, limit) {
  return queryColumn(
    client,
    `DELETE FROM obsolete_files WHERE remote_key IN (
       SELECT remote_key FROM obsolete_files LIMIT $1 FOR UPDATE SKIP LOCKED)
     RETURNING remote_key`,
    [limit],
  );
}

/** Waits for a removal of the file that is in progress, and cancels one that is queued. */
export async function cancelFileRemoval(client, remoteKey) {
  await client.query('DELETE FROM obsolete_files WHERE remote_key = $1', [remoteKey]);
}
