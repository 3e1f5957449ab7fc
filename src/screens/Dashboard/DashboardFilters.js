import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../components/DateField';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { METRICS } from '../../domain/metrics';
import { useResultText } from '../../i18n/resultText';
import { spacing } from '../../styles';
import { createPeriod, PERIOD_MONTH_COUNTS } from './periods';

const createOptions = (values, getLabel) =>
  values.map((value) => ({ value, label: getLabel(value) }));

function CustomPeriodFields({ period, onChange }) {
  const { t } = useTranslation();
  const { fromDate, toDate } = period;
  // A date that passes the other end of the range moves that end with it.
  const changeFromDate = (date) =>
    onChange({ ...period, fromDate: date, toDate: date > toDate ? date : toDate });
  const changeToDate = (date) =>
    onChange({ ...period, fromDate: date < fromDate ? date : fromDate, toDate: date });
  return (
    <View style={styles.dates}>
      <DateField
        label={t('results.dashboard.fromDate')}
        value={fromDate}
        onChange={changeFromDate}
        style={styles.date}
      />
      <DateField
        label={t('results.dashboard.toDate')}
        value={toDate}
        onChange={changeToDate}
        style={styles.date}
      />
    </View>
  );
}

/** The context and lung method are offered only where the period has more than one. */
export function DashboardFilters({
  farms,
  farm,
  metricId,
  period,
  contexts,
  context,
  lungMethods,
  lungMethod,
  onChange,
}) {
  const { t } = useTranslation();
  const { getMetricName } = useResultText();
  const periodOptions = [
    ...createOptions(PERIOD_MONTH_COUNTS, (monthCount) =>
      t('results.dashboard.months', { monthCount }),
    ),
    { value: 'all', label: t('results.dashboard.allTime') },
    { value: 'custom', label: t('results.dashboard.customPeriod') },
  ];
  return (
    <View style={styles.filters}>
      <FilterChipRow>
        <FilterChip
          label={t('domain.farm')}
          options={farms.map(({ id, name }) => ({ value: id, label: name }))}
          value={farm.id}
          onChange={(farmId) => onChange({ farmId })}
        />
        <FilterChip
          label={t('results.dashboard.metric')}
          options={createOptions(Object.keys(METRICS), getMetricName)}
          value={metricId}
          onChange={(value) => onChange({ metricId: value })}
        />
        <FilterChip
          label={t('results.dashboard.period')}
          options={periodOptions}
          value={period.preset}
          onChange={(preset) => onChange({ period: createPeriod(preset) })}
        />
        {contexts.length > 1 && (
          <FilterChip
            label={t('domain.contextLabel')}
            options={createOptions(contexts, (code) => t(`domain.context.${code}`))}
            value={context}
            onChange={(value) => onChange({ context: value })}
          />
        )}
        {lungMethods.length > 1 && (
          <FilterChip
            label={t('domain.lungMethodLabel')}
            options={createOptions(lungMethods, (code) => t(`domain.lungMethod.${code}`))}
            value={lungMethod}
            onChange={(value) => onChange({ lungMethod: value })}
          />
        )}
      </FilterChipRow>
      {period.preset === 'custom' && (
        <CustomPeriodFields period={period} onChange={(value) => onChange({ period: value })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, marginTop: -spacing.sm, marginBottom: -spacing.xs },
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
  date: { flexGrow: 1, flexBasis: 150 },
});
