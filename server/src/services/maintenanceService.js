import { runInTransaction } from '../database.js';
import { deleteExpiredInvites } from '../repositories/inviteRepository.js';
import { deleteExpiredPasswordResets } from '../repositories/passwordResetRepository.js';
import { dequeueObsoleteFiles } from '../repositories/photoRepository.js';
import { deleteExpiredRateLimits } from '../repositories/rateLimitRepository.js';
import { deleteExpiredTokens } from '../repositories/tokenRepository.js';

const FILE_BATCH_SIZE = 200;

function removeFileBatch({ pool, storage }) {
  return runInTransaction(pool, async (client) => {
    const remoteKeys = await dequeueObsoleteFiles(client, FILE_BATCH_SIZE);
    await storage.removeFiles(remoteKeys);
    return remoteKeys.length;
  });
}

/** Removes the files of deleted photos. Never rejects: after a failure they stay queued. */
export async function removeObsoleteFiles(dependencies) {
  try {
    let removedCount;
    do removedCount = await removeFileBatch(dependencies);
    while (removedCount === FILE_BATCH_SIZE);
  } catch (error) {
    dependencies.logger.error({ err: error }, 'Could not remove the files of deleted photos');
  }
}

/** Safe to run in several processes at once. */
export async function deleteExpiredData(dependencies) {
  const { pool } = dependencies;
  await deleteExpiredTokens(pool);
  await deleteExpiredPasswordResets(pool);
  await deleteExpiredInvites(pool);
  await deleteExpiredRateLimits(pool);
  await removeObsoleteFiles(dependencies);
}
