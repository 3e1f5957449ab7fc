import { screen } from '@testing-library/react-native';
import { press } from '../support/interactions';
import { renderCatalogue } from '../support/renderCatalogue';

test('Acceptance check 9: downloaded liver images and captions display offline', async () => {
  const app = await renderCatalogue();
  await app.setAirplaneMode(true);
  await app.restart();

  await press('Catalogue', 'tab');
  await press('Liver', 'tab');
  await press('7 spots, Milk spots 1–10');

  const { uri } = (await screen.findByLabelText('Milk spots 1–10')).props.source;
  expect(await app.platform.files.getSize(uri.replace('file://', ''))).toBe(64);
  expect(screen.getByText(/^Each white, net-like scar with a blurred edge/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Image available after sync')).toBeNull();
});
