import { screen } from '@testing-library/react-native';
import { createFarm } from '../support/factories';
import { press, type } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { pressAdvance } from '../support/renderScoring';

test('Acceptance check 3: pigs scored in airplane mode reach a second device', async () => {
  const app = await renderApp({ seed: createFarm });
  await screen.findByRole('button', { name: 'Sync status: Synced' });
  await app.setAirplaneMode(true);

  await press('New session');
  await type('Batch ID', 'B-300');
  await press('Start scoring');
  for (let count = 0; count < 3; count += 1) await pressAdvance('All normal, next');
  await press('Finish');
  await press('Back');
  await screen.findByRole('button', { name: 'Sync status: 4 waiting to sync' });

  await app.setAirplaneMode(false);
  await screen.findByRole('button', { name: 'Sync status: Synced' });

  app.unmount();
  await renderApp({ server: app.server, account: app.account });
  expect(await screen.findByRole('button', { name: /Oak Hill · B-300.*3 pigs/ })).toBeOnTheScreen();
});
