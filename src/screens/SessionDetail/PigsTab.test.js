import { screen, waitFor } from '@testing-library/react-native';
import { addPhoto } from '../../../test/support/factories';
import { press } from '../../../test/support/interactions';
import { buildLungPigs, openSessionDetail, renderBatches } from '../../../test/support/results';

async function openPigs(batch, options) {
  const app = await renderBatches([{ organs: ['lung'], ...batch }], options);
  await openSessionDetail();
  await press(/^Pigs/, 'tab');
  await screen.findByRole('checkbox', { name: /^Affected pigs only/ });
  return app;
}

const listPigLabels = () =>
  screen.queryAllByRole('button', { name: /^Pig \d/ }).map(({ props }) => props.accessibilityLabel);

test('a row lists the findings of its pig', async () => {
  const scores = {
    lung: { lobes: [2, 1, 0, 3, 0, 0, 1], pleurisy: 2 },
    heart: { pericarditis: true, severity: 2 },
    liver: { milkSpotBand: 'high' },
  };
  await openPigs({ pigs: [{ scores }] });
  expect(listPigLabels()).toEqual([
    'Pig 1, Pneumonia 7, Pleurisy 2, Pericarditis · Severe, Milk spots >10',
  ]);
});

test('a row tells an unscored organ from a normal one', async () => {
  await openPigs({ organs: ['lung', 'heart'] });
  expect(listPigLabels()).toEqual(['Pig 1, No findings, Not scored: Heart']);
});

test('the list can be narrowed to affected pigs', async () => {
  await openPigs({ pigs: buildLungPigs(1, 3) });
  await press(/^Affected pigs only/, 'checkbox');
  expect(listPigLabels()).toEqual(['Pig 1, Pneumonia 3']);
});

test('only the first screens of a long list are mounted', async () => {
  await openPigs({ pigs: buildLungPigs(0, 300) });
  expect(listPigLabels().length).toBeLessThan(50);
});

test('a pig is deleted after a confirmation', async () => {
  await openPigs({ pigs: buildLungPigs(1, 2) });
  await press('Delete pig 1');
  await press('Delete');
  await waitFor(() => expect(listPigLabels()).toEqual(['Pig 2, No findings']));
});

test('a pig of a completed session cannot be deleted', async () => {
  await openPigs({ status: 'completed' });
  expect(screen.queryByRole('button', { name: 'Delete pig 1' })).toBeNull();
});

test('Retry puts a failed photo back in the upload queue', async () => {
  async function seed(workspace, { pigs }) {
    await addPhoto(workspace, pigs[0]);
    await workspace.database.executeBatch([["UPDATE PhotoFile SET uploadState = 'failed'", []]]);
  }
  await openPigs({}, { seed });
  await press('Retry');
  await waitFor(() => expect(screen.queryByText('1 photo could not be uploaded')).toBeNull());
});

describe('duplicate numbers', () => {
  const lungPig = { pigNo: 5, scores: { lung: { lobes: [1] } } };
  const intestinePig = { pigNo: 5, scores: { intestine: { ileitisGrade: 2 } } };

  test('both pigs are flagged', async () => {
    await openPigs({ pigs: [lungPig, intestinePig] });
    expect(screen.getAllByText('Duplicate number')).toHaveLength(2);
  });

  test('they block Complete', async () => {
    await openPigs({ pigs: [lungPig, intestinePig] });
    expect(screen.getByRole('button', { name: 'Complete' })).toBeDisabled();
  });

  test('Merge joins their organs', async () => {
    await openPigs({ pigs: [lungPig, intestinePig] });
    await press('Merge');
    await press('Merge records');
    await waitFor(() => expect(listPigLabels()).toEqual(['Pig 5, Pneumonia 1, Ileitis 2']));
  });

  test('Merge keeps a score that has reached the server but not this phone', async () => {
    const app = await openPigs({ pigs: [lungPig, intestinePig] }, { isAirplaneMode: false });
    await waitFor(() => expect(app.server.listRows('PigRecord')).toHaveLength(2));
    await app.workspace.syncStore.syncNow();
    const [{ farmId }] = app.server.listRows('Session');
    const [first, second] = app.seeded[0].pigs;
    const syncFields = { updatedAt: new Date().toISOString(), deleted: false };
    const liver = { milkSpotBand: 'none', discoloration: false, abscess: true };
    const heart = { pericarditis: true, myocarditis: false, other: false, severity: 1 };
    app.server.addRows(farmId, {
      LiverScore: [{ pigId: first.id, ...liver, ...syncFields }],
      HeartScore: [{ pigId: second.id, ...heart, ...syncFields }],
    });

    await press('Merge');
    await press('Merge records');

    const expected = ['Pig 5, Pneumonia 1, Ileitis 2, Pericarditis · Mild, Abscess'];
    await waitFor(() => expect(listPigLabels()).toEqual(expected));
  });

  test('Merge is not offered when the same organ was scored twice', async () => {
    await openPigs({ pigs: [lungPig, lungPig] });
    expect(screen.queryByRole('button', { name: 'Merge' })).toBeNull();
  });
});
