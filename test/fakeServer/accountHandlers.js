import { HttpError } from './HttpError';
import { normalizeEmail } from './ServerState';
import { applyPush } from './applyPush';

function checkPassword(state, user, password) {
  if (state.passwordsByUserId.get(user.id) !== password) throw new HttpError(403, 'wrong_password');
}

function listOwnedFarms(state, user) {
  return [...state.farms.values()].filter(
    (farm) => !farm.isDeleted && farm.row.ownerId === user.id,
  );
}

function listSharedSessions(state, user) {
  return state.listLiveRows('Session').filter((session) => {
    const farm = state.farms.get(session.farmId);
    return session.authorId === user.id && !farm.isDeleted && farm.row.ownerId !== user.id;
  });
}

function releaseSharedSession(state, session, isKept) {
  const farm = state.farms.get(session.farmId);
  const row = { ...session, authorId: null };
  farm.syncVersion += 1;
  Object.assign(state.records.Session.get(session.id), { row, syncVersion: farm.syncVersion });
  if (isKept) return;
  const updatedAt = new Date(Date.parse(session.updatedAt) + 1).toISOString();
  const deleteRow = (liveRow) => ({ ...liveRow, updatedAt, deleted: true });
  const pigs = state.listLiveRows('PigRecord').filter((pig) => pig.sessionId === session.id);
  applyPush(state, farm, { Session: [deleteRow(row)], PigRecord: pigs.map(deleteRow) });
}

export const accountHandlers = {
  register: ({ state, body }) =>
    Response.json(state.issueToken(state.createUser(body)), { status: 201 }),

  login({ state, body }) {
    const user = state.findUser(body.email);
    if (!user || state.passwordsByUserId.get(user.id) !== body.password) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return state.issueToken(user);
  },

  logout({ state, token }) {
    state.userIdsByToken.delete(token);
  },

  requestPasswordReset({ state, body }) {
    if (state.findUser(body.email)) state.sendCode({ type: 'passwordReset', email: body.email });
  },

  confirmPasswordReset({ state, body }) {
    const mail = state.getMailByCode('passwordReset', body.code);
    const user = state.findUser(mail.email);
    mail.isValid = false;
    state.passwordsByUserId.set(user.id, body.password);
    state.revokeTokens(user.id);
    return state.issueToken(user);
  },

  getAccount: ({ user }) => user,

  updateAccount({ state, user, body: { password, email = user.email, ...fields } }) {
    if (normalizeEmail(email) !== user.email) {
      if (password === undefined) throw new HttpError(422, 'password_required');
      checkPassword(state, user, password);
      if (state.findUser(email)) throw new HttpError(409, 'email_taken');
    }
    return Object.assign(user, fields, { email: normalizeEmail(email) });
  },

  changePassword({ state, user, token, body }) {
    checkPassword(state, user, body.currentPassword);
    state.passwordsByUserId.set(user.id, body.newPassword);
    state.revokeTokens(user.id, token);
  },

  getAccountDeletionPreview({ state, user }) {
    const farms = listOwnedFarms(state, user);
    const countRows = (table) =>
      farms.flatMap((farm) => state.listLiveRows(table, farm.row.id)).length;
    return {
      farmCount: farms.length,
      sessionCount: countRows('Session'),
      photoCount: countRows('Photo'),
      sharedSessionCount: listSharedSessions(state, user).length,
      sharedFarms: farms
        .map((farm) => ({
          id: farm.row.id,
          name: farm.row.name,
          members: state.listMembers(farm).filter((member) => member.role === 'member'),
        }))
        .filter((farm) => farm.members.length > 0),
    };
  },

  deleteAccount({ state, user, body: { password, anonymizeSharedSessions } }) {
    checkPassword(state, user, password);
    const sharedSessions = listSharedSessions(state, user);
    if (sharedSessions.length > 0 && anonymizeSharedSessions === undefined) {
      throw new HttpError(422, 'shared_sessions_choice_required');
    }
    sharedSessions.forEach((row) => releaseSharedSession(state, row, anonymizeSharedSessions));
    listOwnedFarms(state, user).forEach((farm) => (farm.isDeleted = true));
    state.revokeTokens(user.id);
    state.users.delete(user.id);
  },
};
