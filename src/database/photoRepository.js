import { createDeleteStatement, MARK_EDITED } from './editStatements';
import { SYNC_ORIGIN } from './openUserDatabase';
import { queryPhotos } from './pigQueries';
import { PIG_CHILD_TABLES, TABLES } from './syncedTables';

const IS_PIG_BLANK = PIG_CHILD_TABLES.map(
  ({ name }) => `NOT EXISTS (SELECT 1 FROM ${name} WHERE pigId = PigRecord.id AND deleted = 0)`,
).join(' AND ');

export function createPhotoRepository({ database, getTime = Date.now }) {
  return {
    listSessionPhotos: (sessionId) => queryPhotos(database, 'PigRecord.sessionId = ?', sessionId),

    async getPhoto(id) {
      const [photo = null] = await queryPhotos(database, 'Photo.id = ?', id);
      return photo;
    },

    /** Also deletes the pig if it is left with no score, note or photo. */
    deletePhoto(id) {
      const time = getTime();
      return database.executeBatch([
        createDeleteStatement(TABLES.Photo, id, time),
        [
          `UPDATE PigRecord SET deleted = 1, ${MARK_EDITED}
           WHERE id = (SELECT pigId FROM Photo WHERE id = ?)
             AND deleted = 0 AND notes IS NULL AND ${IS_PIG_BLANK}`,
          [time, id],
        ],
      ]);
    },

    /** Records a downloaded file. If the photo was purged meanwhile, sync removes the file. */
    setLocalUri(id, localUri) {
      const statements = [
        ['UPDATE PhotoFile SET localUri = ? WHERE photoId = ?', [localUri, id]],
        [
          `INSERT OR IGNORE INTO PhotoFile (photoId, localUri, uploadState)
           VALUES (?, ?, COALESCE((SELECT 'uploaded' FROM Photo WHERE id = ?), 'purged'))`,
          [id, localUri, id],
        ],
      ];
      return database.executeBatch(statements, SYNC_ORIGIN);
    },
  };
}
