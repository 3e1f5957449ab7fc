const PARALLEL_DOWNLOAD_COUNT = 4;

/** Errors that would fail the download of every other image too. */
const QUEUE_STOPPING_ERROR_KINDS = ['offline', 'timeout', 'aborted', 'rateLimited'];

/** Returns one image per file, thumbnails first. Images with the same content share a `remoteKey`. */
function createDownloadQueue(images) {
  const sortedImages = [...images].sort((first, second) => second.isThumbnail - first.isThumbnail);
  const imagesByKey = new Map();
  for (const image of sortedImages) {
    if (!imagesByKey.has(image.remoteKey)) imagesByKey.set(image.remoteKey, image);
  }
  return [...imagesByKey.values()];
}

/** The image files on the phone. A file gets its `remoteKey` as name only once it is complete. */
export function createCatalogueFiles({ files, api }) {
  const getDirectory = () => `${files.getDocumentsDirectory()}/catalogue`;
  const getPath = (name) => `${getDirectory()}/${name}`;
  const listNames = () => files.listDirectory(getDirectory());

  async function downloadImage({ id, url, remoteKey, byteCount }, signal) {
    const temporaryPath = getPath(`${remoteKey}.unverified`);
    await api.downloadReferenceImage(url, temporaryPath, { signal });
    const size = await files.getSize(temporaryPath);
    if (size !== byteCount) {
      throw new Error(`Reference image id=${id} has size=${size}, expected byteCount=${byteCount}`);
    }
    await files.move(temporaryPath, getPath(remoteKey));
  }

  /** A failed image does not block the others. The first error is thrown at the end. */
  async function downloadImages(images, { signal, waitForSync, onDownloaded }) {
    const queue = createDownloadQueue(images);
    const errors = [];

    async function drainQueue() {
      while (queue.length > 0 && !signal.aborted) {
        const image = queue.shift();
        try {
          await waitForSync();
          await downloadImage(image, signal);
          onDownloaded(image);
        } catch (error) {
          errors.push(error);
          if (QUEUE_STOPPING_ERROR_KINDS.includes(error.kind)) queue.length = 0;
        }
      }
    }

    await files.makeDirectory(getDirectory());
    await Promise.all(Array.from({ length: PARALLEL_DOWNLOAD_COUNT }, drainQueue));
    if (errors.length > 0) throw errors[0];
  }

  /** Removes replaced images and the partial files of an interrupted download. */
  async function removeUnusedFiles(images) {
    const usedNames = new Set(images.map((image) => image.remoteKey));
    const unusedNames = (await listNames()).filter((name) => !usedNames.has(name));
    await Promise.all(unusedNames.map((name) => files.remove(getPath(name))));
  }

  return {
    getUri: (image) => files.getUri(getPath(image.remoteKey)),
    listNames,
    downloadImages,
    removeUnusedFiles,
  };
}
