import { ORGAN_DEFINITIONS } from './organs';

/** A source reads one number from a score. `fields` are the score fields that `getValue` needs. */
export function createFieldSource(organ, field, convertValue = (value) => value) {
  return { organ, fields: [field], getValue: (score) => convertValue(score[field]) };
}

/** The sources that have both metrics and a distribution. */
export const SOURCES = {
  lungTotal: createFieldSource('lung', 'total'),
  percentAffected: createFieldSource('lung', 'percentAffected'),
  pleurisyGrade: createFieldSource('lung', 'pleurisy'),
  ileitisGrade: createFieldSource('intestine', 'ileitisGrade'),
  heartSeverity: createFieldSource('heart', 'severity'),
  liverFindings: {
    organ: 'liver',
    fields: ORGAN_DEFINITIONS.liver.fields,
    getValue: ORGAN_DEFINITIONS.liver.getValue,
  },
};
