import { useCallback } from 'react';
import { loadComparison } from '../common/loadComparison';
import { useLiveQuery } from './useLiveQuery';
import { useWorkspace } from './useWorkspace';

/** A live query of the comparison table. `exclusions` are the sessions that cannot be in it. */
export function useComparison(sessionIds) {
  const workspace = useWorkspace();
  // Callers build a new array on each render; its joined form is stable.
  const joinedIds = sessionIds.join();
  return useLiveQuery(
    useCallback(() => loadComparison(workspace, joinedIds.split(',')), [workspace, joinedIds]),
  );
}
