import { action, computed, makeObservable, observable, observableRef, reaction } from 'mobx';
import { createApiClient } from '../api/createApiClient';
import { AccountStore } from './AccountStore';
import { createSerialQueue } from './createSerialQueue';
import { Credentials } from './Credentials';

const UNKNOWN_OUTCOME_KINDS = ['offline', 'timeout', 'server'];
const NO_USER = { credentials: null, workspace: null, accountStore: null };

/** A count that cannot be read counts as pending work, because erasing cannot be undone. */
function hasPendingWork(workspace) {
  return workspace.syncStore.countPending().then(
    (pendingCount) => pendingCount > 0,
    () => true,
  );
}

/** If the response is lost, the token tells the outcome: it is revoked with the account. */
async function requestAccountDeletion(api, fields) {
  try {
    await api.deleteAccount(fields);
  } catch (error) {
    if (!UNKNOWN_OUTCOME_KINDS.includes(error.kind)) throw error;
    const [{ reason }] = await Promise.allSettled([api.getAccount()]);
    if (reason?.kind !== 'unauthorized') throw error;
  }
}

/** Signs users in and out, and opens and closes the workspace of the signed-in user. */
export class AuthStore {
  /** @type {'restoring' | 'signedOut' | 'signedIn' | 'failed'} */
  status = 'restoring';
  credentials = null;
  workspace = null;
  accountStore = null;
  /** @type {null | 'workKept' | 'accountDeleted' | 'eraseFailed'} The result of the last sign-out. */
  signOutNotice = null;

  #platform;
  #i18n;
  #connectivityStore;
  #openWorkspace;
  #anonymousApi;
  #stopProfileSync;
  /** Transitions run in order, so that a workspace never opens while its files are being erased. */
  #enqueueTransition = createSerialQueue();

  constructor({ platform, i18n, connectivityStore, openWorkspace }) {
    this.#platform = platform;
    this.#i18n = i18n;
    this.#connectivityStore = connectivityStore;
    this.#openWorkspace = openWorkspace;
    this.#anonymousApi = this.#createApi();
    makeObservable(this, {
      status: observable,
      credentials: observableRef,
      workspace: observableRef,
      accountStore: observableRef,
      signOutNotice: observable,
      user: computed,
      isTokenRejected: computed,
      needsSignIn: computed,
    });
    this.#stopProfileSync = reaction(
      () => connectivityStore.isOnline && !this.isTokenRejected && this.accountStore,
      (accountStore) => accountStore && accountStore.syncInBackground(),
    );
  }

  get user() {
    return this.credentials?.user ?? null;
  }

  get isTokenRejected() {
    return this.credentials?.isTokenRejected ?? false;
  }

  /** After a 401 the app asks for a new sign-in, but only while one can succeed. */
  get needsSignIn() {
    return this.isTokenRejected && this.#connectivityStore.isOnline;
  }

  /** Opens the cached sign-in without the network. A failure sets the status to 'failed'. */
  restore() {
    return this.#enqueueTransition(async () => {
      if (this.workspace) return;
      try {
        const credentials = await Credentials.load(this.#platform.keyValueStorage);
        if (credentials) await this.#openAccount(credentials);
        else this.#setState({ status: 'signedOut' });
      } catch (error) {
        this.#reportOpenFailure(error);
      }
    });
  }

  async signIn({ email, password }) {
    await this.#applyAuthentication(await this.#anonymousApi.login({ email, password }));
  }

  async register(fields) {
    await this.#applyAuthentication(await this.#anonymousApi.register(fields));
  }

  requestPasswordReset(email) {
    return this.#anonymousApi.requestPasswordReset(email);
  }

  async resetPassword({ code, password }) {
    await this.#applyAuthentication(
      await this.#anonymousApi.confirmPasswordReset({ code, password }),
    );
  }

  /** Erases the user's data from the phone only if all of it is known to be on the server. */
  signOut() {
    return this.#enqueueTransition(() => this.#signOutAndClose('signedOut'));
  }

  /** Deletes the account on the server, then erases the phone's copy, pending work included. */
  async deleteAccount({ password, anonymizeSharedSessions }) {
    await requestAccountDeletion(this.workspace.api, { password, anonymizeSharedSessions });
    await this.#enqueueTransition(() =>
      this.#closeAccount({
        status: 'signedOut',
        keepsData: false,
        signOutNotice: 'accountDeleted',
      }),
    );
  }

  dispose() {
    this.#stopProfileSync();
    return this.#enqueueTransition(() => this.workspace?.close());
  }

  #setState = action((state) => Object.assign(this, state));

  #reportOpenFailure(error) {
    console.error('Opening the cached sign-in or its workspace failed', error);
    this.#setState({ status: 'failed' });
  }

  #createApi(credentials) {
    return createApiClient({
      platform: this.#platform,
      getLanguage: () => this.#i18n.language,
      getToken: () => credentials?.token,
      onUnauthorized: (token) => credentials.rejectToken(token),
    });
  }

  #applyAuthentication({ token, user }) {
    return this.#enqueueTransition(async () => {
      if (user.id === this.user?.id) return this.credentials.update({ token, user });
      if (this.workspace) await this.#signOutAndClose('restoring');
      try {
        const credentials = new Credentials(this.#platform.keyValueStorage, { token, user });
        await credentials.save();
        await this.#openAccount(credentials);
      } catch (error) {
        this.#reportOpenFailure(error);
      }
    });
  }

  async #openAccount(credentials) {
    const api = this.#createApi(credentials);
    const workspace = await this.#openWorkspace({
      userId: credentials.user.id,
      api,
      getUser: () => credentials.user,
      isAuthorized: () => !credentials.isTokenRejected,
    });
    const accountStore = new AccountStore({ api, credentials });
    this.#setState({ status: 'signedIn', credentials, workspace, accountStore });
  }

  async #signOutAndClose(status) {
    const { workspace } = this;
    if (!workspace) {
      await Credentials.removeStored(this.#platform.keyValueStorage);
      return this.#setState({ status });
    }
    // A restore from backup rejects every token, and this phone may then hold the only copy of a row.
    const keepsData = this.isTokenRejected || (await hasPendingWork(workspace));
    await this.#closeAccount({ status, keepsData, signOutNotice: keepsData ? 'workKept' : null });
    // Sign-out must work offline. A token that is not revoked here is no longer stored, and expires.
    workspace.api.logout().catch(() => {});
  }

  async #closeAccount({ status, keepsData, signOutNotice }) {
    const { credentials, workspace } = this;
    await credentials.remove();
    this.#setState({ ...NO_USER, status, signOutNotice });
    if (keepsData) return workspace.close();
    await workspace.erase().catch(() => this.#setState({ signOutNotice: 'eraseFailed' }));
  }
}
