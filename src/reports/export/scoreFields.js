import { LOBE_CODES } from '../../domain/lungMethods';
import { ORGAN_DEFINITIONS, ORGANS } from '../../domain/organs';

function expandField(organ, field) {
  if (field !== 'lobes') {
    return { organ, field, getValue: (score) => score[field] };
  }
  return LOBE_CODES.map((lobeCode) => ({
    organ,
    field: lobeCode,
    getValue: (score) => score.lobes?.[lobeCode] ?? null,
  }));
}

/** Every `{ organ, field, getValue(score) }` of the CSV formats, with one field per lobe. */
export const SCORE_FIELDS = ORGANS.flatMap((organ) =>
  ORGAN_DEFINITIONS[organ].fields.flatMap((field) => expandField(organ, field)),
);
