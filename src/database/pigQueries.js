import { createBlankPig } from '../domain/pigs';
import { decodeFields, SCORE_TABLES, TABLES } from './syncedTables';

// In each query, `condition` selects rows of PigRecord or Photo and has one variable, `value`.

export async function queryPhotos(database, condition, value) {
  const rows = await database.queryRows(
    `SELECT Photo.*, PigRecord.pigNo, PhotoFile.localUri, PhotoFile.uploadState
     FROM PigRecord JOIN Photo ON Photo.pigId = PigRecord.id
     LEFT JOIN PhotoFile ON PhotoFile.photoId = Photo.id
     WHERE ${condition} AND PigRecord.deleted = 0 AND Photo.deleted = 0
     ORDER BY PigRecord.pigNo, Photo.takenAt, Photo.id`,
    [value],
  );
  return rows.map((row) => ({
    id: row.id,
    ...decodeFields(TABLES.Photo, row),
    localUri: row.localUri,
    uploadState: row.uploadState ?? (row.remoteKey ? 'uploaded' : 'pending'),
    pigNo: row.pigNo,
  }));
}

function queryScores(database, { name }, condition, value) {
  return database.queryRows(
    `SELECT ${name}.* FROM PigRecord CROSS JOIN ${name} ON ${name}.pigId = PigRecord.id
     WHERE ${condition} AND PigRecord.deleted = 0 AND ${name}.deleted = 0`,
    [value],
  );
}

/** Returns the live pigs with their scores and photos, by pig number. */
export async function queryPigs(database, condition, value) {
  const scoreTables = Object.entries(SCORE_TABLES);
  const [records, photos, ...scoreRows] = await Promise.all([
    database.queryRows(
      `SELECT id, sessionId, pigNo, notes FROM PigRecord
       WHERE ${condition} AND deleted = 0 ORDER BY pigNo, id`,
      [value],
    ),
    queryPhotos(database, condition, value),
    ...scoreTables.map(([, table]) => queryScores(database, table, condition, value)),
  ]);

  const pigs = records.map((record) => ({ ...createBlankPig(record), notes: record.notes }));
  const pigsById = new Map(pigs.map((pig) => [pig.id, pig]));
  photos.forEach((photo) => pigsById.get(photo.pigId)?.photos.push(photo));
  scoreTables.forEach(([organ, table], index) => {
    for (const row of scoreRows[index]) {
      const pig = pigsById.get(row.pigId);
      if (pig) pig.scores[organ] = decodeFields(table, row);
    }
  });
  return pigs;
}
