import { useTranslation } from 'react-i18next';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { LUNG_METHOD_CODES } from '../../domain/lungMethods';
import { SCALES } from '../../domain/referenceImages';
import { getSharedScale, listTopics } from '../../domain/referenceTopics';
import { useReferenceText } from '../../i18n/referenceText';

/** The native picker takes strings, so a filter that is not set has this value there. */
const ALL = 'all';

function OptionalFilterChip({ label, allLabel, values, formatValue, value, onChange }) {
  const options = values.map((option) => ({ value: String(option), label: formatValue(option) }));
  return (
    <FilterChip
      label={label}
      options={[{ value: ALL, label: allLabel }, ...options]}
      value={String(value ?? ALL)}
      onChange={(text) => onChange(values.find((option) => String(option) === text) ?? null)}
    />
  );
}

export function CatalogueFilters({ filter: { organ, topicId, value, method }, onChange }) {
  const { t } = useTranslation();
  const { formatValue } = useReferenceText(method);
  const topicIds = listTopics(organ).map((topic) => topic.id);
  const scale = getSharedScale(listTopics(organ, topicId));
  return (
    <FilterChipRow>
      {topicIds.length > 1 && (
        <OptionalFilterChip
          label={t('catalogue.findingFilter')}
          allLabel={t('catalogue.allFindings')}
          values={topicIds}
          formatValue={(id) => t(`catalogue.topic.${id}`)}
          value={topicId}
          onChange={(id) => onChange({ topicId: id, value: null })}
        />
      )}
      {scale && (
        <OptionalFilterChip
          label={t('catalogue.scoreFilter')}
          allLabel={t('catalogue.allScores')}
          values={SCALES[scale].listValues(method)}
          formatValue={(option) => formatValue(scale, option)}
          value={value}
          onChange={(option) => onChange({ value: option })}
        />
      )}
      {organ === 'lung' && topicId !== 'pleurisy' && (
        <FilterChip
          label={t('domain.lungMethodLabel')}
          options={LUNG_METHOD_CODES.map((code) => ({
            value: code,
            label: t(`catalogue.methodShort.${code}`),
          }))}
          value={method}
          onChange={(code) => onChange({ method: code, value: null })}
        />
      )}
    </FilterChipRow>
  );
}
