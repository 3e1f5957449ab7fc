import { getOptionValue, LOBE_CODES, LUNG_METHODS } from '../../src/domain/lungMethods';
import { changeScore } from '../../src/domain/organs';

/** Enzootic pneumonia is cranioventral: the chance that an affected lung involves each lobe. */
const LOBE_INVOLVEMENT = {
  cranialLeft: 0.45,
  cranialRight: 0.55,
  middleLeft: 0.65,
  middleRight: 1,
  caudalLeft: 0.12,
  caudalRight: 0.15,
  accessory: 0.3,
};

function generateLobes({ random, lungMethod }) {
  const severity = random.nextFraction() ** 2;
  const generateValue = (lobeCode) => {
    if (!random.nextBoolean(LOBE_INVOLVEMENT[lobeCode] * (0.8 + severity))) return 0;
    const maximumPercent = (lobeCode.startsWith('caudal') ? 40 : 100) * (0.25 + 0.75 * severity);
    const percent = 5 * random.nextInteger(1, Math.floor(maximumPercent / 5));
    return LUNG_METHODS[lungMethod].isGraded ? getOptionValue(lungMethod, percent) : percent;
  };
  return Object.fromEntries(LOBE_CODES.map((lobeCode) => [lobeCode, generateValue(lobeCode)]));
}

const FINDING_GENERATORS = {
  lung: ({ random, prevalences, lungMethod }) => ({
    ...(random.nextBoolean(prevalences.pneumonia) && {
      lobes: generateLobes({ random, lungMethod }),
    }),
    pleurisy: random.nextBoolean(prevalences.pleurisy)
      ? random.pickItem([1, 1, 2, 2, 2, 3, 3, 4])
      : 0,
    scar: random.nextBoolean(prevalences.pneumonia / 5),
  }),
  intestine: ({ random, prevalences }) => ({
    ileitisGrade: random.nextBoolean(prevalences.ileitis) ? random.pickItem([1, 1, 1, 2, 2, 3]) : 0,
    segment: random.pickItem(['ileum', 'ileum', 'ileum', 'jejunum', 'colon']),
  }),
  heart: ({ random, prevalences }) => ({
    pericarditis: random.nextBoolean(prevalences.heart),
    myocarditis: random.nextBoolean(prevalences.heart / 8),
    severity: random.pickItem([1, 1, 2]),
  }),
  liver: ({ random, prevalences }) => ({
    milkSpotBand: random.nextBoolean(prevalences.milkSpots)
      ? random.pickItem(['low', 'low', 'high'])
      : 'none',
    discoloration: random.nextBoolean(0.03),
    abscess: random.nextBoolean(0.01),
  }),
};

export function generateScore({ organ, random, prevalences, lungMethod }) {
  const changes = FINDING_GENERATORS[organ]({ random, prevalences, lungMethod });
  return changeScore({ organ, score: null, changes, lungMethod });
}
