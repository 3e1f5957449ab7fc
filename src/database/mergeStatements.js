import { mergePigs } from '../domain/mergePigs';
import { createDeleteStatement, createUpdateStatement } from './editStatements';
import { SCORE_TABLES, TABLES } from './syncedTables';

// The server repeats a merge with the rows that it has, and with those that arrive later. So a
// moved score or photo keeps its updatedAt: it must not win against an edit that this phone lacks.

function createScoreCopyStatement({ name, columns }, pigId, survivorId) {
  return [
    `INSERT OR REPLACE INTO ${name} (pigId, ${columns}, updatedAt, isPending)
     SELECT ?, ${columns},
       MAX(updatedAt, COALESCE((SELECT updatedAt + 1 FROM ${name} WHERE pigId = ?), 0)), 1
     FROM ${name} WHERE pigId = ? AND deleted = 0`,
    [survivorId, survivorId, pigId],
  ];
}

function createPigMergeStatements({ id, sessionId }, survivorId, time) {
  return [
    ...Object.values(SCORE_TABLES).map((table) => createScoreCopyStatement(table, id, survivorId)),
    ['UPDATE Photo SET pigId = ? WHERE pigId = ? AND deleted = 0', [survivorId, id]],
    [
      'UPDATE ScoringPosition SET pigId = ? WHERE sessionId = ? AND pigId = ?',
      [survivorId, sessionId, id],
    ],
    createDeleteStatement(TABLES.PigRecord, id, time),
    // The server reads updatedAt as the time of the merge, which follows every deletion seen here.
    [
      `UPDATE PigRecord SET mergedIntoId = ?,
         updatedAt = MAX(updatedAt, (SELECT lastDeletionAt FROM ServerState))
       WHERE id = ?`,
      [survivorId, id],
    ],
  ];
}

/** `pigs` are ordered by id. The first survives, so two phones that merge the same pair agree. */
export function createMergeStatements(pigs, time) {
  const [survivor, ...others] = pigs;
  const merged = mergePigs(pigs);
  if (!merged) return [];
  const hasNewNotes = merged.notes !== survivor.notes;
  return [
    ...(hasNewNotes
      ? [createUpdateStatement(TABLES.PigRecord, survivor.id, { notes: merged.notes }, time)]
      : []),
    ...others.flatMap((pig) => createPigMergeStatements(pig, survivor.id, time)),
  ];
}
