import { runInTransaction } from '../database.js';
import { ApiError } from '../errors.js';
import { updateFarmOwner, writeFarmTombstone } from '../repositories/farmRepository.js';
import { deleteInvitesOfFarm, deleteInviteToUser } from '../repositories/inviteRepository.js';
import { deactivateMember } from '../repositories/memberRepository.js';
import { countLiveRecords } from '../repositories/sessionRepository.js';
import { deleteRowsOfFarm } from '../repositories/syncedRowRepository.js';
import { lockFarmAsMember, lockFarmAsOwner } from './farmAccess.js';

/** Leaves only the id and the memberships, from which phones learn of the deletion. Needs the lock. */
export async function eraseFarm(client, farmId) {
  await deleteRowsOfFarm(client, farmId);
  await deleteInvitesOfFarm(client, farmId);
  await writeFarmTombstone(client, farmId);
}

export function deleteFarm({ pool }, userId, farmId) {
  return runInTransaction(pool, async (client) => {
    await lockFarmAsOwner(client, userId, farmId);
    const { sessionCount } = await countLiveRecords(client, [farmId]);
    if (sessionCount > 0) throw new ApiError('farm_has_sessions');
    await eraseFarm(client, farmId);
  });
}

export function transferOwnership({ pool }, userId, farmId, newOwnerId) {
  return runInTransaction(pool, async (client) => {
    const { memberIds } = await lockFarmAsOwner(client, userId, farmId);
    if (!memberIds.includes(newOwnerId)) throw new ApiError('member_not_found');
    await updateFarmOwner(client, farmId, newOwnerId);
  });
}

/** The owner may remove any other member, and any other member may remove themselves. */
export function removeMember({ pool }, userId, farmId, memberId) {
  const lockFarmAsCaller = memberId === userId ? lockFarmAsMember : lockFarmAsOwner;
  return runInTransaction(pool, async (client) => {
    const { farm, memberIds } = await lockFarmAsCaller(client, userId, farmId);
    if (memberId === farm.ownerId) throw new ApiError('owner_cannot_leave');
    if (!memberIds.includes(memberId)) throw new ApiError('member_not_found');
    await deactivateMember(client, farmId, memberId);
    // An unused invitation would let the removed member back in.
    await deleteInviteToUser(client, farmId, memberId);
  });
}
