import { screen, within } from '@testing-library/react-native';
import { openDashboard, renderBatches } from '../support/results';

test('Acceptance check 6: Compare disables a session with a different lung method', async () => {
  await renderBatches([
    { batchId: 'B-1', lungMethod: 'LOBE7_0_4' },
    { batchId: 'B-2', lungMethod: 'LOBE_PERCENT', daysAgo: 7 },
  ]);

  await openDashboard();

  const secondSession = await screen.findByRole('checkbox', { name: /^B-2/ });
  expect(secondSession).toBeDisabled();
  expect(within(secondSession).getByText('Different lung method')).toBeVisible();
});
