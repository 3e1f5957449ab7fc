/** The icon and tone of each state of sync. */
export const SYNC_APPEARANCES = {
  synced: { icon: 'cloud-check-outline', tone: 'primary' },
  syncing: { icon: 'cloud-sync-outline', tone: 'primary' },
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  offlineWaiting: { icon: 'cloud-off-outline', tone: 'warning' },
  signedOut: { icon: 'cloud-lock-outline', tone: 'warning' },
  failed: { icon: 'cloud-alert-outline', tone: 'danger' },
  problems: { icon: 'cloud-alert-outline', tone: 'danger' },
};

/** Returns a key of `SYNC_APPEARANCES`. A network that does not reach the server counts as offline. */
export function getSyncStateName({ syncStore, connectivityStore, isAuthorized }) {
  const { status, lastError, hasProblems, pendingCount } = syncStore;
  const isOffline = !connectivityStore.isOnline || lastError?.kind === 'offline';
  if (!isAuthorized()) return 'signedOut';
  if (status === 'syncing') return 'syncing';
  if (lastError && !isOffline) return 'failed';
  if (hasProblems) return 'problems';
  if (isOffline) return pendingCount > 0 ? 'offlineWaiting' : 'offline';
  return status;
}
