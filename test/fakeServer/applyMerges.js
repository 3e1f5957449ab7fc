const SCORE_TABLES = ['LungScore', 'IntestineScore', 'HeartScore', 'LiverScore'];

/** Returns the live pig that `pigId` was merged into, directly or not, or else undefined. */
function findSurvivor(push, pigId, visitedIds = []) {
  const { mergedIntoId } = push.getRecord('PigRecord', pigId).row;
  const target = push.getRecord('PigRecord', mergedIntoId);
  if (target?.farmId !== push.farmId || visitedIds.includes(pigId)) return undefined;
  return target.row.deleted ? findSurvivor(push, mergedIntoId, [...visitedIds, pigId]) : target.row;
}

function moveScore(push, table, score, survivor) {
  const survivorScore = push.getRecord(table, survivor.id)?.row;
  const mergedAt = push.getParent(table, score).row.updatedAt;
  const movedScore = { ...score, pigId: survivor.id };
  if (!survivorScore || score.updatedAt > survivorScore.updatedAt) {
    push.store(table, movedScore);
  } else if (survivorScore.deleted && survivorScore.updatedAt <= mergedAt) {
    push.overwriteRow(table, { ...movedScore, updatedAt: survivorScore.updatedAt }, false);
  }
}

/** Gives the notes, scores and photos of merged pigs to their survivors. */
export function applyMerges(push) {
  for (const { id, notes } of push.displacedPigs) {
    const survivor = findSurvivor(push, id);
    if (!survivor || !notes || survivor.notes?.includes(notes)) continue;
    const joinedNotes = [survivor.notes, notes].filter(Boolean).join('\n');
    push.overwriteRow('PigRecord', survivor, false, { notes: joinedNotes });
  }
  for (const table of [...SCORE_TABLES, 'Photo']) {
    for (const row of push.state.listLiveRows(table, push.farmId)) {
      const survivor = findSurvivor(push, row.pigId);
      if (!survivor) continue;
      if (table === 'Photo') push.overwriteRow(table, row, false, { pigId: survivor.id });
      else moveScore(push, table, row, survivor);
    }
  }
}
