import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { createPeriod } from '../../domain/periods';
import { buildTrend, resolveTrendFilters } from '../../domain/trend';
import { useFormatters } from '../../i18n/formatters';
import { ROUTES } from '../../navigation/routes';
import { CompareCard } from './CompareCard';
import { DashboardFilters } from './DashboardFilters';
import { TrendCard } from './TrendCard';
import { useDashboardQuery } from './useDashboardQuery';

function NoSessionsState({ onStart }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="chart-line"
      title={t('results.dashboard.noSessionsTitle')}
      message={t('results.dashboard.noSessionsMessage')}
      action={{ label: t('results.dashboard.newSession'), onPress: onStart }}
    />
  );
}

function EmptyPeriodState({ farm, onShowAll }) {
  const { t } = useTranslation();
  const date = useFormatters().formatDate(farm.lastSessionDate);
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('results.dashboard.emptyPeriodTitle')}
      message={t('results.dashboard.emptyPeriodMessage', { date })}
      action={{ label: t('results.dashboard.showAllTime'), onPress: onShowAll }}
    />
  );
}

function FarmDashboard({ dashboard, choices, onChange, onStart }) {
  const { farm, metricId, entries } = dashboard;
  const filters = useMemo(() => resolveTrendFilters(entries, choices), [entries, choices]);
  const trend = useMemo(() => buildTrend({ entries, ...filters }), [entries, filters]);
  const emptyState =
    farm.sessionCount === 0 ? (
      <NoSessionsState onStart={onStart} />
    ) : (
      <EmptyPeriodState farm={farm} onShowAll={() => onChange({ period: createPeriod('all') })} />
    );
  return (
    <>
      <DashboardFilters {...dashboard} {...filters} period={choices.period} onChange={onChange} />
      {entries.length === 0 ? (
        emptyState
      ) : (
        <>
          <TrendCard trend={trend} />
          <CompareCard key={farm.id} entries={entries} points={trend.points} metricId={metricId} />
        </>
      )}
    </>
  );
}

export function DashboardScreen({ navigation, route }) {
  const { t } = useTranslation();
  // The farm is a route parameter, so that a farm's own screen can open its dashboard.
  const farmId = route.params?.farmId;
  const [choices, setChoices] = useState(() => ({ period: createPeriod(12) }));
  const { metricId, period } = choices;
  const query = useDashboardQuery({ farmId, metricId, period });

  function changeChoices({ farmId: nextFarmId, ...changes }) {
    if (nextFarmId) {
      navigation.setParams({ farmId: nextFarmId });
    }
    setChoices({ ...choices, ...changes });
  }

  function renderDashboard(dashboard) {
    const startSession = () =>
      navigation.navigate(ROUTES.SessionSetup, { farmId: dashboard.farm?.id });
    return dashboard.farm === null ? (
      <NoSessionsState onStart={startSession} />
    ) : (
      <FarmDashboard
        dashboard={dashboard}
        choices={choices}
        onChange={changeChoices}
        onStart={startSession}
      />
    );
  }

  return (
    <Screen header={<TitleBar title={t('common.tabs.Dashboard')} />}>
      <QueryContent query={query}>{renderDashboard}</QueryContent>
    </Screen>
  );
}
