import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fakeServer';
import { createFarm, createPigs, createSession } from '../../../test/support/factories';
import { press } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import { pressAdvance, renderScoring } from '../../../test/support/renderScoring';

async function seedCompletedBatch(workspace) {
  const sessionId = await createSession(workspace, { status: 'completed' });
  await createPigs(workspace, sessionId, [{ scores: { lung: { lobes: [2] } } }, {}]);
}

test('a user without a farm is offered to join one', async () => {
  await renderApp();
  expect(await screen.findByRole('button', { name: 'Join a farm with a code' })).toBeOnTheScreen();
});

test('a user with a farm is told to start a session', async () => {
  await renderApp({ seed: createFarm });
  expect(await screen.findByText(/^Start a session to score your first batch/)).toBeOnTheScreen();
});

test('a session row gives its pig count, status and main finding', async () => {
  await renderApp({ seed: seedCompletedBatch });
  const name = /^Oak Hill · B-2417, .*2 pigs, Completed, 1 of 2 affected$/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a completed session is not offered for continuing', async () => {
  await renderApp({ seed: seedCompletedBatch });
  await screen.findByText('Recent');
  expect(screen.queryByRole('button', { name: /^Continue at pig/ })).toBeNull();
});

test('the draft card names the pig where scoring stopped', async () => {
  await renderScoring({ pigs: [{}] });
  await pressAdvance('Next pig');
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Continue at pig 3' })).toBeOnTheScreen();
});

test('offline, the sync button counts the waiting records', async () => {
  await renderApp({ isAirplaneMode: true, seed: seedCompletedBatch });
  expect(await screen.findByText('4 waiting to sync')).toBeOnTheScreen();
});

test('behind a captive portal, the sync button says that the phone is offline', async () => {
  const server = createFakeServer();
  server.startCaptivePortal({ status: 200 });
  await renderApp({ server });
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('the first launch follows the language of the phone', async () => {
  await renderApp({ locale: 'de-CH' });
  expect(await screen.findByRole('button', { name: 'Neue Befundung' })).toBeOnTheScreen();
});
