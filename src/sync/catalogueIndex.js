const STORAGE_KEY = 'catalogue';

/** The index holds the metadata of every image. It is the same for every user of the phone. */
export const EMPTY_INDEX = { epoch: null, version: 0, images: [] };

export async function loadIndex(keyValueStorage) {
  return JSON.parse(await keyValueStorage.getItem(STORAGE_KEY)) ?? EMPTY_INDEX;
}

export function saveIndex(keyValueStorage, index) {
  return keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(index));
}

/** Returns `index` with the server's changes applied, or the same object if there are none. */
export async function fetchIndex(api, index, signal) {
  const { epoch, version, images, removedIds } = await api.listReferenceImages(index.version, {
    signal,
  });
  // A server that was restored from a backup uses version numbers again.
  if (index.version > 0 && epoch !== index.epoch) return fetchIndex(api, EMPTY_INDEX, signal);
  if (version === index.version) return index;

  const changedIds = new Set([...removedIds, ...images.map((image) => image.id)]);
  const unchangedImages = index.images.filter((image) => !changedIds.has(image.id));
  return { epoch, version, images: [...unchangedImages, ...images] };
}
