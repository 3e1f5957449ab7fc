import { runInTransaction } from '../database.js';
import { ApiError } from '../errors.js';
import { sanitizeJpeg } from '../jpeg.js';
import { advanceSyncVersion } from '../repositories/farmRepository.js';
import {
  cancelFileRemoval,
  findLivePhoto,
  updateRemoteKey,
} from '../repositories/photoRepository.js';
import { getFarmAsMember, lockFarmAsMember } from './farmAccess.js';

export function getRemoteKey(photoId) {
  return `photos/${photoId.slice(0, 2)}/${photoId}.jpg`;
}

async function getPhotoAsMember(database, userId, photoId) {
  const photo = await findLivePhoto(database, photoId);
  if (!photo) throw new ApiError('photo_not_found');
  await getFarmAsMember(database, userId, photo.farmId);
  return photo;
}

/** Resolves to the photo's `remoteKey`. A stored file is never replaced. */
export async function storePhoto({ pool, storage }, userId, photoId, content) {
  const { farmId } = await getPhotoAsMember(pool, userId, photoId);
  const sanitizedContent = await sanitizeJpeg(content);
  const remoteKey = getRemoteKey(photoId);

  await runInTransaction(pool, async (client) => {
    await lockFarmAsMember(client, userId, farmId);
    // The photo may have been deleted or uploaded while the image was encoded.
    const photo = await getPhotoAsMember(client, userId, photoId);
    if (photo.remoteKey && (await storage.hasFile(remoteKey))) return;
    await cancelFileRemoval(client, remoteKey);
    await storage.writeFile(remoteKey, sanitizedContent);
    await updateRemoteKey(client, photoId, remoteKey, await advanceSyncVersion(client, farmId, 1));
  });
  return remoteKey;
}

export async function readPhoto({ pool, storage }, userId, photoId) {
  const { remoteKey } = await getPhotoAsMember(pool, userId, photoId);
  const content = remoteKey && (await storage.readFile(remoteKey));
  if (!content) throw new ApiError('photo_not_found');
  return content;
}
