import { restoreSessionsWithLivePigs } from '../repositories/sessionRepository.js';
import { writeChildTombstones } from '../repositories/syncedRowRepository.js';
import { applyMerges } from './merges.js';
import { PIG_CHILD_TABLES, PIG_RECORD, SESSION, SESSION_CONCLUSION } from './tables.js';

function listDeletedIds(outcome) {
  return (outcome?.writtenRows ?? []).filter((row) => row.deleted).map((row) => row.id);
}

/**
 * Runs after a push has written its tables. It restores deleted sessions that have a live pig,
 * applies merges, and deletes the conclusions of deleted sessions and the rows of deleted pigs.
 *
 * @param outcomes a map from table to the result of `writeTable`
 * @returns a map from table to the ids of the rows that changed
 */
export async function applyCascades(client, push, outcomes) {
  const changedIds = new Map();

  const deletedSessionIds = listDeletedIds(outcomes.get(SESSION));
  const candidateIds = [
    ...deletedSessionIds,
    ...(outcomes.get(PIG_RECORD)?.deletedParentIds ?? []),
  ];
  const restoredIds = await restoreSessionsWithLivePigs(client, push, candidateIds);
  changedIds.set(SESSION, restoredIds);

  // A conclusion that arrives after its session's deletion is kept: its pigs may be in the next push.
  const emptySessionIds = deletedSessionIds.filter((id) => !restoredIds.includes(id));
  changedIds.set(
    SESSION_CONCLUSION,
    await writeChildTombstones(client, SESSION_CONCLUSION, push, emptySessionIds),
  );

  const deletedPigIds = [
    ...listDeletedIds(outcomes.get(PIG_RECORD)),
    ...PIG_CHILD_TABLES.flatMap((table) => outcomes.get(table)?.deletedParentIds ?? []),
  ];
  const displacedPigs = outcomes.get(PIG_RECORD)?.displacedRows ?? [];
  const mergedIds = await applyMerges(client, push, { deletedPigIds, displacedPigs });
  changedIds.set(PIG_RECORD, mergedIds.get(PIG_RECORD) ?? []);
  for (const table of PIG_CHILD_TABLES) {
    const deletedIds = await writeChildTombstones(client, table, push, deletedPigIds);
    changedIds.set(table, [...(mergedIds.get(table) ?? []), ...deletedIds]);
  }
  return changedIds;
}
