import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../support/interactions';
import { openSessionDetail, renderBatches } from '../support/results';

async function openCompletedPig() {
  const pigs = [{ scores: { intestine: { ileitisGrade: 1 } } }];
  const app = await renderBatches([{ status: 'completed', organs: ['intestine'], pigs }]);
  await openSessionDetail();
  await press('Pigs (1)', 'tab');
  await press(/^Pig 1,/);
  await screen.findByRole('radio', { name: 'Ileitis: 1', checked: true });
  return app;
}

test('Acceptance check 7: the fields of a pig in a completed session are locked', async () => {
  await openCompletedPig();

  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(4);
});

test('Acceptance check 7: Reopen makes the fields editable', async () => {
  const { workspace, seeded } = await openCompletedPig();

  await press('Reopen');
  await press('Ileitis: 3', 'radio');

  await waitFor(async () => {
    const pig = await workspace.pigRepository.getPig(seeded[0].pigs[0].id);
    expect(pig.scores.intestine.ileitisGrade).toBe(3);
  });
});
