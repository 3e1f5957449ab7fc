import { createRootStore } from '../../src/stores/createRootStore';
import { Credentials } from '../../src/stores/Credentials';
import { createFakeServer } from '../fakeServer';
import { skipRepeatedAdvanceWindow } from './clock';
import { addCleanup } from './cleanups';
import { createTestPlatform } from './createTestPlatform';
import { createPigs, createSession } from './factories';

/** Opens a session with `pigs` in the real scoring store, offline and without any screen. */
export async function openScoring({ pigs = [], ...sessionFields } = {}) {
  const platform = createTestPlatform({ isAirplaneMode: true });
  await new Credentials(platform.keyValueStorage, createFakeServer().addUser()).save();
  const rootStore = createRootStore({ platform });
  await rootStore.start();
  addCleanup(() => rootStore.dispose());

  const { workspace } = rootStore.authStore;
  const { scoringStore, pigRepository } = workspace;
  const sessionId = await createSession(workspace, sessionFields);
  await createPigs(workspace, sessionId, pigs);
  await scoringStore.open({ sessionId });
  const { editor, cursor } = scoringStore.scoring;

  return {
    workspace,
    sessionId,
    editor,
    cursor,
    advance(method = 'fillNormalAndAdvance') {
      skipRepeatedAdvanceWindow();
      return cursor[method]();
    },
    async listStoredPigs() {
      await scoringStore.writer.flush();
      return pigRepository.listPigs(sessionId);
    },
  };
}
