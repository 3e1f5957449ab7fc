import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { CustomPeriodFields, PeriodChip } from '../../components/PeriodFilter';
import { METRICS } from '../../domain/metrics';
import { listContextOptions, listLungMethodOptions } from '../../i18n/domainOptions';
import { useResultText } from '../../i18n/resultText';
import { spacing } from '../../styles';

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
  const changePeriod = (value) => onChange({ period: value });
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
          options={Object.keys(METRICS).map((value) => ({ value, label: getMetricName(value) }))}
          value={metricId}
          onChange={(value) => onChange({ metricId: value })}
        />
        <PeriodChip period={period} onChange={changePeriod} />
        {contexts.length > 1 && (
          <FilterChip
            label={t('domain.contextLabel')}
            options={listContextOptions(t, contexts)}
            value={context}
            onChange={(value) => onChange({ context: value })}
          />
        )}
        {lungMethods.length > 1 && (
          <FilterChip
            label={t('domain.lungMethodLabel')}
            options={listLungMethodOptions(t, lungMethods)}
            value={lungMethod}
            onChange={(value) => onChange({ lungMethod: value })}
          />
        )}
      </FilterChipRow>
      <CustomPeriodFields period={period} onChange={changePeriod} />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
