import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createPeriod, PERIOD_MONTH_COUNTS } from '../domain/periods';
import { spacing } from '../styles';
import { DateField } from './DateField';
import { FieldRow } from './FieldRow';
import { FilterChip } from './FilterChip';

export function PeriodChip({ period, onChange }) {
  const { t } = useTranslation();
  const options = [
    ...PERIOD_MONTH_COUNTS.map((monthCount) => ({
      value: monthCount,
      label: t('results.dashboard.months', { monthCount }),
    })),
    { value: 'all', label: t('results.dashboard.allTime') },
    { value: 'custom', label: t('results.dashboard.customPeriod') },
  ];
  return (
    <FilterChip
      label={t('results.dashboard.period')}
      options={options}
      value={period.preset}
      onChange={(preset) => onChange(createPeriod(preset))}
    />
  );
}

/** The two dates of a period, shown only once the user has asked to choose them. */
export function CustomPeriodFields({ period, onChange }) {
  const { t } = useTranslation();
  const { preset, fromDate, toDate } = period;
  if (preset !== 'custom') {
    return null;
  }
  // A date that passes the other end of the range moves that end with it.
  const changeFromDate = (date) =>
    onChange({ ...period, fromDate: date, toDate: date > toDate ? date : toDate });
  const changeToDate = (date) =>
    onChange({ ...period, fromDate: date < fromDate ? date : fromDate, toDate: date });
  return (
    <FieldRow style={styles.dates}>
      <DateField
        label={t('results.dashboard.fromDate')}
        value={fromDate}
        onChange={changeFromDate}
      />
      <DateField label={t('results.dashboard.toDate')} value={toDate} onChange={changeToDate} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  dates: { marginBottom: spacing.xs },
});
