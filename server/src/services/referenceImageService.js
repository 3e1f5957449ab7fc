import { runInSnapshot } from '../database.js';
import { ApiError } from '../errors.js';
import { getCatalogueVersion, listImageChanges } from '../repositories/referenceImageRepository.js';
import { getServerState } from '../repositories/serverStateRepository.js';

export const getStorageKey = (remoteKey) => `reference-images/${remoteKey}`;

function formatImage({ metadata, version }) {
  return { ...metadata, url: `/ref-images/files/${metadata.remoteKey}`, version };
}

export function listReferenceImages({ pool }, sinceVersion) {
  return runInSnapshot(pool, async (client) => {
    const rows = await listImageChanges(client, sinceVersion);
    return {
      epoch: (await getServerState(client)).epoch,
      version: await getCatalogueVersion(client),
      images: rows.filter((row) => row.metadata !== null).map(formatImage),
      removedIds: rows.filter((row) => row.metadata === null).map((row) => row.id),
    };
  });
}

export async function readReferenceImage({ storage }, remoteKey) {
  const content = await storage.readFile(getStorageKey(remoteKey));
  if (content === null) throw new ApiError('not_found');
  return content;
}
