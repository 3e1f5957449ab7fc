import { ApiError } from '../errors.js';
import { findFarm, lockFarm } from '../repositories/farmRepository.js';
import { listMemberIds } from '../repositories/memberRepository.js';

// Each function resolves to `{ farm, memberIds }` or rejects with the reason why access is denied.

async function checkMember(database, userId, farm) {
  if (!farm) throw new ApiError('farm_not_found');
  // A separate statement, so that it sees a removal that committed while the lock was awaited.
  const memberIds = await listMemberIds(database, farm.id);
  if (!memberIds.includes(userId)) throw new ApiError('not_member');
  if (farm.deleted) throw new ApiError('farm_deleted');
  return { farm, memberIds };
}

function checkOwner(userId, access) {
  if (access.farm.ownerId !== userId) throw new ApiError('not_owner');
  return access;
}

export async function getFarmAsMember(database, userId, farmId) {
  return checkMember(database, userId, await findFarm(database, farmId));
}

export async function getFarmAsOwner(database, userId, farmId) {
  return checkOwner(userId, await getFarmAsMember(database, userId, farmId));
}

export async function lockFarmAsMember(client, userId, farmId) {
  return checkMember(client, userId, await lockFarm(client, farmId));
}

export async function lockFarmAsOwner(client, userId, farmId) {
  return checkOwner(userId, await lockFarmAsMember(client, userId, farmId));
}
