const STORAGE_KEY = 'syncState';

// The state that screens show. Sync itself depends only on SQLite, so an unreadable value is
// treated as absent.

export async function loadSyncState(userStorage) {
  const state = await userStorage.getJson(STORAGE_KEY).catch(() => null);
  return {
    lastSuccessAt: state?.tables[0].lastPulledAt ?? null,
    hasOfflineWork: state?.hasOfflineWork ?? false,
  };
}

export function saveSyncState(userStorage, { lastSuccessAt, pendingCounts, hasOfflineWork }) {
  const tables = Object.entries(pendingCounts).map(([table, pendingCount]) => ({
    table,
    lastPulledAt: lastSuccessAt,
    pendingCount,
  }));
  return userStorage.setJson(STORAGE_KEY, { tables, hasOfflineWork });
}
