import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import {
  getSelectionConflict,
  MAXIMUM_COMPARED_SESSIONS,
  MINIMUM_COMPARED_SESSIONS,
  resolveSelection,
  sortByDate,
} from '../../domain/comparison';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../i18n/formatters';
import { ComparisonPreview } from './ComparisonPreview';

const INITIAL_ROW_COUNT = MAXIMUM_COMPARED_SESSIONS;
const PAGE_ROW_COUNT = 20;

const getSessionId = ({ session }) => session.id;

function SessionChoice({ session, isChecked, conflict, onPress }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const facts = [
    t(`domain.context.${session.context}`),
    t('domain.pigCount', { count: session.pigCount }),
    session.status === 'draft' && t('domain.status.draft'),
  ];
  return (
    <ChoiceRow
      title={`${session.batchId} · ${formatShortDate(session.date)}`}
      subtitle={conflict ? t(`results.compare.conflict.${conflict}`) : joinDetails(facts)}
      isChecked={isChecked}
      disabled={conflict !== null}
      onPress={onPress}
    />
  );
}

/** Until the user chooses, the last two `points` of the trend are selected. */
export function CompareCard({ entries, points, metricId }) {
  const { t } = useTranslation();
  const [chosenIds, setChosenIds] = useState(null);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const defaultIds = points.slice(-MINIMUM_COMPARED_SESSIONS).map(getSessionId);
  const selection = resolveSelection(entries, chosenIds ?? defaultIds);
  const selectedIds = selection.map(getSessionId);
  // The order of the trend, newest first, so that both agree on the latest batch of a day.
  const visibleEntries = sortByDate(entries)
    .reverse()
    .filter((entry, index) => index < rowCount || selection.includes(entry));
  const hiddenCount = entries.length - visibleEntries.length;

  function renderChoice(entry) {
    const { id } = entry.session;
    const isChecked = selectedIds.includes(id);
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    return (
      <SessionChoice
        key={id}
        session={entry.session}
        isChecked={isChecked}
        conflict={isChecked ? null : getSelectionConflict(entry, selection)}
        onPress={() => setChosenIds(isChecked ? otherIds : [...otherIds, id])}
      />
    );
  }

  if (entries.length < MINIMUM_COMPARED_SESSIONS) {
    return (
      <Card>
        <SectionHeading title={t('results.compare.title')} />
        <Text variant="bodySmall" color="textSecondary">
          {t('results.compare.needsSecond')}
        </Text>
      </Card>
    );
  }
  const limits = { minimum: MINIMUM_COMPARED_SESSIONS, maximum: MAXIMUM_COMPARED_SESSIONS };
  return (
    <Card>
      <SectionHeading
        title={t('results.compare.title')}
        note={t('results.compare.choose', limits)}
      />
      <View>
        {visibleEntries.map(renderChoice)}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            size="small"
            label={t('results.compare.showMore', { size: hiddenCount })}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </View>
      <ComparisonPreview sessionIds={selectedIds} metricId={metricId} />
    </Card>
  );
}
