import { openScoring } from '../../../test/support/openScoring';

test('every tap is saved without advancing', async () => {
  const { editor, listStoredPigs } = await openScoring();
  editor.setLobeValue('middleRight', 3);
  const [pig] = await listStoredPigs();
  expect(pig.scores.lung.lobes.middleRight).toBe(3);
});

test('an untouched organ is stored as null', async () => {
  const { editor, listStoredPigs } = await openScoring();
  editor.toggleFinding('liver', 'abscess');
  const [pig] = await listStoredPigs();
  expect(pig.scores).toMatchObject({ lung: null, intestine: null, heart: null });
});

test('a pig whose only organ is marked "Not scored" is removed', async () => {
  const { editor, listStoredPigs } = await openScoring();
  editor.setLobeValue('accessory', 1);
  editor.toggleSkipped('lung');
  expect(await listStoredPigs()).toEqual([]);
});

test('a pig that is scored again after it was removed gets a new id', async () => {
  const { editor, listStoredPigs } = await openScoring();
  editor.setLobeValue('accessory', 1);
  const [removedPig] = await listStoredPigs();
  editor.toggleSkipped('lung');
  editor.setLobeValue('accessory', 2);
  const [pig] = await listStoredPigs();
  expect(pig.id).not.toBe(removedPig.id);
});

test('scoring an organ removes its "Not scored" mark', async () => {
  const { editor } = await openScoring();
  editor.toggleSkipped('heart');
  editor.toggleFinding('heart', 'pericarditis');
  expect(editor.skippedOrgans).toEqual([]);
});

test('a note alone stores the pig', async () => {
  const { editor, listStoredPigs } = await openScoring();
  editor.setNotes(' Condemned ');
  expect(await listStoredPigs()).toMatchObject([{ notes: 'Condemned' }]);
});

test('scoring a lobe makes the lobes assessable again', async () => {
  const { editor } = await openScoring();
  editor.toggleLobesAssessable();
  editor.setLobeValue('caudalLeft', 2);
  expect(editor.getScore('lung').total).toBe(2);
});

test('heart severity 0 clears the findings', async () => {
  const { editor } = await openScoring();
  editor.toggleFinding('heart', 'myocarditis');
  editor.setHeartSeverity(0);
  expect(editor.getScore('heart')).toMatchObject({ myocarditis: false, severity: 0 });
});

test('a number that another pig has is refused', async () => {
  const { editor } = await openScoring({ pigs: [{ pigNo: 5 }] });
  expect(() => editor.setPigNumber(5)).toThrow('pigNo 5 is already used');
});

test('a completed session accepts no edit', async () => {
  const { editor, listStoredPigs } = await openScoring({ status: 'completed' });
  editor.setLobeValue('accessory', 1);
  expect(await listStoredPigs()).toEqual([]);
});
