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

export function listUnscoredOrgans(pig) {
  return ORGANS.filter((organ) => pig.scores[organ] === null);
}

/** Takes back the edit from `before` to `after`, and keeps whatever else has changed in `pig`. */
export function revertPigEdit(pig, { before, after }) {
  const revertFields = (current, previous, edited, names) => ({
    ...current,
    ...Object.fromEntries(
      names.filter((name) => previous[name] !== edited[name]).map((name) => [name, previous[name]]),
    ),
  });
  return {
    ...revertFields(pig, before, after, ['pigNo', 'notes']),
    scores: revertFields(pig.scores, before.scores, after.scores, ORGANS),
  };
}
