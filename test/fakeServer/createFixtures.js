import { randomUUID } from 'node:crypto';

import { applyPush } from './applyPush';

export const TEST_PASSWORD = 'correct horse battery';

/** Functions that read and change the server's state directly, as other users or an operator would. */
export function createFixtures(state) {
  const addRows = (farmId, tables) => applyPush(state, state.farms.get(farmId), tables);

  return {
    /** Returns { token, user, email, password }. */
    addUser(fields) {
      const userNumber = state.passwordsByUserId.size + 1;
      const registration = {
        name: `Test Vet ${userNumber}`,
        email: `vet${userNumber}@practice.example`,
        organisation: 'Test Practice',
        password: TEST_PASSWORD,
        ...fields,
      };
      const { token, user } = state.issueToken(state.createUser(registration));
      return { token, user, email: user.email, password: registration.password };
    },

    /** `fields` needs `ownerId`. Returns the Farm row. */
    addFarm(fields) {
      const updatedAt = state.getTime().toISOString();
      const row = { id: randomUUID(), name: 'Test Farm', updatedAt, ...fields };
      const farm = state.createFarm(row);
      addRows(row.id, { Farm: [row] });
      return { ...farm.row };
    },

    /** Writes wire rows by table, as a push from another phone does. */
    addRows,
    listRows: (table, farmId) => state.listLiveRows(table, farmId),
    addMember: (farmId, userId) => state.farms.get(farmId).memberIds.add(userId),
    removeMember: (farmId, userId) => state.removeMember(state.farms.get(farmId), userId),
    revokeTokens: (userId) => state.revokeTokens(userId),

    /** Returns the code of a new invitation. */
    addInvite: (farmId, email) => state.sendCode({ type: 'invite', email, farmId }).code,
    getLastCode: (email) => state.mails.findLast((mail) => mail.email === email)?.code,

    /** Rejects the row in every push until `acceptRow(id)`. */
    rejectRow: (id, code = 'invalid_row') => state.rejectionCodesByRowId.set(id, code),
    acceptRow: (id) => state.rejectionCodesByRowId.delete(id),

    rotateEpoch() {
      state.epoch = randomUUID();
      state.userIdsByToken.clear();
    },

    /** Publishes a catalogue version. `remoteKey` and `byteCount` have defaults. */
    publishReferenceImages({ images = [], removedIds = [] }) {
      state.catalogueVersion += 1;
      const version = state.catalogueVersion;
      for (const image of images) {
        const { remoteKey = `${image.id}-${version}.webp`, byteCount = 64 } = image;
        const url = `/ref-images/files/${remoteKey}`;
        state.referenceImages.set(image.id, { ...image, remoteKey, byteCount, url, version });
      }
      removedIds.forEach((id) => state.referenceImages.set(id, { id, version, isRemoved: true }));
    },
  };
}
