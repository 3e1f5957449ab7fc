import { addPhoto, createPig, createPigs, createSession } from '../../test/support/factories';
import { editPig, openDevice, setNotes, setScore } from '../../test/support/openDevice';

let device;
let repository;
let sessionId;
beforeEach(async () => {
  device = await openDevice();
  repository = device.pigRepository;
  sessionId = await createSession(device);
});

describe('savePigs', () => {
  test.each([
    { lung: { lobes: [2, 1, 0, 3, 0, 0, 1], pleurisy: 2, scar: true } },
    { lung: { lobes: null, pleurisy: 4 } },
    { lung: { method: 'LOBE_PERCENT', lobes: [1, 0, 0, 0, 33] } },
    { intestine: { ileitisGrade: 2, segment: 'colon' } },
    { heart: { other: true, otherNote: "Valve'; --", severity: 2 } },
    { liver: { milkSpotBand: 'high', abscess: true } },
  ])('stores %j unchanged', async (scores) => {
    const pig = await createPig(device, { sessionId, scores });
    expect(await repository.getPig(pig.id)).toEqual(pig);
  });

  test('is one batch and no query', async () => {
    const before = await createPig(device, { sessionId });
    const executeBatch = jest.spyOn(device.database, 'executeBatch');
    const queryRows = jest.spyOn(device.database, 'queryRows');
    await repository.savePigs({
      changes: [{ before, after: { ...before, notes: 'Torn' } }],
      position: { sessionId, pigId: before.id, pigNo: 1, skippedOrgans: [] },
    });
    expect([executeBatch.mock.calls.length, queryRows.mock.calls.length]).toEqual([1, 0]);
  });

  test('a cleared score is null', async () => {
    const { id } = await createPig(device, { sessionId });
    await setScore(device, id, 'lung', null);
    expect((await repository.getPig(id)).scores.lung).toBeNull();
  });

  test('a cleared score can be set again', async () => {
    const { id } = await createPig(device, { sessionId });
    await setScore(device, id, 'lung', null);
    await setScore(device, id, 'lung', { pleurisy: 3 });
    expect((await repository.getPig(id)).scores.lung.pleurisy).toBe(3);
  });

  test('a new number keeps a note that was written since the pig was read', async () => {
    const before = await createPig(device, { sessionId });
    await setNotes(device, before.id, 'Torn');
    await repository.savePigs({ changes: [{ before, after: { ...before, pigNo: 9 } }] });
    expect(await repository.getPig(before.id)).toMatchObject({ pigNo: 9, notes: 'Torn' });
  });

  test('a deleted pig stays deleted', async () => {
    const pig = await createPig(device, { sessionId });
    await repository.savePigs({ changes: [{ before: pig, after: null }] });
    await repository.savePigs({ changes: [{ before: null, after: pig }] });
    expect(await repository.getPig(pig.id)).toBeNull();
  });

  test('removes a photo that the pig no longer has', async () => {
    const pig = await createPig(device, { sessionId });
    await addPhoto(device, pig);
    await editPig(device, pig.id, (before) => ({ ...before, photos: [] }));
    expect((await repository.getPig(pig.id)).photos).toEqual([]);
  });

  test('stores the position with its skipped organs', async () => {
    const position = { sessionId, pigId: 'unsaved', pigNo: 4, skippedOrgans: ['heart', 'liver'] };
    await repository.savePigs({ changes: [], position });
    expect(await repository.getPosition(sessionId)).toEqual(position);
  });
});

test('lists pigs in numeric order', async () => {
  await createPigs(device, sessionId, [{ pigNo: 10 }, { pigNo: 2 }]);
  expect((await repository.listPigs(sessionId)).map(({ pigNo }) => pigNo)).toEqual([2, 10]);
});

describe('duplicate numbers', () => {
  const createPair = (pigNo, first, second) =>
    createPigs(device, sessionId, [
      { pigNo, ...first },
      { pigNo, ...second },
    ]);
  const LUNG = { scores: { lung: { pleurisy: 2 } } };
  const INTESTINE = { scores: { intestine: { ileitisGrade: 1 } } };

  test('can be merged only when their organs do not overlap', async () => {
    await createPair(1, LUNG, INTESTINE);
    await createPair(2, LUNG, LUNG);
    await createPig(device, { sessionId, pigNo: 3 });
    expect(await repository.listDuplicateNumbers(sessionId)).toMatchObject([
      { pigNo: 1, canMerge: true },
      { pigNo: 2, canMerge: false },
    ]);
  });

  test('cannot be merged when the joined notes would be too long', async () => {
    await createPair(1, { ...LUNG, notes: 'a'.repeat(4000) }, { ...INTESTINE, notes: 'b' });
    expect(await repository.listDuplicateNumbers(sessionId)).toMatchObject([{ canMerge: false }]);
  });

  test('a merge keeps the scores, notes and photos of both', async () => {
    const pigs = await createPair(1, { ...LUNG, notes: 'Torn' }, { ...INTESTINE, notes: 'Red' });
    for (const pig of pigs) await addPhoto(device, pig);
    await repository.mergeDuplicates(sessionId);
    const mergedPigs = await repository.listPigs(sessionId);
    expect(mergedPigs).toMatchObject([
      { scores: { ...LUNG.scores, ...INTESTINE.scores }, photos: [{}, {}] },
    ]);
    expect(mergedPigs[0].notes.split('\n').sort()).toEqual(['Red', 'Torn']);
  });

  test('a merge leaves overlapping pigs alone', async () => {
    await createPair(1, LUNG, LUNG);
    await repository.mergeDuplicates(sessionId);
    expect(await repository.listPigs(sessionId)).toHaveLength(2);
  });
});
