import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createFarm } from '../../../test/support/factories';
import { press, selectOption } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

const HELP_URL = 'https://help.pluckscore.example/guide';

async function openSettings(options) {
  const app = await renderApp(options);
  await press('Settings', 'tab');
  return app;
}

test('the profile row shows the name, organisation and address', async () => {
  const { account } = await openSettings();

  expect(
    screen.getByRole('button', { name: `Test Vet 1, Test Practice, ${account.email}` }),
  ).toBeOnTheScreen();
});

test('the app version is shown', async () => {
  await openSettings();

  expect(screen.getByText('PluckScore 1.0.0')).toBeOnTheScreen();
});

test('the default lung method is saved to the account', async () => {
  const { server, account } = await openSettings();

  await selectOption('Default lung method', 'Percent of each lobe');

  await waitFor(() =>
    expect(server.state.users.get(account.user.id).defaultLungMethod).toBe('LOBE_PERCENT'),
  );
});

test('the default lung method can be changed offline', async () => {
  await openSettings({ isAirplaneMode: true });

  await selectOption('Default lung method', 'Percent of each lobe');

  expect(await screen.findByText('Percent of each lobe')).toBeOnTheScreen();
});

test('the chosen language lasts across a restart', async () => {
  const app = await openSettings();
  await selectOption('Language', 'Deutsch');

  await app.restart();

  expect(await screen.findByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('"Sync now" fetches what a colleague has added', async () => {
  const { server, account, workspace } = await openSettings();
  await screen.findByText('Everything is synced');
  const farm = server.addFarm({ ownerId: account.user.id });

  await press(/^Sync now/);

  await waitFor(async () => expect(await workspace.farmRepository.getFarm(farm.id)).not.toBeNull());
});

test('"Sync now" says why it failed', async () => {
  const { server } = await openSettings();
  server.refuse('listFarms', { count: Infinity });

  await press(/^Sync now/);

  expect(await screen.findByText(/^The server has a problem/)).toBeOnTheScreen();
});

test('"Sync now" leads to a new sign-in once the server has rejected the token', async () => {
  const app = await openSettings({ isAirplaneMode: true });
  app.server.revokeTokens(app.account.user.id);
  await app.setAirplaneMode(false);

  await press(/^Sync now, You were signed out/);

  expect(await screen.findByRole('heading', { name: 'Sign in again' })).toBeOnTheScreen();
});

test.each([
  ['User guide', HELP_URL],
  ['Scoring criteria', `${HELP_URL}#scoring-criteria`],
])('"%s" opens in the in-app browser', async (label, expectedUrl) => {
  const { platform } = await openSettings({ helpUrl: HELP_URL });

  await press(label);

  expect(platform.records.openedUrls).toEqual([expectedUrl]);
});

test('no help link is shown without a help address', async () => {
  await openSettings({ helpUrl: null });

  expect(screen.queryByText('Help')).toBeNull();
});

describe('sign-out', () => {
  test('returns to Sign in after a confirmation', async () => {
    await openSettings();
    await press('Sign out');
    const dialog = within(await screen.findByLabelText('Sign out?'));

    fireEvent.press(dialog.getByRole('button', { name: 'Sign out' }));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('warns about unsent work', async () => {
    await openSettings({ isAirplaneMode: true, seed: createFarm });

    await press('Sign out');

    expect(await screen.findByText(/^1 record has not synced/)).toBeOnTheScreen();
  });

  test('with unsent work tells the next person that it is still on the phone', async () => {
    await openSettings({ isAirplaneMode: true, seed: createFarm });
    await press('Sign out');

    await press('Sign out anyway');

    expect(await screen.findByText(/^Your work stays on this phone/)).toBeOnTheScreen();
  });
});
