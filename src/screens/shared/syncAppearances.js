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
