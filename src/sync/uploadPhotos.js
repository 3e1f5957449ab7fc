import { createPhotoFileRepository } from '../database/photoFileRepository';
import { getPhotoPath } from './getPhotoPath';
import { isConnectionFailure } from './isConnectionFailure';

const MAXIMUM_RETRY_COUNT = 5;

async function uploadFile({ api, platform: { files }, signal }, { photoId, localUri }) {
  const path = getPhotoPath(files, localUri);
  // A transfer reports a missing file as a network failure, which would use no attempt.
  if (!(await files.exists(path))) throw new Error(`File of photo ${photoId} is missing`);
  return api.uploadPhoto(photoId, path, { signal });
}

// A stalled or interrupted transfer has the kind 'offline' too. It counts as an attempt if the
// server is reachable, because otherwise that photo would block the queue indefinitely.
async function shouldCountAttempt({ api, signal }, error) {
  if (error.kind !== 'offline') return !isConnectionFailure(error);
  return api.getHealth({ signal }).then(
    () => true,
    () => false,
  );
}

/**
 * Makes one attempt at each photo in the upload queue, and calls `onPhotoFailed` for one that has
 * no retry left. Throws if a photo needs another attempt. Being offline uses no attempt.
 */
export async function uploadPhotos(context, onPhotoFailed) {
  const photoFileRepository = createPhotoFileRepository(context);
  const errors = [];

  for (const upload of await photoFileRepository.listUploads()) {
    try {
      const { remoteKey } = await uploadFile(context, upload);
      await photoFileRepository.markUploaded(upload.photoId, remoteKey);
    } catch (error) {
      if (!(await shouldCountAttempt(context, error))) throw error;
      const isFinal = upload.failureCount >= MAXIMUM_RETRY_COUNT;
      await photoFileRepository.recordFailure(upload.photoId, { isFinal });
      if (isFinal) onPhotoFailed();
      else errors.push(error);
    }
  }

  if (errors.length > 0) throw errors[0];
}
