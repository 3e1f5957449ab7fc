import { screen } from '@testing-library/react-native';
import { createFarm } from '../support/factories';
import { press, selectOption, type } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { scoreLobe } from '../support/renderScoring';

const LOBE_GRADES = {
  'Left cranial lobe': 2,
  'Right cranial lobe': 1,
  'Left middle lobe': 0,
  'Right middle lobe': 3,
  'Left caudal lobe': 0,
  'Right caudal lobe': 0,
  'Accessory lobe': 1,
};

test('Acceptance check 2: lobes 2,1,0,3,0,0,1 show the total 7', async () => {
  await renderApp({ seed: createFarm });
  await press('New session');
  await type('Batch ID', 'B-1');
  await selectOption('Lung method', 'Grade 0–4 per lobe (Madec)');
  await press('Start scoring');

  for (const [lobeName, grade] of Object.entries(LOBE_GRADES)) {
    await scoreLobe(lobeName, grade);
  }

  expect(screen.getByLabelText('Total: 7 of 28')).toHaveTextContent(/^Total7\/ 28/);
});
