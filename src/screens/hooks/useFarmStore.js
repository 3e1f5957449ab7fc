import { useMemo } from 'react';
import { FarmStore } from '../../stores/FarmStore';
import { useWorkspace } from './useWorkspace';

export function useFarmStore() {
  const workspace = useWorkspace();
  return useMemo(() => new FarmStore(workspace), [workspace]);
}
