import { act, screen } from '@testing-library/react-native';
import { press } from '../../../test/support/interactions';
import { renderCatalogue } from '../../../test/support/renderCatalogue';

async function openFirstIntestineImage() {
  const app = await renderCatalogue();
  await press('Intestine', 'tab');
  await press('Grade 0, Thin wall');
  return app;
}

test('a picture shows the criterion of its grade and its credit', async () => {
  await openFirstIntestineImage();
  expect(screen.getByText('Thin, pliable wall.')).toBeOnTheScreen();
  expect(screen.getByText('Illustration: PluckScore')).toBeOnTheScreen();
});

test('Next opens the following picture of the list', async () => {
  await openFirstIntestineImage();
  await press('Next');
  expect(screen.getByText('Intestine · 2 of 17')).toBeOnTheScreen();
  expect(screen.getByText('Slight thickening or reddening.')).toBeOnTheScreen();
});

test('Previous is disabled on the first picture', async () => {
  await openFirstIntestineImage();
  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
});

test('a picture that is removed while open says so', async () => {
  const app = await openFirstIntestineImage();
  app.server.publishReferenceImages({ removedIds: ['intestine-grade-0'] });
  await act(() => app.workspace.catalogueStore.refresh());
  expect(screen.getByText('This picture was removed')).toBeOnTheScreen();
});
