import { screen, waitFor } from '@testing-library/react-native';
import { addPhoto } from '../../../test/support/factories';
import { press, pressMenuItem } from '../../../test/support/interactions';
import { buildLungPigs, openSessionDetail, renderBatches } from '../../../test/support/results';

async function openBatch(batch = {}, options) {
  const app = await renderBatches([batch], options);
  await openSessionDetail();
  return { ...app.seeded[0], app, workspace: app.workspace };
}

const queryButton = (name) => screen.queryByRole('button', { name });

describe('summary', () => {
  test('a prevalence has its counts and interval', async () => {
    await openBatch({ pigs: buildLungPigs(50, 120) });
    expect(queryButton(/^Pneumonia:/)).toHaveTextContent(/42%50\/12033–51%/);
  });

  test('an organ without scores reads "Not scored"', async () => {
    await openBatch({ organs: ['lung', 'heart'] });
    expect(screen.getByText('Not scored')).toBeVisible();
  });

  test('lungs that are not assessable count for pleurisy only', async () => {
    await openBatch({ pigs: [{ scores: { lung: { lobes: null, pleurisy: 4 } } }] });
    expect(queryButton(/^Pneumonia: Not scored/)).toBeVisible();
    expect(queryButton(/^APP index: 4.00/)).toBeVisible();
  });

  test('a clear change names the previous batch', async () => {
    const previous = { batchId: 'B-2398', status: 'completed', daysAgo: 14 };
    await renderBatches([
      { pigs: buildLungPigs(10, 50) },
      { ...previous, pigs: buildLungPigs(30, 50) },
    ]);
    await openSessionDetail();
    expect(screen.getByText('40 points below B-2398')).toBeVisible();
  });

  test('fewer than 30 pigs get a small-sample note', async () => {
    await openBatch({ pigs: buildLungPigs(1, 29) });
    expect(screen.getByText(/^Small sample/)).toBeVisible();
  });

  test('an organ scored in few pigs of a large session gets its own small-sample note', async () => {
    await openBatch({ pigs: [...buildLungPigs(1, 40), { scores: { heart: {} } }] });
    expect(screen.getByText('1 of 41 pigs scored · small sample')).toBeVisible();
  });

  test('the distribution chart has a text alternative', async () => {
    await openBatch({ pigs: buildLungPigs(1, 3) });
    const name =
      'Pigs by total score. 0: 2 pigs, 1–2: 0 pigs, 3–5: 1 pig, 6–9: 0 pigs, 10+: 0 pigs';
    expect(screen.getByRole('img', { name })).toBeVisible();
  });

  test('a tap on the APP index explains it', async () => {
    await openBatch();
    await press(/^APP index/);
    expect(screen.getByText(/^The pleuropneumonia index/)).toBeVisible();
  });

  test('"All figures" shows those that the card omits', async () => {
    await openBatch({ pigs: buildLungPigs(1, 3) });
    await press('All figures: Lungs');
    expect(screen.getByText('Mean score of affected lungs')).toBeVisible();
  });

  test('two lung methods get a card each', async () => {
    await openBatch({ pigs: [{}, { scores: { lung: { method: 'LOBE_PERCENT' } } }] });
    expect(screen.getAllByRole('heading', { name: 'Lungs' })).toHaveLength(2);
  });

  test('a session without pigs offers to start scoring', async () => {
    await openBatch({ pigs: [] });
    await press('Start scoring');
    expect(await screen.findByRole('button', { name: 'All normal, next' })).toBeVisible();
  });
});

describe('status', () => {
  test('Complete locks the session', async () => {
    await openBatch();
    await press('Complete');
    expect(await screen.findByText('Completed, read-only')).toBeVisible();
  });

  test('Reopen returns it to a draft', async () => {
    await openBatch({ status: 'completed' });
    await press('Reopen');
    expect(await screen.findByRole('button', { name: 'Continue scoring' })).toBeVisible();
  });

  test('a failed change is shown', async () => {
    const { workspace } = await openBatch();
    jest.spyOn(workspace.database, 'executeBatch').mockRejectedValue(new Error('disk full'));
    await press('Complete');
    expect(await screen.findByRole('alert')).toHaveTextContent(/free storage/);
  });

  test('a session of a lost farm can be exported but not changed', async () => {
    const seed = ({ database }) =>
      database.executeBatch([["UPDATE Farm SET accessStatus = 'not_member'", []]]);
    await openBatch({}, { seed });
    expect(queryButton('Export')).toBeEnabled();
    expect(queryButton(/Continue scoring|Complete|More actions|Write conclusion/)).toBeNull();
  });
});

describe('menu', () => {
  test('deleting says what is removed', async () => {
    await openBatch({ pigs: [{}, {}] });
    await pressMenuItem('Delete session');
    expect(await screen.findByText(/^The session and its 2 pigs/)).toBeVisible();
  });

  test('a deleted session leaves Home', async () => {
    await openBatch();
    await pressMenuItem('Delete session');
    await press('Delete');
    await screen.findByRole('button', { name: 'New session' });
    await waitFor(() => expect(screen.queryByText('Oak Hill · B-2417')).toBeNull());
  });

  test('"Edit session" opens the set-up of this session', async () => {
    await openBatch();
    await pressMenuItem('Edit session');
    expect(await screen.findByLabelText('Batch ID')).toHaveDisplayValue('B-2417');
  });

  test('"Next batch" asks for a new batch ID', async () => {
    await openBatch();
    await pressMenuItem('Next batch');
    expect(await screen.findByLabelText('Batch ID')).not.toHaveDisplayValue('B-2417');
  });

  test('a completed session has no "Edit session"', async () => {
    await openBatch({ status: 'completed' });
    await press('More actions');
    await screen.findByRole('menuitem', { name: 'Next batch' });
    expect(screen.queryByRole('menuitem', { name: 'Edit session' })).toBeNull();
  });
});

test('the Photos tab names the pig and organ of each photo', async () => {
  await openBatch({}, { seed: (workspace, { pigs }) => addPhoto(workspace, pigs[0], 'liver') });
  await press('Photos (1)', 'tab');
  expect(await screen.findByRole('button', { name: 'Pig 1, Liver' })).toBeVisible();
});
