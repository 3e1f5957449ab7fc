import fieldLimits from './fieldLimits.json';
import { ORGANS } from './organs';

/**
 * Returns the first of `pigs` with the scores and notes of them all. Returns null if that would
 * lose something: two of them have a score for one organ, or the joined notes are too long.
 */
export function mergePigs(pigs) {
  const scores = {};
  for (const organ of ORGANS) {
    const organScores = pigs.map((pig) => pig.scores[organ]).filter(Boolean);
    if (organScores.length > 1) return null;
    scores[organ] = organScores[0] ?? null;
  }
  const notes = [...new Set(pigs.map((pig) => pig.notes).filter(Boolean))].join('\n');
  if (notes.length > fieldLimits.Notes.maxLength) return null;
  return { ...pigs[0], scores, notes: notes || null };
}
