import { screen } from '@testing-library/react-native';
import { createFarm } from '../support/factories';
import { press, type } from '../support/interactions';
import { renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

// The app ignores a second advance within 300 ms, so the clock moves on before each pig.
async function scoreNormalPigs(pigCount) {
  const getTime = Date.now;
  for (let pigNo = 1; pigNo <= pigCount; pigNo += 1) {
    jest.spyOn(Date, 'now').mockImplementation(() => getTime() + pigNo * 1000);
    await press('All normal, next');
  }
}

test('Acceptance check 3: pigs scored in airplane mode reach a second device', async () => {
  const app = await renderApp({ seed: createFarm });
  await screen.findByRole('button', { name: 'Sync status: Synced' });
  await app.setAirplaneMode(true);

  await press('New session');
  await type('Batch ID', 'B-300');
  await press('Start scoring');
  await scoreNormalPigs(3);
  await press('Finish');
  await press('Back');
  await screen.findByRole('button', { name: 'Sync status: 4 waiting to sync' });

  await app.setAirplaneMode(false);
  await screen.findByRole('button', { name: 'Sync status: Synced' });

  app.unmount();
  await renderApp({ server: app.server, account: app.account });
  expect(await screen.findByRole('button', { name: /Oak Hill · B-300.*3 pigs/ })).toBeOnTheScreen();
});
