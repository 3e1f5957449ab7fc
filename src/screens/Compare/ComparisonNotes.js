import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { LUNG_METHODS } from '../../domain/lungMethods';
import { isSmallSample } from '../../domain/statistics';

export function ComparisonWarnings({ comparison: { sessions, exclusions } }) {
  const { t } = useTranslation();
  const hasSeveralContexts = new Set(sessions.map(({ context }) => context)).size > 1;
  return (
    <>
      {exclusions.map(({ session, conflict }) => (
        <Banner
          key={session.id}
          tone="warning"
          title={t('results.compare.leftOut', { batchId: session.batchId })}
          message={t(`results.compare.conflict.${conflict}`)}
        />
      ))}
      {hasSeveralContexts && <Banner message={t('results.compare.differentContexts')} />}
    </>
  );
}

export function ComparisonLegend({ comparison: { groups, lungMethod } }) {
  const { t } = useTranslation();
  const results = groups.flatMap(({ rows }) => rows.flatMap((row) => row.results));
  const notes = [
    t('results.compare.legend'),
    LUNG_METHODS[lungMethod]?.isGraded && t('results.summary.estimateNote'),
    results.some((result) => result === null || result.value === null) &&
      t('results.compare.dashLegend'),
    results.some((result) => result !== null && isSmallSample(result.scoredCount)) &&
      t('results.smallSample'),
  ];
  return (
    <Text variant="secondary" color="textSecondary">
      {notes.filter(Boolean).join(' ')}
    </Text>
  );
}
