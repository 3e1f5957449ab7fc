import { useCallback } from 'react';
import { buildComparison, getSelectionConflict, resolveSelection } from '../../domain/comparison';
import { useLiveQuery } from './useLiveQuery';
import { useWorkspace } from './useWorkspace';

async function loadComparison({ sessionRepository, statisticsRepository }, sessionIds) {
  const sessions = await Promise.all(sessionIds.map(sessionRepository.getSession));
  const summaries = await statisticsRepository.listSummaries(sessions.filter(Boolean));
  const selection = resolveSelection(summaries, sessionIds);
  const exclusions = summaries
    .filter((summary) => !selection.includes(summary))
    .map((summary) => ({ ...summary, conflict: getSelectionConflict(summary, selection) }));
  return { ...buildComparison(selection), exclusions };
}

/** A live query of the comparison table. `exclusions` are the sessions that cannot be in it. */
export function useComparison(sessionIds) {
  const workspace = useWorkspace();
  // Callers build a new array on each render; its joined form is stable.
  const joinedIds = sessionIds.join();
  return useLiveQuery(
    useCallback(() => loadComparison(workspace, joinedIds.split(',')), [workspace, joinedIds]),
  );
}
