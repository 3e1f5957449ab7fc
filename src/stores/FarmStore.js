import { createTeamRepository } from '../database/teamRepository';

/**
 * The actions on a farm and its team that the server decides. The phone's data changes only after
 * the server has agreed, so a refusal changes nothing.
 */
export class FarmStore {
  #api;
  #userId;
  #syncStore;
  #farmRepository;
  #teamRepository;

  constructor({ api, userId, database, syncStore, farmRepository }) {
    this.#api = api;
    this.#userId = userId;
    this.#syncStore = syncStore;
    this.#farmRepository = farmRepository;
    this.#teamRepository = createTeamRepository({ database });
  }

  /** Resolves to null if the farm is missing or the user's access to it has ended. */
  async getFarm(farmId) {
    const farm = await this.#farmRepository.getFarm(farmId);
    if (farm?.accessStatus !== 'active') return null;
    const isLocalOnly = await this.#teamRepository.isLocalOnly(farmId);
    return { ...farm, isLocalOnly, isOwner: farm.ownerId === this.#userId };
  }

  countPendingRecords(farmId) {
    return this.#teamRepository.countPendingRecords(farmId);
  }

  /** Needs a connection unless the farm is local-only. */
  async deleteFarm(farmId) {
    await this.#teamRepository.purgeLocalOnlyFarm(farmId);
    if ((await this.#farmRepository.getFarm(farmId)) === null) return;

    await this.#pushFarmChanges(farmId);
    try {
      await this.#api.deleteFarm(farmId);
    } catch (error) {
      // The server rejected the farm's first push, so it has nothing to delete.
      if (error.code !== 'farm_not_found') throw error;
    }
    await this.#teamRepository.endAccess(farmId, 'farm_deleted');
  }

  /** Sends pending work first. What the server does not accept stays on the phone, read-only. */
  async leaveFarm(farmId) {
    await this.#pushFarmChanges(farmId);
    if ((await this.countPendingRecords(farmId)) > 0) {
      await this.#syncStore.syncNow();
      if ((await this.countPendingRecords(farmId)) > 0) this.#throwSyncError();
    }
    await this.#api.removeMember(farmId, this.#userId);
    await this.#teamRepository.endAccess(farmId, 'not_member');
  }

  async removeMember(farmId, userId) {
    await this.#api.removeMember(farmId, userId);
    await this.#teamRepository.deactivateMember(farmId, userId);
  }

  async transferOwnership(farmId, userId) {
    await this.#api.transferOwnership(farmId, userId);
    await this.#teamRepository.setOwner(farmId, userId);
  }

  async listInvites(farmId) {
    return (await this.#api.listInvites(farmId)).invites;
  }

  /** The e-mail names the farm, so a new or renamed farm is pushed first. */
  async createInvite(farmId, email) {
    await this.#pushFarmChanges(farmId);
    return this.#api.createInvite(farmId, email);
  }

  revokeInvite(farmId, inviteId) {
    return this.#api.revokeInvite(farmId, inviteId);
  }

  /** Resolves to `{ code, farmId, farmName, ownerName }`, and leaves the code unused. */
  async previewInvite(code) {
    return { ...(await this.#api.previewInvite(code)), code };
  }

  async acceptInvite({ code, farmId }) {
    try {
      await this.#api.acceptInvite(code);
    } catch (error) {
      if (error.code !== 'invalid_code') throw error;
      // An earlier attempt that lost its response has used the code, and has joined the farm.
      await this.#syncStore.syncRows();
      if ((await this.getFarm(farmId)) === null) throw error;
    }
  }

  /** Resolves once the phone has the history of every farm, one that was just joined included. */
  async pullFarms() {
    await this.#syncStore.syncRows();
    this.#throwSyncError();
  }

  async #pushFarmChanges(farmId) {
    if (!(await this.#teamRepository.hasPendingFarmChanges(farmId))) return;
    await this.#syncStore.syncRows();
    if (await this.#teamRepository.hasPendingFarmChanges(farmId)) this.#throwSyncError();
  }

  #throwSyncError() {
    const error = this.#syncStore.errorsByJob.rows;
    if (error !== null) throw error;
  }
}
