import { createSerialQueue } from './createSerialQueue';

/** Changes the signed-in user's account on the server, and keeps the cached profile current. */
export class AccountStore {
  #api;
  #credentials;
  /** One request at a time, so that a slow response cannot overwrite a newer profile. */
  #enqueueRequest = createSerialQueue();

  constructor({ api, credentials }) {
    this.#api = api;
    this.#credentials = credentials;
  }

  /** Needs a connection. `password` is required when `email` changes. */
  updateProfile({ name, organisation, email, password }) {
    return this.#enqueueRequest(async () => {
      const user = await this.#api.updateAccount({ name, organisation, email, password });
      await this.#credentials.update({ user });
    });
  }

  changePassword({ currentPassword, newPassword }) {
    return this.#api.changePassword({ currentPassword, newPassword });
  }

  getDeletionPreview() {
    return this.#api.getAccountDeletionPreview();
  }

  /** Takes effect at once, offline too, and reaches the server with the next connection. */
  async setDefaultLungMethod(lungMethod) {
    await this.#credentials.update({ unsentLungMethod: lungMethod });
    this.syncInBackground();
  }

  /** Never rejects: the cached profile stays valid, and the next connection tries again. */
  syncInBackground() {
    return this.#enqueueRequest(() => this.#syncProfile()).catch(() => {});
  }

  async #syncProfile() {
    const defaultLungMethod = this.#credentials.unsentLungMethod;
    const user = await (defaultLungMethod
      ? this.#api.updateAccount({ defaultLungMethod })
      : this.#api.getAccount());
    const isSent = this.#credentials.unsentLungMethod === defaultLungMethod;
    await this.#credentials.update({ user, ...(isSent && { unsentLungMethod: null }) });
  }
}
