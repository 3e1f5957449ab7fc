const PARALLEL_DOWNLOAD_COUNT = 4;

/** Failures that the next image would meet too. */
const CONNECTION_FAILURE_KINDS = ['offline', 'timeout', 'aborted', 'rateLimited'];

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

  /** Downloads thumbnails first. One bad image does not block the rest; its error is thrown last. */
  async function downloadImages(images, { signal, onDownloaded }) {
    const queue = [...images]
      .sort((first, second) => second.isThumbnail - first.isThumbnail)
      .filter(
        (image, index, all) =>
          all.findIndex(({ remoteKey }) => remoteKey === image.remoteKey) === index,
      );
    const errors = [];

    async function drainQueue() {
      while (queue.length > 0 && !signal.aborted) {
        const image = queue.shift();
        try {
          await downloadImage(image, signal);
          onDownloaded(image);
        } catch (error) {
          errors.push(error);
          if (CONNECTION_FAILURE_KINDS.includes(error.kind)) queue.length = 0;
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
