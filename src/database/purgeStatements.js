import { PENDING_WORK } from './pendingRows';
import { PIG_CHILD_TABLES, SCORE_TABLES, TABLES } from './syncedTables';

// Statements that remove rows from this phone without telling the server. Each `idQuery` is a
// SELECT of ids that must return the same ids after the rows below them are gone.

function createPhotoPurgeStatements(idQuery, parameters = []) {
  return [
    [`UPDATE PhotoFile SET uploadState = 'purged' WHERE photoId IN (${idQuery})`, parameters],
    [`DELETE FROM Photo WHERE id IN (${idQuery})`, parameters],
  ];
}

function createPigPurgeStatements(idQuery, parameters = []) {
  return [
    [
      `UPDATE PhotoFile SET uploadState = 'purged'
       WHERE photoId IN (SELECT id FROM Photo WHERE pigId IN (${idQuery}))`,
      parameters,
    ],
    ...PIG_CHILD_TABLES.map(({ name }) => [
      `DELETE FROM ${name} WHERE pigId IN (${idQuery})`,
      parameters,
    ]),
    [`DELETE FROM PigRecord WHERE id IN (${idQuery})`, parameters],
  ];
}

function createSessionPurgeStatements(idQuery, parameters = []) {
  const pigIdQuery = `SELECT id FROM PigRecord WHERE sessionId IN (${idQuery})`;
  return [
    ...createPigPurgeStatements(pigIdQuery, parameters),
    [`DELETE FROM SessionConclusion WHERE sessionId IN (${idQuery})`, parameters],
    [`DELETE FROM ScoringPosition WHERE sessionId IN (${idQuery})`, parameters],
    [`DELETE FROM Session WHERE id IN (${idQuery})`, parameters],
  ];
}

export function createFarmPurgeStatements(idQuery, parameters = []) {
  const sessionIdQuery = `SELECT id FROM Session WHERE farmId IN (${idQuery})`;
  return [
    ...createSessionPurgeStatements(sessionIdQuery, parameters),
    [`DELETE FROM FarmMember WHERE farmId IN (${idQuery})`, parameters],
    [`DELETE FROM Farm WHERE id IN (${idQuery})`, parameters],
  ];
}

/** Removes the deleted rows that the server knows about. */
export function createTombstonePurgeStatements() {
  const isAcceptedTombstone = 'deleted = 1 AND isPending = 0';
  // The server restores a deleted session when it receives a pig for it, and keeps a conclusion
  // that arrives after the deletion. So such a session waits for its unsent rows, and its
  // conclusion is removed only by a tombstone of its own.
  const sessionIds = `SELECT id FROM Session WHERE ${isAcceptedTombstone}
    AND NOT EXISTS (SELECT 1 FROM PigRecord WHERE sessionId = Session.id)
    AND NOT EXISTS (SELECT 1 FROM SessionConclusion WHERE sessionId = Session.id AND +isPending = 1)`;
  // A merged pig waits until the server has moved or deleted its rows.
  const hasNoChildren = PIG_CHILD_TABLES.map(
    ({ name }) => `NOT EXISTS (SELECT 1 FROM ${name} WHERE pigId = PigRecord.id)`,
  ).join(' AND ');
  const pigIds = `SELECT id FROM PigRecord WHERE ${isAcceptedTombstone}
    AND (mergedIntoId IS NULL OR (${hasNoChildren}))`;
  return [
    ...[...Object.values(SCORE_TABLES), TABLES.SessionConclusion].map(({ name }) => [
      `DELETE FROM ${name} WHERE ${isAcceptedTombstone}`,
      [],
    ]),
    ...createPhotoPurgeStatements(`SELECT id FROM Photo WHERE ${isAcceptedTombstone}`),
    ...createPigPurgeStatements(pigIds),
    [`DELETE FROM ScoringPosition WHERE sessionId IN (${sessionIds})`, []],
    [`DELETE FROM Session WHERE id IN (${sessionIds})`, []],
  ];
}

/** Removes the farms that the user can no longer access, except sessions with pending work. */
export function createLostFarmPurgeStatements() {
  const lostFarmIds = "SELECT id FROM Farm WHERE accessStatus <> 'active'";
  const lostSessionIds = `SELECT id FROM Session WHERE farmId IN (${lostFarmIds})`;
  return [
    // The server can no longer restore a session that was deleted under this phone's unsent pigs.
    [
      `UPDATE Session SET deleted = 0 WHERE deleted = 1 AND farmId IN (${lostFarmIds})
         AND EXISTS (SELECT 1 FROM PigRecord WHERE sessionId = Session.id AND deleted = 0)`,
      [],
    ],
    ...createSessionPurgeStatements(
      `${lostSessionIds}
       AND (deleted = 1 OR id NOT IN (SELECT sessionId FROM (${PENDING_WORK}) AS pending))`,
    ),
    ...createFarmPurgeStatements(
      `${lostFarmIds} AND NOT EXISTS (SELECT 1 FROM Session WHERE farmId = Farm.id)`,
    ),
  ];
}

export async function hasLostFarms(database) {
  const rows = await database.queryRows("SELECT 1 FROM Farm WHERE accessStatus <> 'active'");
  return rows.length > 0;
}
