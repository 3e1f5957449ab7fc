import { screen, waitFor } from '@testing-library/react-native';
import { press, type } from '../../../test/support/interactions';
import { openSessionDetail, renderBatches } from '../../../test/support/results';

const FIELD_LABEL = 'Your conclusion and advice';

let workspace;
let sessionId;

beforeEach(async () => {
  const app = await renderBatches([{}]);
  ({ workspace } = app);
  [{ sessionId }] = app.seeded;
  await openSessionDetail();
  await press('Write conclusion');
});

const getConclusion = async () =>
  (await workspace.sessionRepository.getSession(sessionId)).conclusion;

const failNextWrites = () =>
  jest.spyOn(workspace.database, 'executeBatch').mockRejectedValue(new Error('disk full'));

test('the text is stored while the editor is still open', async () => {
  await type(FIELD_LABEL, 'Vaccinate at weaning.');
  await waitFor(async () => expect(await getConclusion()).toBe('Vaccinate at weaning.'));
});

test('closing at once keeps the text', async () => {
  await type(FIELD_LABEL, ' Check ventilation.\nScore again. ');
  await press('Close');
  expect(await getConclusion()).toBe('Check ventilation.\nScore again.');
});

test('closing without typing keeps a conclusion that arrived meanwhile', async () => {
  await workspace.sessionRepository.saveConclusion(sessionId, 'From a colleague');
  await press('Done');
  expect(await getConclusion()).toBe('From a colleague');
});

test('text over the limit stays in the field, with the reason', async () => {
  await type(FIELD_LABEL, 'a'.repeat(4001));
  await press('Done');
  expect(screen.getByText('Use at most 4,000 characters')).toBeVisible();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('a'.repeat(4001));
});

test('text that failed to save is saved by the next Done', async () => {
  const executeBatch = failNextWrites();
  await type(FIELD_LABEL, 'Worm at entry.');
  await press('Done');
  await screen.findByText(/free storage/);
  executeBatch.mockRestore();
  await press('Done');
  expect(await getConclusion()).toBe('Worm at entry.');
});

test('closing with text that cannot be saved asks first', async () => {
  failNextWrites();
  await type(FIELD_LABEL, 'Worm at entry.');
  await press('Close');
  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('discarding text that cannot be saved closes the editor', async () => {
  await type(FIELD_LABEL, 'a'.repeat(4001));
  await press('Close');
  await press('Discard');
  expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
});
