import { fileURLToPath } from 'node:url';
import { planImport } from '../catalogue/planImport.js';
import { readCatalogue } from '../catalogue/readCatalogue.js';
import { runInTransaction } from '../database.js';
import {
  getCatalogueVersion,
  listImageChanges,
  listImages,
  lockCatalogue,
  saveImageChanges,
} from '../repositories/referenceImageRepository.js';
import { getStorageKey } from './referenceImageService.js';

const SHIPPED_CATALOGUE = {
  manifestPath: fileURLToPath(new URL('../../catalogue/manifest.yaml', import.meta.url)),
  imageDirectory: fileURLToPath(new URL('../../catalogue/images', import.meta.url)),
};

const getRemoteKeys = (images) => images.map((image) => image.remoteKey);

function runWithCatalogueLock(pool, callback) {
  return runInTransaction(pool, async (client) => {
    await lockCatalogue(client);
    return callback(client);
  });
}

async function listMissingKeys(storage, remoteKeys) {
  const isStored = await Promise.all(remoteKeys.map((key) => storage.hasFile(getStorageKey(key))));
  return remoteKeys.filter((_, index) => !isStored[index]);
}

async function writeMissingFiles(storage, remoteKeys, contentByKey) {
  for (const remoteKey of await listMissingKeys(storage, remoteKeys)) {
    await storage.writeFile(getStorageKey(remoteKey), contentByKey.get(remoteKey));
  }
}

/** Holds the lock, so that a concurrent import cannot start to use a file that is being removed. */
function removeUnusedFiles({ pool, storage }, remoteKeys) {
  return runWithCatalogueLock(pool, async (client) => {
    const usedKeys = getRemoteKeys(await listImages(client));
    const unusedKeys = remoteKeys.filter((key) => !usedKeys.includes(key));
    await storage.removeFiles(unusedKeys.map(getStorageKey));
  });
}

/** Files are written first, so that no committed row points to a missing file. */
async function applyCatalogue(client, storage, catalogue) {
  const plan = planImport(await listImageChanges(client, 0), catalogue);
  await writeMissingFiles(storage, getRemoteKeys(catalogue.images), catalogue.contentByKey);
  const images = [...plan.addedImages, ...plan.replacedImages];
  const version = (await getCatalogueVersion(client)) + 1;
  await saveImageChanges(client, { version, images, removedIds: plan.removedIds });
  return { ...plan, version: await getCatalogueVersion(client) };
}

/**
 * Applies the manifest at `source.manifestPath`, whole or not at all. Resolves to
 * `{ version, addedImages, replacedImages, removedIds }`; identical images keep their version.
 */
export async function importCatalogue({ pool, storage }, source) {
  const catalogue = await readCatalogue(source);
  const remoteKeys = getRemoteKeys([...(await listImages(pool)), ...catalogue.images]);
  try {
    return await runWithCatalogueLock(pool, (client) => applyCatalogue(client, storage, catalogue));
  } finally {
    await removeUnusedFiles({ pool, storage }, remoteKeys);
  }
}

/** Gives a new database the shipped catalogue, and restores shipped files that storage has lost. */
export function prepareCatalogue({ pool, storage }) {
  return runWithCatalogueLock(pool, async (client) => {
    if ((await getCatalogueVersion(client)) === 0) {
      await applyCatalogue(client, storage, await readCatalogue(SHIPPED_CATALOGUE));
      return;
    }
    const missingKeys = await listMissingKeys(storage, getRemoteKeys(await listImages(client)));
    if (missingKeys.length === 0) return;
    const { contentByKey } = await readCatalogue(SHIPPED_CATALOGUE);
    const shippedKeys = missingKeys.filter((key) => contentByKey.has(key));
    await writeMissingFiles(storage, shippedKeys, contentByKey);
  });
}
