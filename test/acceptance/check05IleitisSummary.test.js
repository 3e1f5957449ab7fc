import { screen, within } from '@testing-library/react-native';
import { openSessionDetail, renderBatches } from '../support/results';

const getFigure = (name) => within(screen.getByRole('button', { name }));

test('Acceptance check 5: ileitis grades 0, 1, 2, 0 show mean 0.75 and prevalence 50%', async () => {
  const pigs = [0, 1, 2, 0].map((ileitisGrade) => ({ scores: { intestine: { ileitisGrade } } }));
  await renderBatches([{ organs: ['intestine'], pigs }]);

  await openSessionDetail();

  expect(getFigure(/^Mean ileitis grade/).getByText('0.75')).toBeVisible();
  expect(getFigure(/^Ileitis/).getByText('50%')).toBeVisible();
});
