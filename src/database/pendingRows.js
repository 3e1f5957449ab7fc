import { SCORE_TABLES } from './syncedTables';

// Each SELECT starts from a partial index, so its cost follows the pending work and not the data.
// A record is what the user counts: a conclusion belongs to its session, and a score to its pig.

// The server gives the rows of a merged pig to its survivor, so they still have to be sent.
const IS_PIG_LIVE_OR_MERGED = '(PigRecord.deleted = 0 OR mergedIntoId IS NOT NULL)';

const selectScores = ({ name }) => `
  SELECT 'PigRecord', pigId, sessionId, pigId, ${name}.rejectionCode FROM ${name}
  CROSS JOIN PigRecord ON PigRecord.id = pigId
  WHERE ${name}.isPending = 1 AND ${IS_PIG_LIVE_OR_MERGED}`;

/** A query with one result row for each pending row below a farm. */
export const PENDING_ROWS = `
  SELECT 'Session' AS recordTable, id AS recordId, id AS sessionId, NULL AS pigId, rejectionCode
  FROM Session WHERE isPending = 1
  UNION ALL
  SELECT 'Session', sessionId, sessionId, NULL, rejectionCode
  FROM SessionConclusion WHERE isPending = 1
  UNION ALL
  SELECT 'PigRecord', id, sessionId, id, rejectionCode FROM PigRecord WHERE isPending = 1
  UNION ALL
  ${Object.values(SCORE_TABLES).map(selectScores).join(' UNION ALL ')}
  UNION ALL
  SELECT 'Photo', Photo.id, sessionId, pigId, Photo.rejectionCode FROM Photo
  CROSS JOIN PigRecord ON PigRecord.id = pigId
  WHERE Photo.isPending = 1 AND ${IS_PIG_LIVE_OR_MERGED}`;

/** The FROM clause that joins each photo file to its live photo and that photo's pig. */
export const LIVE_PHOTO_FILES = `PhotoFile
  CROSS JOIN Photo ON Photo.id = PhotoFile.photoId AND Photo.deleted = 0
  CROSS JOIN PigRecord ON PigRecord.id = Photo.pigId AND ${IS_PIG_LIVE_OR_MERGED}`;

/** PENDING_ROWS, and one result row for each photo whose file is not uploaded. */
export const PENDING_WORK = `${PENDING_ROWS}
  UNION ALL
  SELECT 'Photo', Photo.id, sessionId, pigId, NULL FROM ${LIVE_PHOTO_FILES}
  WHERE uploadState IN ('pending', 'failed')`;
