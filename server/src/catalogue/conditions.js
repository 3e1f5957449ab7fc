export const LOBE_CODES = [
  'cranialLeft',
  'cranialRight',
  'middleLeft',
  'middleRight',
  'caudalLeft',
  'caudalRight',
  'accessory',
];

const createInteger = (minimum, maximum) => ({ type: 'integer', minimum, maximum });

const createObject = (properties, required = []) => ({
  type: 'object',
  additionalProperties: false,
  properties,
  required,
});

const PERCENT = createInteger(0, 100);
const FLAG = { type: 'boolean', default: false };
const PRESENT_FLAG = { type: 'boolean', const: true, default: true };

const CLOSE_UP = createObject({ lobeCode: { enum: LOBE_CODES }, percent: PERCENT }, [
  'lobeCode',
  'percent',
]);

const WHOLE_LUNG = createObject({
  lobes: {
    ...createObject(
      Object.fromEntries(LOBE_CODES.map((lobeCode) => [lobeCode, { ...PERCENT, default: 0 }])),
    ),
    default: {},
  },
  pleurisy: { ...createInteger(0, 4), default: 0 },
});

const createLiverSchema = (properties, required) =>
  createObject(
    {
      milkSpotCount: { ...createInteger(0, 999), default: 0 },
      discoloration: FLAG,
      abscess: FLAG,
      ...properties,
    },
    required,
  );

/** The share of the whole lung. A caudal lobe is 25% of it and every other lobe 10%. */
function formatLungPercent({ lobes }) {
  const weightedSum = LOBE_CODES.reduce(
    (sum, lobeCode) => sum + lobes[lobeCode] * (lobeCode.startsWith('caudal') ? 25 : 10),
    0,
  );
  return `${weightedSum / 100}%`;
}

const formatConsolidation = (trueValues) =>
  trueValues.lobes ? formatLungPercent(trueValues) : `${trueValues.percent}%`;

const createHeartCondition = (severity) => ({
  organ: 'heart',
  schema: createObject({ severity }, ['severity']),
  formatScore: (trueValues) => String(trueValues.severity),
});

const createLiverFlagCondition = (flag) => ({
  organ: 'liver',
  schema: createLiverSchema({ [flag]: PRESENT_FLAG }),
  formatScore: () => 'present',
});

/** Per condition: its organ, the JSON Schema of its `trueValues`, and the `score` they give. */
export const CONDITIONS = {
  pneumonia: { organ: 'lung', schema: WHOLE_LUNG, formatScore: formatConsolidation },
  lobe: { organ: 'lung', schema: CLOSE_UP, formatScore: formatConsolidation },
  pleurisy: {
    organ: 'lung',
    schema: createObject({ ...WHOLE_LUNG.properties, pleurisy: createInteger(0, 4) }, ['pleurisy']),
    formatScore: (trueValues) => String(trueValues.pleurisy),
  },
  aspiration: { organ: 'lung', schema: WHOLE_LUNG, formatScore: formatConsolidation },
  lobeAspiration: { organ: 'lung', schema: CLOSE_UP, formatScore: formatConsolidation },
  ileitis: {
    organ: 'intestine',
    schema: createObject({ ileitisGrade: createInteger(0, 3) }, ['ileitisGrade']),
    formatScore: (trueValues) => String(trueValues.ileitisGrade),
  },
  normalHeart: createHeartCondition({ ...createInteger(0, 0), default: 0 }),
  pericarditis: createHeartCondition(createInteger(1, 2)),
  myocarditis: createHeartCondition(createInteger(1, 2)),
  otherHeart: createHeartCondition(createInteger(1, 2)),
  milkSpots: {
    organ: 'liver',
    schema: createLiverSchema({ milkSpotCount: createInteger(0, 999) }, ['milkSpotCount']),
    formatScore: (trueValues) => String(trueValues.milkSpotCount),
  },
  discoloration: createLiverFlagCondition('discoloration'),
  abscess: createLiverFlagCondition('abscess'),
};
