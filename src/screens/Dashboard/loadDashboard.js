import { MAIN_FIGURES } from '../../domain/metrics';
import { ORGANS } from '../../domain/organs';

function findLatestFarm(farms) {
  return farms.reduce((latest, farm) =>
    farm.lastSessionDate > latest.lastSessionDate ? farm : latest,
  );
}

function getDefaultMetricId(sessions) {
  const isSelected = (organ) => sessions.some(({ organs }) => organs.includes(organ));
  return MAIN_FIGURES[ORGANS.find(isSelected) ?? ORGANS[0]].prevalenceId;
}

/**
 * Reads one metric for a farm's sessions in `period`. Without a choice, it takes the farm that was
 * scored last and its first organ. `farm` is null when there is no session to show on any farm.
 */
export async function loadDashboard(workspace, { farmId, metricId: chosenMetricId, period }) {
  const { farmRepository, sessionRepository, statisticsRepository } = workspace;
  const farms = await farmRepository.listFarms();
  const scoredFarms = farms.filter(({ sessionCount }) => sessionCount > 0);
  if (scoredFarms.length === 0) {
    return { farm: null };
  }
  const farm = farms.find(({ id }) => id === farmId) ?? findLatestFarm(scoredFarms);
  const { fromDate, toDate } = period;
  const sessions = await sessionRepository.listSessions({ farmId: farm.id, fromDate, toDate });
  const metricId = chosenMetricId ?? getDefaultMetricId(sessions);
  const entries = await statisticsRepository.listMetricEntries(sessions, metricId);
  return { farms, farm, metricId, entries };
}
