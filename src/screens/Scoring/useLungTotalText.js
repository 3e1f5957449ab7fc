import { useTranslation } from 'react-i18next';
import { LUNG_METHODS } from '../../domain/lungMethods';
import { useFormatters } from '../../i18n/formatters';

export const UNSCORED_MARK = '–';

/** Returns the running total as `{ value, maximum, estimate, label }`; `label` is its spoken form. */
export function useLungTotalText(score, lungMethod) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { isGraded, maximumTotal } = LUNG_METHODS[lungMethod];

  if (!score?.lobes) {
    const reason = score ? t('domain.lobesNotAssessable') : t('domain.notScored');
    return { value: UNSCORED_MARK, label: t('scoring.totalLabel', { total: reason }) };
  }
  if (!isGraded) {
    const value = formatPercent(score.total / 100, 1);
    return { value, label: t('scoring.totalLabel', { total: value }) };
  }
  return {
    value: String(score.total),
    maximum: `/ ${maximumTotal}`,
    estimate: t('scoring.estimatedShare', { percent: formatPercent(score.percentAffected / 100) }),
    label: t('scoring.gradedTotalLabel', { total: score.total, maximum: maximumTotal }),
  };
}
