import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { loadDashboard } from './loadDashboard';

/** While the screen has focus, its default farm stays, even if sync brings another's newer batch. */
export function useDashboardQuery({ farmId, metricId, period }) {
  const workspace = useWorkspace();
  const shownFarmIdRef = useRef();

  useFocusEffect(
    useCallback(() => {
      shownFarmIdRef.current = undefined;
    }, []),
  );

  return useLiveQuery(
    useCallback(async () => {
      const choices = { farmId: farmId ?? shownFarmIdRef.current, metricId, period };
      const dashboard = await loadDashboard(workspace, choices);
      shownFarmIdRef.current = dashboard.farm?.id;
      return dashboard;
    }, [workspace, farmId, metricId, period]),
  );
}
