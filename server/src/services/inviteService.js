import { runInTransaction } from '../database.js';
import { ApiError } from '../errors.js';
import { buildInviteMessage } from '../mail/messages.js';
import { lockFarm } from '../repositories/farmRepository.js';
import {
  deleteInvite,
  findPendingInvite,
  INVITE_VALIDITY_DAYS,
  listPendingInvites,
  saveInvite,
} from '../repositories/inviteRepository.js';
import {
  activateMember,
  hasMemberWithEmail,
  listMemberIds,
} from '../repositories/memberRepository.js';
import { lockUser } from '../repositories/userRepository.js';
import { generateCode, hashCode } from '../secrets.js';
import { normalizeEmail } from '../text.js';
import { getAccount } from './accountService.js';
import { getFarmAsOwner, lockFarmAsOwner } from './farmAccess.js';

export async function listInvites({ pool }, userId, farmId) {
  await getFarmAsOwner(pool, userId, farmId);
  return listPendingInvites(pool, farmId);
}

export async function createInvite({ pool, mailer }, userId, { farmId, email, language }) {
  const address = normalizeEmail(email);
  const { farm } = await getFarmAsOwner(pool, userId, farmId);
  if (await hasMemberWithEmail(pool, farmId, address)) throw new ApiError('already_member');
  const owner = await getAccount({ pool }, userId);
  const code = generateCode();

  // Sending comes first: a failure then stores nothing, and no lock waits for the mail server.
  await mailer.sendMessage(
    address,
    buildInviteMessage(language, {
      code,
      farmName: farm.name,
      ownerName: owner.name,
      validityDays: INVITE_VALIDITY_DAYS,
    }),
  );
  return runInTransaction(pool, async (client) => {
    await lockFarmAsOwner(client, userId, farmId);
    return saveInvite(client, { farmId, email: address, codeHash: hashCode(code) });
  });
}

export function revokeInvite({ pool }, userId, farmId, inviteId) {
  return runInTransaction(pool, async (client) => {
    await lockFarmAsOwner(client, userId, farmId);
    if (!(await deleteInvite(client, farmId, inviteId))) throw new ApiError('invite_not_found');
  });
}

async function getUsableInvite(database, userId, code) {
  const invite = await findPendingInvite(database, hashCode(code));
  if (!invite) throw new ApiError('invalid_code');
  const memberIds = await listMemberIds(database, invite.farmId);
  if (memberIds.includes(userId)) throw new ApiError('already_member');
  const { id, ...preview } = invite;
  return { id, preview };
}

export async function previewInvite({ pool }, userId, code) {
  return (await getUsableInvite(pool, userId, code)).preview;
}

export async function acceptInvite({ pool }, userId, code) {
  const { farmId } = await previewInvite({ pool }, userId, code);
  return runInTransaction(pool, async (client) => {
    await lockUser(client, userId);
    await lockFarm(client, farmId);
    // The code may have been used or revoked while the lock was awaited.
    const { id, preview } = await getUsableInvite(client, userId, code);
    await deleteInvite(client, farmId, id);
    await activateMember(client, farmId, userId);
    return preview;
  });
}
