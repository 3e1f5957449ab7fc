import { createRootStore } from '../../src/stores/createRootStore';
import { createFakeServer } from '../fakeServer';
import { addCleanup } from '../support/cleanups';
import { createTestPlatform } from '../support/createTestPlatform';

/** Starts the app's stores without its screens. Signs `account` in unless somebody already is. */
export async function launchApp({
  server = createFakeServer(),
  account = server.addUser(),
  platform = createTestPlatform({ fetch: server.fetch }),
} = {}) {
  addCleanup(platform.controls.kill);
  const { authStore, start } = createRootStore({ platform });
  await start();
  if (authStore.status === 'signedOut') await authStore.signIn(account);
  const { workspace } = authStore;
  await workspace.syncStore.syncNow();
  return {
    server,
    account,
    platform,
    authStore,
    workspace,
    syncStore: workspace.syncStore,
    restart: () => launchApp({ server, account, platform: platform.controls.restart() }),
  };
}
