import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { watchQuery } from '../../stores/watchQuery';
import { useWorkspace } from './useWorkspace';

/**
 * Runs `loadData` (a memoised function) whenever the screen gains focus, and after each database
 * change while it has focus. The previous `data` stays until the next result arrives.
 */
export function useLiveQuery(loadData) {
  const { database } = useWorkspace();
  const [result, setResult] = useState(null);
  const [reloadKey, setReloadKey] = useState(0);

  useFocusEffect(
    useCallback(
      () => watchQuery({ database, loadData, onResult: setResult }),
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a new reloadKey restarts the query
      [database, loadData, reloadKey],
    ),
  );

  const reload = useCallback(() => setReloadKey((key) => key + 1), []);
  return { data: result?.data, error: result?.error ?? null, isLoading: result === null, reload };
}
