import { screen } from '@testing-library/react-native';
import { skipRepeatedAdvanceWindow } from './clock';
import { createPigs, createSession } from './factories';
import { press } from './interactions';
import { renderApp } from './renderApp';

/** Mounts the app offline on the Scoring screen of a session with `pigs`. */
export async function renderScoring({ pigs = [], session, isLineMode = false, ...options } = {}) {
  const app = await renderApp({
    isAirplaneMode: true,
    ...options,
    async seed(workspace) {
      const sessionId = await createSession(workspace, session);
      await createPigs(workspace, sessionId, pigs);
      await workspace.settingsStore.setScoringView(isLineMode ? 'line' : 'detail');
      return { sessionId };
    },
  });
  await press(/^Continue at pig/);
  await screen.findByRole('button', { name: 'Finish' });

  app.listStoredPigs = async () => {
    await app.workspace.scoringStore.writer.flush();
    return app.workspace.pigRepository.listPigs(app.seeded.sessionId);
  };
  return app;
}

export function pressAdvance(name = /normal, next$/) {
  skipRepeatedAdvanceWindow();
  return press(name);
}

export async function scoreLobe(lobeName, value) {
  await press(lobeName, 'radio');
  await press(`${lobeName}: ${value}`, 'radio');
}

export const findOpenPig = (pigNo) =>
  screen.findByRole('button', { name: `Pig ${pigNo}, change number` });
