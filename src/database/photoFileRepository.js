import { SYNC_ORIGIN } from './openUserDatabase';
import { LIVE_PHOTO_FILES } from './pendingRows';

// The server takes a file only for a photo whose row it has accepted.
const SELECT_UPLOADS = `
  SELECT photoId, localUri, failureCount FROM ${LIVE_PHOTO_FILES}
  CROSS JOIN Session ON Session.id = PigRecord.sessionId
  CROSS JOIN Farm ON Farm.id = Session.farmId
  WHERE uploadState = 'pending' AND Photo.isPending = 0 AND accessStatus = 'active'
  ORDER BY takenAt`;

// Undo gives a restored photo a new id and the same file.
const SELECT_PURGED_FILES = `
  SELECT photoId, localUri,
    EXISTS (SELECT 1 FROM PhotoFile AS other
      WHERE other.localUri = PhotoFile.localUri AND other.uploadState <> 'purged') AS isShared
  FROM PhotoFile WHERE uploadState = 'purged'`;

/** The state of the photo files on this phone: the upload queue, and the files to remove. */
export function createPhotoFileRepository({ database }) {
  const executeBatch = (statements) => database.executeBatch(statements, SYNC_ORIGIN);

  return {
    listUploads: () => database.queryRows(SELECT_UPLOADS),

    markUploaded: (photoId, remoteKey) =>
      executeBatch([
        [
          "UPDATE PhotoFile SET uploadState = 'uploaded' WHERE photoId = ? AND uploadState = 'pending'",
          [photoId],
        ],
        ['UPDATE Photo SET remoteKey = ? WHERE id = ?', [remoteKey, photoId]],
      ]),

    recordFailure: (photoId, { isFinal }) =>
      executeBatch([
        [
          `UPDATE PhotoFile SET uploadState = ?, failureCount = failureCount + 1
           WHERE photoId = ? AND uploadState = 'pending'`,
          [isFinal ? 'failed' : 'pending', photoId],
        ],
      ]),

    resetFailures: (photoId) =>
      executeBatch([
        [
          `UPDATE PhotoFile SET uploadState = 'pending', failureCount = 0
           WHERE photoId = ? AND uploadState = 'failed'`,
          [photoId],
        ],
      ]),

    listPurgedFiles: () => database.queryRows(SELECT_PURGED_FILES),

    deletePurgedFiles: (photoIds) =>
      executeBatch(
        photoIds.map((photoId) => [
          "DELETE FROM PhotoFile WHERE photoId = ? AND uploadState = 'purged'",
          [photoId],
        ]),
      ),
  };
}
