import { randomBytes, randomUUID } from 'node:crypto';

import { HttpError } from './HttpError';

/** The field that holds the id of a row, for each table below Farm, parents first. */
export const KEY_FIELDS = {
  Session: 'id',
  SessionConclusion: 'sessionId',
  PigRecord: 'id',
  LungScore: 'pigId',
  IntestineScore: 'pigId',
  HeartScore: 'pigId',
  LiverScore: 'pigId',
  Photo: 'id',
};

export const normalizeEmail = (email) => email.trim().toLowerCase();

const normalizeCode = (code) => code.replace(/[\s-]/g, '').toUpperCase();

/** Everything that the fake server stores. */
export class ServerState {
  epoch = randomUUID();
  /** The server's clock minus the test's. */
  clockOffsetMs = 0;
  users = new Map();
  passwordsByUserId = new Map();
  userIdsByToken = new Map();
  /** id -> { row, syncVersion, isDeleted, memberIds, formerMemberIds } */
  farms = new Map();
  /** table -> id -> { row, farmId, syncVersion } */
  records = Object.fromEntries(Object.keys(KEY_FIELDS).map((table) => [table, new Map()]));
  rejectionCodesByRowId = new Map();
  photoFiles = new Map();
  /** id -> image, or { id, version, isRemoved } */
  referenceImages = new Map();
  catalogueVersion = 0;
  /** { id, type: 'invite' | 'passwordReset', email, code, isValid, farmId?, createdAt } */
  mails = [];

  getTime() {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  findUser(email) {
    return [...this.users.values()].find((user) => user.email === normalizeEmail(email));
  }

  createUser({ name, email, password, organisation }) {
    if (this.findUser(email)) throw new HttpError(409, 'email_taken');
    const user = {
      id: randomUUID(),
      email: normalizeEmail(email),
      name: name.trim(),
      organisation: organisation.trim(),
      defaultLungMethod: 'LOBE7_0_4',
      createdAt: this.getTime().toISOString(),
    };
    this.users.set(user.id, user);
    this.passwordsByUserId.set(user.id, password);
    return user;
  }

  issueToken(user) {
    const token = randomUUID();
    this.userIdsByToken.set(token, user.id);
    return { token, user: { ...user } };
  }

  revokeTokens(userId, keptToken) {
    for (const [token, tokenUserId] of this.userIdsByToken) {
      if (tokenUserId === userId && token !== keptToken) this.userIdsByToken.delete(token);
    }
  }

  createFarm({ id, ownerId }) {
    const farm = {
      row: { id, ownerId },
      syncVersion: 0,
      isDeleted: false,
      memberIds: new Set([ownerId]),
      formerMemberIds: new Set(),
    };
    this.farms.set(id, farm);
    return farm;
  }

  getMemberFarm(farmId, user) {
    const farm = this.farms.get(farmId);
    if (!farm) throw new HttpError(404, 'farm_not_found');
    if (!farm.memberIds.has(user.id)) throw new HttpError(403, 'not_member');
    if (farm.isDeleted) throw new HttpError(409, 'farm_deleted');
    return farm;
  }

  getOwnedFarm(farmId, user) {
    const farm = this.getMemberFarm(farmId, user);
    if (farm.row.ownerId !== user.id) throw new HttpError(403, 'not_owner');
    return farm;
  }

  removeMember(farm, userId) {
    farm.memberIds.delete(userId);
    farm.formerMemberIds.add(userId);
  }

  listMembers(farm) {
    const authorIds = this.listLiveRows('Session', farm.row.id).map((row) => row.authorId);
    return [...new Set([...farm.memberIds, ...authorIds])]
      .filter((userId) => this.users.has(userId))
      .map((userId) => {
        const { name, email, organisation } = this.users.get(userId);
        if (!farm.memberIds.has(userId)) {
          return { userId, name, email: null, organisation: null, role: 'former' };
        }
        const role = userId === farm.row.ownerId ? 'owner' : 'member';
        return { userId, name, email, organisation, role };
      });
  }

  listLiveRows(table, farmId) {
    return [...this.records[table].values()]
      .filter((record) => !record.row.deleted && (!farmId || record.farmId === farmId))
      .map((record) => record.row);
  }

  /** Replaces any earlier code of the same type, address and farm. */
  sendCode({ type, email, farmId }) {
    const mail = { id: randomUUID(), type, email: normalizeEmail(email), farmId, isValid: true };
    this.mails
      .filter((other) => other.type === type && other.email === mail.email)
      .filter((other) => other.farmId === farmId)
      .forEach((other) => (other.isValid = false));
    mail.code = randomBytes(6).toString('hex').toUpperCase().match(/.{4}/g).join('-');
    mail.createdAt = this.getTime();
    this.mails.push(mail);
    return mail;
  }

  getMailByCode(type, code) {
    const mail = this.mails.find((other) => normalizeCode(other.code) === normalizeCode(code));
    if (!mail?.isValid || mail.type !== type) throw new HttpError(422, 'invalid_code');
    return mail;
  }
}
