import { screen } from '@testing-library/react-native';
import { openFarmDetail, renderFarm } from '../support/renderFarm';

test('Acceptance check 12: Delete farm is hidden from a member who is not the owner', async () => {
  await renderFarm({ role: 'member' });

  await openFarmDetail();

  expect(screen.queryByText('Delete farm')).toBeNull();
});

test('Acceptance check 12: the owner of the same farm can press Delete farm', async () => {
  await renderFarm({ role: 'owner' });

  await openFarmDetail();

  expect(screen.getByRole('button', { name: 'Delete farm' })).toBeEnabled();
});
