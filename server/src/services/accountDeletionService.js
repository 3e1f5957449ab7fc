import { runInSnapshot, runInTransaction } from '../database.js';
import { ApiError } from '../errors.js';
import {
  advanceSyncVersion,
  listFarmsOfUser,
  lockFarmsOfUser,
} from '../repositories/farmRepository.js';
import { deleteAllInvitesToUser } from '../repositories/inviteRepository.js';
import { listMembersByFarm } from '../repositories/memberRepository.js';
import {
  clearSessionAuthor,
  countLiveRecords,
  listSharedSessions,
  markSessionDeleted,
} from '../repositories/sessionRepository.js';
import { writeChildTombstones } from '../repositories/syncedRowRepository.js';
import { deleteUser, lockUser } from '../repositories/userRepository.js';
import { PIG_CHILD_TABLES, PIG_RECORD, SESSION_CONCLUSION } from '../sync/tables.js';
import { eraseFarm } from './farmService.js';
import { removeObsoleteFiles } from './maintenanceService.js';
import { checkPassword } from './passwordService.js';

export function previewAccountDeletion({ pool }, userId) {
  return runInSnapshot(pool, async (client) => {
    const farms = (await listFarmsOfUser(client, userId)).filter((farm) => farm.ownerId === userId);
    const farmIds = farms.map((farm) => farm.id);
    const membersByFarm = await listMembersByFarm(client, farmIds);
    const farmsWithMembers = farms.map(({ id, name }) => ({
      id,
      name,
      members: membersByFarm.get(id).filter((member) => member.role === 'member'),
    }));
    return {
      farmCount: farms.length,
      ...(await countLiveRecords(client, farmIds)),
      sharedSessionCount: (await listSharedSessions(client, userId)).length,
      sharedFarms: farmsWithMembers.filter((farm) => farm.members.length > 0),
    };
  });
}

async function anonymizeSession(client, { id, farmId }) {
  await clearSessionAuthor(client, id, await advanceSyncVersion(client, farmId, 1));
}

// Each session gets its own version, so that the tombstones spread over the pages of a pull.
async function deleteSession(client, { id, farmId, pigCount }) {
  const estimatedRowCount = 1 + pigCount * PIG_CHILD_TABLES.length;
  const stamp = {
    farmId,
    syncVersion: await advanceSyncVersion(client, farmId, estimatedRowCount),
  };
  await markSessionDeleted(client, id, stamp.syncVersion);
  await writeChildTombstones(client, SESSION_CONCLUSION, stamp, [id]);
  const pigIds = await writeChildTombstones(client, PIG_RECORD, stamp, [id]);
  for (const table of PIG_CHILD_TABLES) await writeChildTombstones(client, table, stamp, pigIds);
}

export async function deleteAccount(dependencies, userId, { password, anonymizeSharedSessions }) {
  await checkPassword(dependencies.pool, userId, password);
  await runInTransaction(dependencies.pool, async (client) => {
    await lockUser(client, userId);
    const farms = await lockFarmsOfUser(client, userId);
    const sharedSessions = await listSharedSessions(client, userId);
    if (sharedSessions.length > 0 && anonymizeSharedSessions === undefined) {
      throw new ApiError('shared_sessions_choice_required');
    }
    const releaseSession = anonymizeSharedSessions ? anonymizeSession : deleteSession;
    for (const session of sharedSessions) await releaseSession(client, session);
    for (const farm of farms.filter(({ ownerId }) => ownerId === userId)) {
      await eraseFarm(client, farm.id);
    }
    await deleteAllInvitesToUser(client, userId);
    await deleteUser(client, userId);
  });
  await removeObsoleteFiles(dependencies);
}
