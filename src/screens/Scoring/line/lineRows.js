import { LUNG_METHODS } from '../../../domain/lungMethods';
import {
  HEART_FINDINGS,
  ILEITIS_GRADES,
  LIVER_FLAGS,
  MILK_SPOT_BANDS,
  PLEURISY_GRADES,
} from '../../../domain/organs';

// The order in which a vet works down one side of the lung, then the other.
const LOBE_ORDER = [
  'cranialLeft',
  'middleLeft',
  'caudalLeft',
  'cranialRight',
  'middleRight',
  'caudalRight',
  'accessory',
];
const FLAG_SEVERITY = 0.75;
const SEVERE = 2;

/** Returns the buttons of a scale without its zero. A second tap on a button sets the zero. */
function createScaleButtons({ values, groupName, getValue, setValue, getLabel = String }) {
  const [normalValue, ...lesionValues] = values;
  return lesionValues.map((value, index) => ({
    label: getLabel(value),
    accessibleName: `${groupName}: ${getLabel(value)}`,
    severity: (index + 1) / lesionValues.length,
    isActive: (score) => getValue(score) === value,
    toggle: (editor, isActive) => setValue(editor, isActive ? normalValue : value),
  }));
}

function createFieldButtons({ organ, field, ...scale }) {
  return createScaleButtons({
    ...scale,
    getValue: (score) => score[field],
    setValue: (editor, value) => editor.changeScore(organ, { [field]: value }),
  });
}

function createFlagButton(t, organ, finding) {
  return {
    label: t(`scoring.shortFinding.${finding}`),
    accessibleName: t(`domain.finding.${finding}`),
    severity: FLAG_SEVERITY,
    isActive: (score) => score[finding],
    toggle: (editor) => editor.toggleFinding(organ, finding),
  };
}

function createLungRows(t, lungMethod) {
  const { isGraded, options } = LUNG_METHODS[lungMethod];
  const lobeRows = LOBE_ORDER.map((lobeCode) => ({
    label: t(`domain.lobeShort.${lobeCode}`),
    isLobe: true,
    percentLobeCode: isGraded ? undefined : lobeCode,
    buttons: createScaleButtons({
      values: options.map((option) => option.value),
      groupName: t(`domain.lobe.${lobeCode}`),
      getValue: (score) => score.lobes?.[lobeCode],
      setValue: (editor, value) => editor.setLobeValue(lobeCode, value),
    }),
  }));
  const label = t('domain.finding.pleurisy');
  const buttons = createFieldButtons({
    organ: 'lung',
    field: 'pleurisy',
    values: PLEURISY_GRADES,
    groupName: label,
  });
  return [
    ...lobeRows,
    { label, startsGroup: true, buttons: [...buttons, createFlagButton(t, 'lung', 'scar')] },
  ];
}

function createIntestineRows(t) {
  const label = t('domain.finding.ileitis');
  const buttons = createFieldButtons({
    organ: 'intestine',
    field: 'ileitisGrade',
    values: ILEITIS_GRADES,
    groupName: label,
  });
  return [{ label, startsGroup: true, buttons }];
}

function createHeartRows(t) {
  const severeButton = {
    label: t('domain.heartSeverity.2'),
    accessibleName: t('domain.heartSeverity.2'),
    severity: 1,
    isActive: (score) => score.severity === SEVERE,
    isAvailable: (score) => score?.severity > 0,
    toggle: (editor, isActive) => editor.setHeartSeverity(isActive ? 1 : SEVERE),
  };
  const buttons = HEART_FINDINGS.map((finding) => createFlagButton(t, 'heart', finding));
  return [{ label: t('domain.organ.heart'), buttons: [...buttons, severeButton] }];
}

function createLiverRows(t) {
  const bandButtons = createFieldButtons({
    organ: 'liver',
    field: 'milkSpotBand',
    values: MILK_SPOT_BANDS,
    groupName: t('domain.finding.milkSpots'),
    getLabel: (band) => t(`domain.milkSpotBand.${band}`),
  });
  const flagButtons = LIVER_FLAGS.map((finding) => createFlagButton(t, 'liver', finding));
  return [{ label: t('domain.organ.liver'), buttons: [...bandButtons, ...flagButtons] }];
}

const ROW_BUILDERS = {
  lung: createLungRows,
  intestine: createIntestineRows,
  heart: createHeartRows,
  liver: createLiverRows,
};

/** Returns the grid's rows for `organs`, as `{ organ, label, buttons }`. */
export function createLineRows({ t, organs, lungMethod }) {
  return organs.flatMap((organ) =>
    ROW_BUILDERS[organ](t, lungMethod).map((row) => ({ ...row, organ })),
  );
}
