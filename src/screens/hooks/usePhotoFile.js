import { useEffect, useState } from 'react';
import { useWorkspace } from './useWorkspace';

const STATUSES_BY_ERROR_KIND = { offline: 'offline', notFound: 'notUploaded' };

/**
 * Resolves a photo's file, and tries again on reconnect and once a colleague has uploaded it.
 * `status` is loading, ready, offline, notUploaded or failed. Call it from an `observer`.
 */
export function usePhotoFile({ id, localUri, remoteKey }) {
  const { platform, photoStore, connectivityStore } = useWorkspace();
  const { isOnline } = connectivityStore;
  const [result, setResult] = useState(null);
  const [reloadKey, setReloadKey] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    photoStore
      .loadPhotoFile({ id, localUri })
      .then((path) => ({ status: 'ready', source: { uri: platform.files.getUri(path) } }))
      .catch((error) => ({ status: STATUSES_BY_ERROR_KIND[error.kind] ?? 'failed' }))
      .then((outcome) => isCurrent && setResult({ id, ...outcome }));
    return () => {
      isCurrent = false;
    };
  }, [platform, photoStore, id, localUri, remoteKey, isOnline, reloadKey]);

  const { status, source } = result?.id === id ? result : { status: 'loading' };
  return {
    status,
    source,
    reportImageError: () => setResult({ id, status: 'failed' }),
    reload() {
      setResult(null);
      setReloadKey(reloadKey + 1);
    },
  };
}
