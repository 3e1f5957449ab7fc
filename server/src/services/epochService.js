import { runInTransaction } from '../database.js';
import { listLivePhotoIds, replaceRemoteKeys } from '../repositories/photoRepository.js';
import { replaceEpoch } from '../repositories/serverStateRepository.js';
import { deleteAllCredentials } from '../repositories/tokenRepository.js';
import { getRemoteKey } from './photoService.js';

async function findStoredRemoteKeys(storage, photoIds) {
  const remoteKeys = [];
  for (const remoteKey of photoIds.map(getRemoteKey)) {
    remoteKeys.push((await storage.hasFile(remoteKey)) ? remoteKey : null);
  }
  return remoteKeys;
}

/**
 * Prepares a restored database for the phones. The backup may hold tokens and codes that were revoked
 * since, and may be older or newer than the stored files, so each `remoteKey` is set from the storage.
 * No sync version changes, because every phone pulls from 0 in the new epoch.
 */
export async function rotateEpoch({ pool, storage }) {
  const photoIds = await listLivePhotoIds(pool);
  const remoteKeys = await findStoredRemoteKeys(storage, photoIds);
  const epoch = await runInTransaction(pool, async (client) => {
    await replaceRemoteKeys(client, photoIds, remoteKeys);
    await deleteAllCredentials(client);
    return replaceEpoch(client);
  });
  const missingFileCount = remoteKeys.filter((remoteKey) => remoteKey === null).length;
  return { epoch, photoCount: photoIds.length, missingFileCount };
}
