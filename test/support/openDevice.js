import { createApiClient } from '../../src/api/createApiClient';
import { createRepositories } from '../../src/database/createRepositories';
import { openUserDatabase } from '../../src/database/openUserDatabase';
import { createSyncStatusRepository } from '../../src/database/syncStatusRepository';
import { changeScore } from '../../src/domain/organs';
import { setPigScore } from '../../src/domain/pigs';
import { BatchSize } from '../../src/sync/BatchSize';
import { runSync } from '../../src/sync/runSync';
import { uploadPhotos } from '../../src/sync/uploadPhotos';
import { createTestPlatform } from './createTestPlatform';

const OFFLINE_ACCOUNT = { token: null, user: { id: 'user-1', name: 'Test Vet' } };

/**
 * Opens one user's database on a phone, with the repositories and the sync phases but without the
 * scheduler: nothing syncs until the test calls `sync()`. `clock.errorMs` shifts the phone's clock.
 */
export async function openDevice({
  platform = createTestPlatform(),
  account = OFFLINE_ACCOUNT,
  clock = { errorMs: 0 },
} = {}) {
  const userId = account.user.id;
  const dependencies = {
    platform,
    userId,
    database: await openUserDatabase(platform, userId),
    api: createApiClient({ platform, getToken: () => account.token }),
    photoDirectory: `photos/${userId}`,
    getUser: () => account.user,
    getTime: () => Date.now() + clock.errorMs,
  };
  const abortController = new AbortController();
  const context = {
    ...dependencies,
    batchSize: new BatchSize(),
    isScoring: () => device.isScoring,
    signal: abortController.signal,
  };
  const statusRepository = createSyncStatusRepository(dependencies);
  const device = {
    ...dependencies,
    account,
    clock,
    isScoring: false,
    ...createRepositories(dependencies),
    ...statusRepository,
    countPending: async () =>
      Object.values(await statusRepository.countPendingRecords()).reduce(
        (sum, count) => sum + count,
      ),
    countRows: async (tableName) =>
      (await device.database.queryRows(`SELECT COUNT(*) AS count FROM ${tableName}`))[0].count,
    sync: () => runSync(context),
    uploadPhotos: (onPhotoFailed = () => {}) => uploadPhotos(context, onPhotoFailed),
    /** Kills the app, and returns the device of the next launch. A request in flight is aborted. */
    restart(options) {
      abortController.abort();
      return openDevice({ platform: platform.controls.restart(options), account, clock });
    },
  };
  return device;
}

export async function editPig({ pigRepository }, pigId, createAfter) {
  const before = await pigRepository.getPig(pigId);
  await pigRepository.savePigs({ changes: [{ before, after: createAfter(before) }] });
}

export function setNotes(device, pigId, notes) {
  return editPig(device, pigId, (pig) => ({ ...pig, notes }));
}

/** Null `changes` clears the score. */
export function setScore(device, pigId, organ, changes) {
  const score = changes && changeScore({ organ, score: null, changes, lungMethod: 'LOBE7_0_4' });
  return editPig(device, pigId, (pig) => setPigScore(pig, organ, score));
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}
