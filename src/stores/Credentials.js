import { action, makeObservable, observable, observableRef } from 'mobx';

const STORAGE_KEY = 'credentials';

/**
 * One user's cached sign-in. A workspace's API client reads its token from the instance that it
 * was opened with, so it can never send with the token of a user who signs in later.
 */
export class Credentials {
  isTokenRejected = false;
  #storage;
  #isRemoved = false;

  /** Resolves with the stored credentials, or null if nobody is signed in. */
  static async load(storage) {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? null : new Credentials(storage, JSON.parse(json));
  }

  static removeStored(storage) {
    return storage.removeItem(STORAGE_KEY);
  }

  /** `unsentLungMethod` is a default lung method that the server has not received yet. */
  constructor(storage, { token, user, unsentLungMethod = null }) {
    this.#storage = storage;
    this.token = token;
    this.user = user;
    this.unsentLungMethod = unsentLungMethod;
    makeObservable(this, {
      token: observable,
      user: observableRef,
      unsentLungMethod: observable,
      isTokenRejected: observable,
      update: action,
      rejectToken: action,
    });
  }

  async save() {
    // A response that arrives after sign-out must not store the sign-in again.
    if (this.#isRemoved) return;
    const { token, user, unsentLungMethod } = this;
    await this.#storage.setItem(STORAGE_KEY, JSON.stringify({ token, user, unsentLungMethod }));
  }

  update({ token = this.token, user = this.user, unsentLungMethod = this.unsentLungMethod }) {
    if (token !== this.token) this.isTokenRejected = false;
    this.token = token;
    this.unsentLungMethod = unsentLungMethod;
    this.user = { ...user, defaultLungMethod: unsentLungMethod ?? user.defaultLungMethod };
    return this.save();
  }

  /** Ignores a late 401 for a token that has been replaced since. */
  rejectToken(token) {
    if (token === this.token) this.isTokenRejected = true;
  }

  async remove() {
    this.#isRemoved = true;
    try {
      await Credentials.removeStored(this.#storage);
    } catch (error) {
      this.#isRemoved = false;
      throw error;
    }
  }
}
