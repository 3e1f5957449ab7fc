import { buildComparison, getSelectionConflict, resolveSelection } from '../../domain/comparison';

export async function loadComparison({ sessionRepository, statisticsRepository }, sessionIds) {
  const sessions = await Promise.all(sessionIds.map(sessionRepository.getSession));
  const summaries = await statisticsRepository.listSummaries(sessions.filter(Boolean));
  const selection = resolveSelection(summaries, sessionIds);
  const exclusions = summaries
    .filter((summary) => !selection.includes(summary))
    .map((summary) => ({ ...summary, conflict: getSelectionConflict(summary, selection) }));
  return { ...buildComparison(selection), exclusions };
}
