import { HttpError } from './HttpError';

const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

function toInvite({ id, email, createdAt }) {
  return { id, email, createdAt, expiresAt: new Date(createdAt.getTime() + INVITE_LIFETIME_MS) };
}

function listInviteMails(state, farmId) {
  return state.mails.filter((mail) => mail.isValid && mail.farmId === farmId);
}

function checkMember(farm, userId) {
  if (!farm.memberIds.has(userId)) throw new HttpError(404, 'member_not_found');
}

function previewInvite({ state, user, body }) {
  const farm = state.farms.get(state.getMailByCode('invite', body.code).farmId);
  if (farm.isDeleted) throw new HttpError(422, 'invalid_code');
  if (farm.memberIds.has(user.id)) throw new HttpError(409, 'already_member');
  const { id, name, ownerId } = farm.row;
  return { farmId: id, farmName: name, ownerName: state.users.get(ownerId).name };
}

export const teamHandlers = {
  deleteFarm({ state, user, params }) {
    const farm = state.getOwnedFarm(params.farmId, user);
    if (state.listLiveRows('Session', params.farmId).length > 0) {
      throw new HttpError(409, 'farm_has_sessions');
    }
    farm.isDeleted = true;
  },

  transferOwnership({ state, user, params, body }) {
    const farm = state.getOwnedFarm(params.farmId, user);
    checkMember(farm, body.userId);
    farm.row.ownerId = body.userId;
  },

  removeMember({ state, user, params: { farmId, userId } }) {
    const farm =
      userId === user.id ? state.getMemberFarm(farmId, user) : state.getOwnedFarm(farmId, user);
    if (userId === farm.row.ownerId) throw new HttpError(409, 'owner_cannot_leave');
    checkMember(farm, userId);
    state.removeMember(farm, userId);
  },

  listInvites({ state, user, params }) {
    state.getOwnedFarm(params.farmId, user);
    return { invites: listInviteMails(state, params.farmId).map(toInvite) };
  },

  createInvite({ state, user, params: { farmId }, body: { email } }) {
    const farm = state.getOwnedFarm(farmId, user);
    if (farm.memberIds.has(state.findUser(email)?.id)) throw new HttpError(409, 'already_member');
    const mail = state.sendCode({ type: 'invite', email, farmId });
    return Response.json(toInvite(mail), { status: 201 });
  },

  revokeInvite({ state, user, params }) {
    state.getOwnedFarm(params.farmId, user);
    const mail = listInviteMails(state, params.farmId).find(({ id }) => id === params.inviteId);
    if (!mail) throw new HttpError(404, 'invite_not_found');
    mail.isValid = false;
  },

  previewInvite,

  acceptInvite(context) {
    const { state, user, body } = context;
    const preview = previewInvite(context);
    state.getMailByCode('invite', body.code).isValid = false;
    state.farms.get(preview.farmId).memberIds.add(user.id);
    return preview;
  },
};
