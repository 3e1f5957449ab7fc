import { screen } from '@testing-library/react-native';
import { press, selectOption } from './interactions';
import { renderApp } from './renderApp';

test('selectOption picks an option by its label', async () => {
  await renderApp();
  await press('Settings', 'tab');

  await selectOption('Language', 'Deutsch');

  expect(await screen.findByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
});
