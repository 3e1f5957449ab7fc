import {
  createDeleteStatement,
  createInsertStatement,
  createUpdateStatement,
  createUpsertStatements,
  MARK_EDITED,
} from './editStatements';
import { encodeFields, SCORE_TABLES, TABLES } from './syncedTables';

function areFieldsEqual(table, first, second) {
  if (first === second) return true;
  if (!first || !second) return false;
  const secondValues = encodeFields(table, second);
  return encodeFields(table, first).every((value, index) => value === secondValues[index]);
}

function createRecordStatements(before, after, time) {
  if (!before) {
    return [
      createInsertStatement(TABLES.PigRecord, after.id, after, time),
      // A colleague can delete the session that is being scored. The server restores it too.
      [
        `UPDATE Session SET deleted = 0, status = 'draft', ${MARK_EDITED}
         WHERE id = ? AND deleted = 1`,
        [time, after.sessionId],
      ],
    ];
  }
  if (areFieldsEqual(TABLES.PigRecord, before, after)) return [];
  // Only the edited field is written, because a pull may have changed the other since `before`.
  const getEdit = (field) => (before[field] === after[field] ? undefined : (after[field] ?? null));
  const edits = { pigNo: getEdit('pigNo'), notes: getEdit('notes') };
  return [createUpdateStatement(TABLES.PigRecord, after.id, edits, time)];
}

function createScoreStatements(before, after, time) {
  return Object.entries(SCORE_TABLES).flatMap(([organ, table]) => {
    const score = after.scores[organ] ?? null;
    if (areFieldsEqual(table, before?.scores[organ] ?? null, score)) return [];
    return score
      ? createUpsertStatements(table, after.id, score, time)
      : [createDeleteStatement(table, after.id, time)];
  });
}

function createAddedPhotoStatements(photo, pigId, time) {
  const statements = createUpsertStatements(TABLES.Photo, photo.id, { ...photo, pigId }, time);
  if (photo.localUri) {
    statements.push([
      "INSERT OR REPLACE INTO PhotoFile (photoId, localUri, uploadState) VALUES (?, ?, 'pending')",
      [photo.id, photo.localUri],
    ]);
  }
  return statements;
}

function createPhotoStatements(before, after, time) {
  const previousPhotos = before?.photos ?? [];
  const subtractPhotos = (photos, otherPhotos) =>
    photos.filter((photo) => !otherPhotos.some(({ id }) => id === photo.id));
  return [
    ...subtractPhotos(previousPhotos, after.photos).map((photo) =>
      createDeleteStatement(TABLES.Photo, photo.id, time),
    ),
    ...subtractPhotos(after.photos, previousPhotos).flatMap((photo) =>
      createAddedPhotoStatements(photo, after.id, time),
    ),
  ];
}

/** Returns the statements that turn the pig `before` into `after`. Either can be null. */
export function createPigStatements({ before, after }, time) {
  if (!after) {
    return before ? [createDeleteStatement(TABLES.PigRecord, before.id, time)] : [];
  }
  return [
    ...createRecordStatements(before, after, time),
    ...createScoreStatements(before, after, time),
    ...createPhotoStatements(before, after, time),
  ];
}
