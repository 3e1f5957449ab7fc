import { normalizeLine } from '../domain/text';
import {
  createDeleteStatement,
  createInsertStatement,
  createUpdateStatement,
  createUpsertStatements,
  MARK_EDITED,
} from './editStatements';
import { LIVE_PHOTO_FILES } from './pendingRows';
import { toPosition } from './scoringPositions';
import { createSearchPattern } from './sql';
import { decodeFields, TABLES } from './syncedTables';

// CROSS JOIN fixes the join order in SQLite.
const SELECT_SESSIONS = `
  SELECT Session.*, Farm.name AS farmName, Farm.accessStatus,
    (SELECT name FROM FarmMember WHERE farmId = Session.farmId AND userId = Session.authorId)
      AS authorName,
    (SELECT text FROM SessionConclusion WHERE sessionId = Session.id AND deleted = 0) AS conclusion,
    (SELECT COUNT(*) FROM PigRecord WHERE sessionId = Session.id AND deleted = 0) AS pigCount,
    (SELECT COUNT(*) FROM ${LIVE_PHOTO_FILES}
       WHERE uploadState = 'failed' AND PigRecord.sessionId = Session.id) AS failedPhotoCount
  FROM Session CROSS JOIN Farm ON Farm.id = Session.farmId
  WHERE Session.deleted = 0`;

const SELECT_LAST_DRAFT_POSITION = `
  SELECT ScoringPosition.* FROM ScoringPosition
  CROSS JOIN Session ON Session.id = ScoringPosition.sessionId
  CROSS JOIN Farm ON Farm.id = Session.farmId
  WHERE Session.deleted = 0 AND Session.status = 'draft' AND Farm.accessStatus = 'active'
  ORDER BY ScoringPosition.rowid DESC LIMIT 1`;

const NO_LIMIT = -1;

function toSession(row) {
  const { id, farmName, authorName, conclusion, pigCount, failedPhotoCount } = row;
  return {
    id,
    ...decodeFields(TABLES.Session, row),
    farmName,
    authorName,
    conclusion,
    pigCount,
    failedPhotoCount,
    isFarmAccessible: row.accessStatus === 'active',
  };
}

/** Returns `[sql, value]` pairs. Each word of `search` must occur in the farm's name or the batch. */
function createConditions({ farmId, status, context, fromDate, toDate, search }) {
  const searchWords = normalizeLine(search ?? '').split(' ');
  return [
    ['Session.farmId = ?', farmId],
    ['Session.status = ?', status],
    ['Session.context = ?', context],
    ['Session.date >= ?', fromDate],
    ['Session.date <= ?', toDate],
    ...searchWords.map((word) => [
      "(Farm.name || ' ' || Session.batchId) GLOB ?",
      word && createSearchPattern(word),
    ]),
  ].filter(([, value]) => value);
}

export function createSessionRepository({ database, platform, userId, getTime = Date.now }) {
  async function getSession(id) {
    const [row] = await database.queryRows(`${SELECT_SESSIONS} AND Session.id = ?`, [id]);
    return row ? toSession(row) : null;
  }

  return {
    getSession,

    /** Returns the matching sessions, newest first. Every filter is optional. */
    async listSessions({ limit = NO_LIMIT, offset = 0, ...filters } = {}) {
      const conditions = createConditions(filters);
      const rows = await database.queryRows(
        `${SELECT_SESSIONS} ${conditions.map(([sql]) => `AND ${sql}`).join(' ')}
         ORDER BY Session.date DESC, Session.updatedAt DESC LIMIT ? OFFSET ?`,
        [...conditions.map(([, value]) => value), limit, offset],
      );
      return rows.map(toSession);
    },

    async createSession(fields) {
      const id = platform.createUuid();
      const session = { status: 'draft', ...fields, authorId: userId };
      await database.executeBatch([createInsertStatement(TABLES.Session, id, session, getTime())]);
      return id;
    },

    updateSession(id, { batchId, context, date, organs, lungMethod, status }) {
      const fields = { batchId, context, date, organs, lungMethod, status };
      return database.executeBatch([createUpdateStatement(TABLES.Session, id, fields, getTime())]);
    },

    /** Null or empty `text` removes the conclusion. */
    saveConclusion(id, text) {
      const table = TABLES.SessionConclusion;
      return database.executeBatch(
        text
          ? createUpsertStatements(table, id, { text }, getTime())
          : [createDeleteStatement(table, id, getTime())],
      );
    },

    /** Deletes the session and the pigs that this phone knows. */
    deleteSession(id) {
      const time = getTime();
      return database.executeBatch([
        [
          `UPDATE PigRecord SET deleted = 1, ${MARK_EDITED} WHERE sessionId = ? AND deleted = 0`,
          [time, id],
        ],
        createDeleteStatement(TABLES.Session, id, time),
      ]);
    },

    async hasLungScores(id) {
      const rows = await database.queryRows(
        `SELECT 1 FROM PigRecord CROSS JOIN LungScore ON LungScore.pigId = PigRecord.id
         WHERE sessionId = ? AND PigRecord.deleted = 0 AND LungScore.deleted = 0 LIMIT 1`,
        [id],
      );
      return rows.length > 0;
    },

    /** Returns `{ session, position }` of the draft last scored on this phone, or null. */
    async getDraftToContinue() {
      const [row] = await database.queryRows(SELECT_LAST_DRAFT_POSITION);
      const session = row && (await getSession(row.sessionId));
      return session ? { session, position: toPosition(row) } : null;
    },
  };
}
