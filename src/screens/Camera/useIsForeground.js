import { useEffect, useState } from 'react';
import { useWorkspace } from '../hooks/useWorkspace';

export function useIsForeground() {
  const { appState } = useWorkspace().platform;
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appState.subscribe(setIsForeground), [appState]);
  return isForeground;
}
