import { setPigScore } from '../../src/domain/pigs';
import { buildScores } from '../support/factories';

const setScore = (pig, organ, fields) =>
  setPigScore(pig, organ, buildScores({ [organ]: fields }, 'LOBE_PERCENT')[organ]);

const toNumber = (text) => (text ? Number(text) : null);

/** Each field stores a positive integer below 10,000, or null, in a different table. */
export const PIG_FIELDS = {
  notes: {
    getValue: (pig) => toNumber(pig.notes),
    setValue: (pig, value) => ({ ...pig, notes: value && String(value) }),
  },
  heart: {
    getValue: (pig) => toNumber(pig.scores.heart?.otherNote),
    setValue: (pig, value) =>
      setScore(pig, 'heart', value && { other: true, otherNote: String(value) }),
  },
  lung: {
    getValue: ({ scores: { lung } }) =>
      lung && lung.lobes.cranialLeft * 100 + lung.lobes.cranialRight,
    setValue: (pig, value) =>
      setScore(pig, 'lung', value && { lobes: [Math.floor(value / 100), value % 100] }),
  },
};
