import { useTranslation } from 'react-i18next';
import { LUNG_METHODS } from '../../domain/lungMethods';
import { useFormatters } from '../../i18n/formatters';
import { useScoring } from './ScoringContext';
import { useSelection } from './useSelection';

export const UNSCORED_MARK = '–';

function selectTotals(editor) {
  const score = editor.getScore('lung');
  return score && { total: score.total, percentAffected: score.percentAffected };
}

/** Returns the running total as `{ value, maximum, estimate, label }`; `label` is its spoken form. */
export function useLungTotalText() {
  const score = useSelection(selectTotals);
  const { lungMethod } = useScoring().editor;
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { isGraded, maximumTotal } = LUNG_METHODS[lungMethod];

  if (score === null || score.total === null) {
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
