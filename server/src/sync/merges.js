import { openApiDocument } from '../openapi.js';
import { listMerges, movePhotos } from '../repositories/mergeRepository.js';
import { listRows, upsertRows } from '../repositories/syncedRowRepository.js';
import { PHOTO, PIG_RECORD, SCORE_TABLES } from './tables.js';

const { maxLength: MAXIMUM_NOTES_LENGTH } = openApiDocument.components.schemas.Notes;

const addMillisecond = (timestamp) => new Date(Date.parse(timestamp) + 1).toISOString();

function mergeScore(survivorScore, score, { survivorId, mergedAt }) {
  if (!survivorScore || score.updatedAt > survivorScore.updatedAt) {
    return { ...score, pigId: survivorId };
  }
  // Clearing one of two scores of an organ is how the user makes a pair mergeable.
  const wasClearedBeforeMerge =
    survivorScore.deleted && survivorScore.updatedAt <= mergedAt.toISOString();
  if (!wasClearedBeforeMerge) return survivorScore;
  return { ...score, pigId: survivorId, updatedAt: addMillisecond(survivorScore.updatedAt) };
}

function mergeNotes(survivor, { notes }) {
  if (!notes || survivor.notes?.includes(notes)) return survivor;
  const joinedNotes = survivor.notes ? `${survivor.notes}\n${notes}` : notes;
  return {
    ...survivor,
    notes: [...joinedNotes].slice(0, MAXIMUM_NOTES_LENGTH).join(''),
    updatedAt: addMillisecond(survivor.updatedAt),
  };
}

/** Folds the merged pigs' `rows` into their survivors' rows. Resolves to the ids that changed. */
async function mergeRows(client, push, { table, rows, merges, mergeRow }) {
  const mergesByPigId = new Map(merges.map((merge) => [merge.pigId, merge]));
  const survivorIds = merges.map(({ survivorId }) => survivorId);
  const storedRows = await listRows(client, table, survivorIds);
  const rowsBySurvivorId = new Map(storedRows.map((row) => [row[table.keyField], row]));
  for (const row of rows) {
    const merge = mergesByPigId.get(row[table.keyField]);
    if (!merge || row.deleted) continue;
    const survivorRow = rowsBySurvivorId.get(merge.survivorId);
    rowsBySurvivorId.set(merge.survivorId, mergeRow(survivorRow, row, merge));
  }
  const unchangedRows = new Set(storedRows);
  const changedRows = [...rowsBySurvivorId.values()].filter((row) => !unchangedRows.has(row));
  return upsertRows(client, table, push, changedRows);
}

/**
 * Gives the scores, photos and notes of merged pigs to their survivors, so that an edit that the
 * merging phone had not seen is kept, in either order of arrival.
 *
 * @param deletedPigIds the deleted pigs that the push touched, merged or not
 * @param displacedPigs the live versions of those pigs that lost to a tombstone
 * @returns a map from table to the ids of the rows that changed
 */
export async function applyMerges(client, push, { deletedPigIds, displacedPigs }) {
  const pigIds = [...new Set([...deletedPigIds, ...displacedPigs.map(({ id }) => id)])];
  const merges = await listMerges(client, push.farmId, pigIds);
  const changedIds = new Map();
  if (merges.length === 0) return changedIds;

  const pigs = { table: PIG_RECORD, rows: displacedPigs, merges, mergeRow: mergeNotes };
  changedIds.set(PIG_RECORD, await mergeRows(client, push, pigs));
  for (const table of SCORE_TABLES) {
    const rows = await listRows(client, table, pigIds);
    const scores = { table, rows, merges, mergeRow: mergeScore };
    changedIds.set(table, await mergeRows(client, push, scores));
  }
  changedIds.set(PHOTO, await movePhotos(client, push, merges));
  return changedIds;
}
