import { ORGAN_DEFINITIONS, ORGANS } from './organs';

export function createBlankPig({ id, sessionId, pigNo }) {
  const scores = Object.fromEntries(ORGANS.map((organ) => [organ, null]));
  return { id, sessionId, pigNo, notes: null, scores, photos: [] };
}

export function listScoredOrgans(pig) {
  return ORGANS.filter((organ) => pig.scores[organ] !== null);
}

/** A blank pig has no score, note or photo, and is never stored. */
export function isPigBlank(pig) {
  return listScoredOrgans(pig).length === 0 && pig.notes === null && pig.photos.length === 0;
}

export function isPigAffected(pig) {
  return listScoredOrgans(pig).some((organ) =>
    ORGAN_DEFINITIONS[organ].hasFinding(pig.scores[organ]),
  );
}

export function setPigScore(pig, organ, score) {
  return { ...pig, scores: { ...pig.scores, [organ]: score } };
}

/** Records each of `organs` that has no score yet as normal. */
export function fillNormalScores(pig, organs, lungMethod) {
  const scores = { ...pig.scores };
  for (const organ of organs) {
    scores[organ] ??= ORGAN_DEFINITIONS[organ].createNormalScore(lungMethod);
  }
  return { ...pig, scores };
}
