import { when } from 'mobx';
import { openScoring } from '../../test/support/openScoring';

const failNextSave = ({ pigRepository }) =>
  jest
    .spyOn(pigRepository, 'savePigs')
    .mockRejectedValueOnce(new Error('database or disk is full'));

test('a session without a position opens after its highest pig number', async () => {
  const { editor } = await openScoring({ pigs: [{ pigNo: 3 }, { pigNo: 11 }] });
  expect(editor.pigNo).toBe(12);
});

test('a failed save is reported', async () => {
  const { workspace, editor } = await openScoring();
  await workspace.scoringStore.writer.flush();
  failNextSave(workspace);
  editor.setLobeValue('accessory', 2);
  expect(await workspace.scoringStore.writer.flush()).toBe(false);
});

test('the edit of a failed save is stored with the next one', async () => {
  const { workspace, editor, listStoredPigs } = await openScoring();
  await workspace.scoringStore.writer.flush();
  failNextSave(workspace);
  editor.setLobeValue('accessory', 2);
  await workspace.scoringStore.writer.flush();
  editor.toggleFinding('liver', 'abscess');
  expect(await listStoredPigs()).toMatchObject([
    { scores: { lung: { total: 2 }, liver: { abscess: true } } },
  ]);
});

test('"Rest normal, next" keeps a finding that a colleague added to the open pig', async () => {
  const { workspace, editor, advance, listStoredPigs } = await openScoring();
  editor.setLobeValue('accessory', 1);
  const [before] = await listStoredPigs();
  const intestine = { ileitisGrade: 3, segment: 'colon' };
  await workspace.pigRepository.savePigs({
    changes: [{ before, after: { ...before, scores: { ...before.scores, intestine } } }],
  });
  await when(() => editor.getScore('intestine') !== null);
  advance();
  expect(await listStoredPigs()).toMatchObject([{ scores: { intestine } }]);
});

test('a tap on a pig that a colleague deleted stores it again', async () => {
  const { workspace, editor, listStoredPigs } = await openScoring();
  editor.setLobeValue('accessory', 1);
  const [pig] = await listStoredPigs();
  await workspace.pigRepository.deletePig(pig.id);
  await when(() => editor.pigCount === 0);
  editor.setLobeValue('cranialLeft', 2);
  expect(await listStoredPigs()).toMatchObject([{ pigNo: 1, scores: { lung: { total: 3 } } }]);
});

test('correcting one pig leaves the position in the batch unchanged', async () => {
  const { workspace, sessionId, listStoredPigs } = await openScoring({ pigs: [{}, {}] });
  const [firstPig] = await listStoredPigs();
  await workspace.scoringStore.open({ sessionId, pigId: firstPig.id });
  workspace.scoringStore.scoring.editor.setLobeValue('accessory', 1);
  await listStoredPigs();
  expect(await workspace.pigRepository.getPosition(sessionId)).toMatchObject({ pigNo: 3 });
});

describe('a pig whose scores have not been pulled yet', () => {
  const pigs = [{ scores: {} }];

  test('is not deleted by opening it', async () => {
    const { workspace, sessionId, listStoredPigs } = await openScoring({ pigs });
    const [pig] = await listStoredPigs();
    await workspace.scoringStore.open({ sessionId, pigId: pig.id });
    expect(await listStoredPigs()).toHaveLength(1);
  });

  test('is not deleted by passing it', async () => {
    const { cursor, advance, listStoredPigs } = await openScoring({ pigs });
    await cursor.goToPreviousPig();
    await advance('goToNextPig');
    expect(await listStoredPigs()).toHaveLength(1);
  });
});

test('scoring opens although its target cannot be saved', async () => {
  const { workspace, sessionId } = await openScoring();
  jest.spyOn(workspace.userStorage, 'setJson').mockRejectedValueOnce(new Error('disk is full'));
  await workspace.scoringStore.open({ sessionId });
  expect(workspace.scoringStore.scoring.editor.pigNo).toBe(1);
});
