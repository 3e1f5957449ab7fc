import { screen } from '@testing-library/react-native';
import { createFarm, createSession } from '../../../test/support/factories';
import { press } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import { openFarmDetail, renderFarm } from '../../../test/support/renderFarm';

const findDeleteButton = () => screen.findByRole('button', { name: 'Delete farm', disabled: true });

/** Oak Hill is neither the first farm by name nor the one with the latest session. */
async function seedTwoFarms(workspace) {
  await createSession(workspace, { batchId: 'B-1' });
  const farmId = await createFarm(workspace, { name: 'Brook End' });
  await createSession(workspace, { farmId, batchId: 'W-1', date: '2026-04-01' });
}

async function confirmDeletion() {
  await openFarmDetail();
  await press('Delete farm');
  await screen.findByText('Delete Oak Hill?');
  await press('Delete');
}

test('the farm shows its notes', async () => {
  await renderFarm();

  await openFarmDetail();

  expect(screen.getByText('650 sows')).toBeOnTheScreen();
});

test("the recent sessions are only this farm's", async () => {
  await renderApp({ seed: seedTwoFarms });

  await openFarmDetail();

  expect(screen.getByText('B-1')).toBeOnTheScreen();
  expect(screen.queryByText(/W-1/)).toBeNull();
});

test.each([['New session'], [/^Dashboard, /], ['All sessions']])(
  '%s opens with this farm selected',
  async (name) => {
    await renderApp({ seed: seedTwoFarms });
    await openFarmDetail();

    await press(name);

    expect(await screen.findByRole('combobox', { name: 'Farm' })).toHaveTextContent(/Oak Hill/);
  },
);

test('a farm whose access ends while it is open is no longer shown', async () => {
  const { server, farmId, account, workspace } = await renderFarm({ role: 'member' });
  await openFarmDetail();

  server.removeMember(farmId, account.user.id);
  await workspace.syncStore.syncNow();

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});

describe('Delete farm', () => {
  test('deletes an empty farm on the server and returns to the list', async () => {
    const { server, farmId } = await renderFarm();

    await confirmDeletion();

    expect(await screen.findByText('No farms yet')).toBeOnTheScreen();
    expect(server.state.farms.get(farmId).isDeleted).toBe(true);
  });

  test('is disabled, with the reason, while the farm has sessions', async () => {
    await renderFarm({ batchIds: ['B-1', 'B-2'] });

    await openFarmDetail();

    await findDeleteButton();
    expect(screen.getByText(/cannot be deleted. Delete its 2 sessions first/)).toBeOnTheScreen();
  });

  test('is disabled offline for a synced farm', async () => {
    const app = await renderFarm();
    await openFarmDetail();

    await app.setAirplaneMode(true);

    await findDeleteButton();
    expect(screen.getByText(/Deleting this farm needs a connection/)).toBeOnTheScreen();
  });

  test('works offline for a farm that never synced', async () => {
    await renderApp({ seed: createFarm, isAirplaneMode: true });

    await confirmDeletion();

    expect(await screen.findByText('No farms yet')).toBeOnTheScreen();
  });

  test.each([
    [403, 'not_owner', 'Only the owner of the farm can do this.'],
    [409, 'farm_has_sessions', 'This farm has sessions, so it cannot be deleted.'],
  ])('shows a %i and keeps the farm', async (status, code, message) => {
    const { server, workspace } = await renderFarm();
    server.refuse('deleteFarm', { status, code });

    await confirmDeletion();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await workspace.farmRepository.listFarms()).toHaveLength(1);
  });
});
