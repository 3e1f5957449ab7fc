import { useEffect, useState } from 'react';
import { useFarmStore } from '../hooks/useFarmStore';

/** Loads the pending invitations, which only the server holds, and again when the team changes. */
export function useInvites({ id, isOwner, isSynced, memberCount }, isOnline) {
  const farmStore = useFarmStore();
  const [result, setResult] = useState({});
  const [reloadKey, setReloadKey] = useState(0);
  const isEnabled = isOnline && isOwner && isSynced;

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isCurrent = true;
    farmStore.listInvites(id).then(
      (invites) => isCurrent && setResult({ invites }),
      (error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [farmStore, id, isEnabled, memberCount, reloadKey]);

  return {
    invites: result.invites ?? [],
    error: result.error,
    isLoading: isEnabled && !result.invites && !result.error,
    reload: () => setReloadKey((key) => key + 1),
  };
}
