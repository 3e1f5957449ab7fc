import { getPhotoPath } from './getPhotoPath';

/** Returns `downloadPhoto(photo)`, which resolves with its localUri. Concurrent calls share one request. */
export function createPhotoDownloader({ api, platform, photoDirectory, photoRepository, signal }) {
  const { files } = platform;
  const downloadsById = new Map();

  async function downloadFile(photoId) {
    const localUri = `${photoDirectory}/${photoId}.jpg`;
    await files.makeDirectory(getPhotoPath(files, photoDirectory));
    await api.downloadPhoto(photoId, getPhotoPath(files, localUri), { signal });
    await photoRepository.setLocalUri(photoId, localUri);
    return localUri;
  }

  return function downloadPhoto({ id }) {
    if (!downloadsById.has(id)) {
      downloadsById.set(
        id,
        downloadFile(id).finally(() => downloadsById.delete(id)),
      );
    }
    return downloadsById.get(id);
  };
}
