import { useTranslation } from 'react-i18next';
import { LUNG_METHODS } from '../domain/lungMethods';
import { LIVER_FLAGS } from '../domain/organs';
import { calculateImageTotals, SCALES } from '../domain/referenceImages';
import { getTopic } from '../domain/referenceTopics';
import { getFormatters } from './formatters';

/** Words for scores, criteria and reference images. Lung scores follow the lung method `method`. */
export function createReferenceText({ t, language, method }) {
  const { formatPercent } = getFormatters(language);
  const formatWholePercent = (percent) => formatPercent(percent / 100);

  function formatValue(scale, value) {
    if (scale === 'heartFinding' || scale === 'liverFinding') return t(`domain.finding.${value}`);
    if (scale === 'heartSeverity') return t('catalogue.severity', { severity: value });
    if (scale === 'milkSpots') return t(`catalogue.spotBand.${value}`);
    if (scale === 'lobe' && !LUNG_METHODS[method].isGraded) return formatWholePercent(value);
    return t('catalogue.grade', { grade: value });
  }

  function formatLobeCriterion(value) {
    const { isGraded, options } = LUNG_METHODS[method];
    const index = options.findIndex((option) => option.value === value);
    if (index === 0) return t('criteria.lobeNone');

    const lowerPercent = Math.floor(options[index - 1].upperPercent);
    const upper = formatWholePercent(Math.floor(options[index].upperPercent));
    if (!isGraded) {
      return t('criteria.lobePreset', { lower: formatWholePercent(lowerPercent + 1), upper });
    }
    const lower = formatWholePercent(lowerPercent);
    if (index === 1) return t('criteria.lobeUpTo', { upper });
    if (index === options.length - 1) return t('criteria.lobeOver', { lower });
    return t('criteria.lobeBetween', { lower, upper });
  }

  /** The few characters under the number on a lobe's score button. */
  function formatLobeBand(value) {
    const { isGraded, options, maximumLobeValue } = LUNG_METHODS[method];
    if (!isGraded) return '%';
    if (value === 0) return t('scoring.noLesion');
    return value === maximumLobeValue
      ? `>${formatWholePercent(options[value - 1].upperPercent)}`
      : `≤${formatWholePercent(options[value].upperPercent)}`;
  }

  function formatCriterion(scale, value) {
    return scale === 'lobe' ? formatLobeCriterion(value) : t(`criteria.value.${scale}.${value}`);
  }

  /** The image's true value on `scale`, with the measurement that it follows from. */
  function formatTrueValue(image, scale) {
    const { percent, milkSpotCount } = image.trueValues;
    const valueText = formatValue(scale, SCALES[scale].getValue(image, method));
    if (scale === 'lobe') {
      const percentText = formatWholePercent(percent);
      return percentText === valueText ? valueText : `${valueText} · ${percentText}`;
    }
    if (scale === 'milkSpots' && milkSpotCount > 0) {
      return t('catalogue.spotCount', { count: milkSpotCount });
    }
    return valueText;
  }

  function formatLungTotal(image) {
    const { isGraded, maximumTotal } = LUNG_METHODS[method];
    const { total } = calculateImageTotals(image, method);
    return isGraded
      ? t('catalogue.total', { total, maximumTotal })
      : t('catalogue.percentOfLung', { percent: formatWholePercent(total) });
  }

  function formatScore(image) {
    const { trueValues } = image;
    if (trueValues.lobeCode) {
      return LUNG_METHODS[method].isGraded
        ? formatTrueValue(image, 'lobe')
        : formatWholePercent(trueValues.percent);
    }
    const { scale } = getTopic(image);
    if (scale) return formatTrueValue(image, scale);
    if (trueValues.lobes) return formatLungTotal(image);
    const findings = [trueValues.milkSpotCount, ...LIVER_FLAGS.map((flag) => trueValues[flag])];
    return t('catalogue.findingCount', { count: findings.filter(Boolean).length });
  }

  return {
    formatValue,
    formatLobeBand,
    formatCriterion,
    formatTrueValue,
    formatScore,
    getLabel: (image) => image.label[language],
    getCaption: (image) => image.caption[language],
    formatCredit: ({ isIllustration, credit }) =>
      isIllustration
        ? t('catalogue.illustrationCredit', { credit })
        : t('catalogue.photoCredit', { credit }),
  };
}

export function useReferenceText(method) {
  const { t, i18n } = useTranslation();
  return createReferenceText({ t, language: i18n.language, method });
}
