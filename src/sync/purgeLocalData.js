import { SYNC_ORIGIN } from '../database/openUserDatabase';
import { createPhotoFileRepository } from '../database/photoFileRepository';
import {
  createLostFarmPurgeStatements,
  createTombstonePurgeStatements,
  hasLostFarms,
} from '../database/purgeStatements';
import { getPhotoPath } from './getPhotoPath';

export async function removePurgedFiles({ database, platform: { files } }) {
  const photoFileRepository = createPhotoFileRepository({ database });
  const purgedFiles = await photoFileRepository.listPurgedFiles();
  for (const { localUri, isShared } of purgedFiles) {
    if (!isShared) await files.remove(getPhotoPath(files, localUri));
  }
  await photoFileRepository.deletePurgedFiles(purgedFiles.map((file) => file.photoId));
}

/**
 * Removes accepted tombstones, lost farms and their photo files. It waits until scoring ends: the
 * next tap needs the open session's row, and Undo needs a deleted photo's file.
 */
export async function purgeLocalData(context) {
  const { database, isScoring } = context;
  const lostFarmStatements = (await hasLostFarms(database)) ? createLostFarmPurgeStatements() : [];
  if (isScoring()) return;
  await database.executeBatch(
    [...createTombstonePurgeStatements(), ...lostFarmStatements],
    SYNC_ORIGIN,
  );
  await removePurgedFiles(context);
}
