import { screen } from '@testing-library/react-native';
import { createFarm } from '../../../test/support/factories';
import { press, type } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import { openFarmDetail, renderFarm } from '../../../test/support/renderFarm';

async function openNewFarm(options) {
  const app = await renderApp({ isAirplaneMode: true, ...options });
  await press('Farms', 'tab');
  await press('New farm');
  return app;
}

async function openEditFarm() {
  const app = await renderFarm();
  await openFarmDetail();
  await press('Edit farm');
  return app;
}

async function saveEdit({ workspace, farmId }) {
  await press('Save');
  await screen.findByRole('button', { name: 'Edit farm' });
  return workspace.farmRepository.getFarm(farmId);
}

test('a farm is created offline, with its text trimmed', async () => {
  const { workspace } = await openNewFarm();

  await type('Farm name', '  Mill   Lane ');
  await type('Location', ' ');
  await type('Notes', 'Straw\nFinishers\n');
  await press('Create farm');

  await screen.findByRole('heading', { name: 'Mill Lane' });
  expect(await workspace.farmRepository.listFarms()).toMatchObject([
    { name: 'Mill Lane', location: null, notes: 'Straw\nFinishers' },
  ]);
});

test.each([
  ['blank', '  ', 'Fill in this field'],
  ['too long', 'x'.repeat(81), 'Use at most 80 characters'],
  ['taken', ' oak  HILL', /^You already have a farm with this name/],
])('a name that is %s is refused', async (_, name, message) => {
  const { workspace } = await openNewFarm({ seed: createFarm });

  await type('Farm name', name);
  await press('Create farm');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await workspace.farmRepository.listFarms()).toHaveLength(1);
});

test('going back with typed text asks first', async () => {
  await openNewFarm();
  await type('Farm name', 'Mill Lane');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Farm name')).toHaveDisplayValue('Mill Lane');
});

test('a failed save is shown and keeps the text', async () => {
  const { workspace } = await openNewFarm();
  jest.spyOn(workspace.farmRepository, 'createFarm').mockRejectedValue(new Error('SQLITE_FULL'));

  await type('Farm name', 'Mill Lane');
  await press('Create farm');

  expect(await screen.findByText(/Something went wrong on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Farm name')).toHaveDisplayValue('Mill Lane');
});

test('an edit can clear a field', async () => {
  const app = await openEditFarm();

  await type('Location', '');

  expect(await saveEdit(app)).toMatchObject({ name: 'Oak Hill', location: null });
});

test('an edit keeps a field that another phone changed while the form was open', async () => {
  const app = await openEditFarm();
  await type('Location', 'Suffolk');

  await app.ownerDevice.farmRepository.updateFarm(app.farmId, { notes: '700 sows' });
  await app.ownerDevice.sync();
  await app.workspace.syncStore.syncNow();

  expect(await saveEdit(app)).toMatchObject({ location: 'Suffolk', notes: '700 sows' });
});
