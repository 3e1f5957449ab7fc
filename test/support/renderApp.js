import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { createApp } from '../../src/App';
import { createRootStore } from '../../src/stores/createRootStore';
import { Credentials } from '../../src/stores/Credentials';
import { createFakeServer } from '../fakeServer';
import { addCleanup } from './cleanups';
import { createTestPlatform } from './createTestPlatform';

configure({ asyncUtilTimeout: 10_000 });

/** Runs `seed` in an earlier launch without a network, so its rows are still waiting to sync. */
async function runSeed(platform, seed) {
  const { fetch, transfers, connectivity } = createTestPlatform({ isAirplaneMode: true });
  const rootStore = createRootStore({ platform: { ...platform, fetch, transfers, connectivity } });
  await rootStore.start();
  const seeded = await seed(rootStore.authStore.workspace);
  await rootStore.dispose();
  return seeded;
}

async function mountApp(platform) {
  // Sync updates the screen on its own timers, so updates outside act() are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const App = createApp(platform);
  render(<App />);
  const { rootStore } = screen.UNSAFE_root.find((node) => node.props.rootStore).props;
  await waitFor(() => expect(rootStore.authStore.status).not.toBe('restoring'), { interval: 5 });
  await act(async () => {});
  return { platform, rootStore, unmount: screen.unmount };
}

/**
 * Mounts the whole app over real SQLite and the fake server, and unmounts it after the test.
 * `seed(workspace)` writes the phone's data first; its result is returned as `seeded`. Other
 * options are those of `createTestPlatform`.
 */
export async function renderApp({
  server = createFakeServer(),
  isSignedIn = true,
  account = isSignedIn ? server.addUser() : null,
  seed,
  ...platformOptions
} = {}) {
  const { platform = createTestPlatform({ fetch: server.fetch, ...platformOptions }) } =
    platformOptions;
  if (isSignedIn) await new Credentials(platform.keyValueStorage, account).save();
  const seeded = seed && (await runSeed(platform, seed));
  const app = { server, account, seeded, ...(await mountApp(platform)) };
  const runControl = (name) => (value) => act(async () => app.platform.controls[name](value));

  addCleanup(() => {
    app.platform.controls.kill();
    app.unmount();
  });

  Object.defineProperty(app, 'workspace', { get: () => app.rootStore.authStore.workspace });
  return Object.assign(app, {
    setAirplaneMode: runControl('setAirplaneMode'),
    setForeground: runControl('setForeground'),
    openLink: runControl('openLink'),
    /** Kills the app and launches it again on the same storage. */
    async restart(options) {
      const nextPlatform = app.platform.controls.restart(options);
      app.unmount();
      Object.assign(app, await mountApp(nextPlatform));
    },
  });
}
