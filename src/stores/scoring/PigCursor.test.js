import fc from 'fast-check';
import { openScoring } from '../../../test/support/openScoring';
import { LOBE_CODES } from '../../domain/lungMethods';
import { ORGANS } from '../../domain/organs';
import { listScoredOrgans } from '../../domain/pigs';

describe('advancing', () => {
  test('the ids of pigs sort in the order of their entry', async () => {
    const { advance, listStoredPigs } = await openScoring();
    for (let count = 0; count < 10; count += 1) advance();
    const ids = (await listStoredPigs()).map((pig) => pig.id);
    expect(ids).toHaveLength(10);
    expect([...ids].sort()).toEqual(ids);
  });

  test('"All normal, next" records the organs of the session and no others', async () => {
    const { advance, listStoredPigs } = await openScoring({ organs: ['lung', 'liver'] });
    advance();
    expect((await listStoredPigs()).map(listScoredOrgans)).toEqual([['lung', 'liver']]);
  });

  test('"Rest normal, next" leaves an organ marked "Not scored" null', async () => {
    const { editor, advance, listStoredPigs } = await openScoring();
    editor.toggleSkipped('heart');
    advance();
    expect((await listStoredPigs()).map(listScoredOrgans)).toEqual([
      ['lung', 'intestine', 'liver'],
    ]);
  });

  test('"Next pig" leaves untouched organs null', async () => {
    const { editor, advance, listStoredPigs } = await openScoring();
    editor.setLobeValue('cranialLeft', 1);
    advance('goToNextPig');
    expect((await listStoredPigs()).map(listScoredOrgans)).toEqual([['lung']]);
  });

  test('"Next pig" on a blank pig skips its number', async () => {
    const { advance, listStoredPigs } = await openScoring();
    advance('goToNextPig');
    advance();
    expect(await listStoredPigs()).toMatchObject([{ pigNo: 2 }]);
  });

  test('a missed pig keeps none of its scores', async () => {
    const { editor, advance, listStoredPigs } = await openScoring();
    editor.setLobeValue('cranialLeft', 1);
    advance('skipPig');
    expect(await listStoredPigs()).toEqual([]);
  });

  test('a second advance at the same moment is ignored', async () => {
    const { editor, cursor } = await openScoring();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    cursor.fillNormalAndAdvance();
    cursor.fillNormalAndAdvance();
    expect(editor.pigNo).toBe(2);
  });

  test('the next number skips numbers in use', async () => {
    const { editor, advance } = await openScoring({ pigs: [{ pigNo: 4 }] });
    editor.setPigNumber(3);
    advance();
    expect(editor.pigNo).toBe(5);
  });

  test('each pig starts on the first organ', async () => {
    const { editor, advance } = await openScoring();
    editor.selectOrgan('liver');
    advance();
    expect(editor.activeOrgan).toBe('lung');
  });

  test('the phone vibrates', async () => {
    const { workspace, advance } = await openScoring();
    advance();
    expect(workspace.platform.records.hapticCount).toBe(1);
  });
});

describe('the previous pig', () => {
  test('shows its stored scores', async () => {
    const { editor, cursor } = await openScoring({
      pigs: [{ scores: { lung: { pleurisy: 2 } } }],
    });
    await cursor.goToPreviousPig();
    expect(editor.getScore('lung').pleurisy).toBe(2);
  });

  test('keeps its unscored organs null when the vet moves on', async () => {
    const { cursor, advance, listStoredPigs } = await openScoring({
      pigs: [{ scores: { lung: {} } }],
    });
    await cursor.goToPreviousPig();
    await advance();
    expect((await listStoredPigs()).map(listScoredOrgans)).toEqual([['lung']]);
  });

  test('leads back to the half-scored pig that was left', async () => {
    const { editor, cursor, advance } = await openScoring({ pigs: [{}] });
    editor.setLobeValue('accessory', 4);
    await cursor.goToPreviousPig();
    await advance();
    expect([editor.pigNo, editor.getScore('lung').total]).toEqual([2, 4]);
  });
});

describe('Undo', () => {
  test('takes back one tap', async () => {
    const { editor, cursor, listStoredPigs } = await openScoring();
    editor.setLobeValue('cranialLeft', 1);
    editor.setLobeValue('cranialRight', 3);
    cursor.undo();
    expect(await listStoredPigs()).toMatchObject([{ scores: { lung: { total: 1 } } }]);
  });

  test('returns to the pig before an advance, without the normal scores it added', async () => {
    const { editor, cursor, advance, listStoredPigs } = await openScoring();
    editor.setLobeValue('cranialLeft', 1);
    advance();
    await cursor.undo();
    expect(editor.pigNo).toBe(1);
    expect((await listStoredPigs()).map(listScoredOrgans)).toEqual([['lung']]);
  });

  test('takes back a whole note at once', async () => {
    const { editor, cursor } = await openScoring();
    editor.setNotes('T');
    editor.setNotes('Torn');
    cursor.undo();
    expect(editor.notes).toBeNull();
  });

  test('keeps a finding that a colleague added in the meantime', async () => {
    const { workspace, editor, cursor, advance, listStoredPigs } = await openScoring({
      organs: ['lung'],
    });
    advance();
    const [before] = await listStoredPigs();
    const intestine = { ileitisGrade: 2, segment: 'ileum' };
    const after = { ...before, scores: { ...before.scores, intestine } };
    await workspace.pigRepository.savePigs({ changes: [{ before, after }] });
    await cursor.undo();
    expect(editor.pigNo).toBe(1);
    expect(await listStoredPigs()).toMatchObject([{ scores: { lung: null, intestine } }]);
  });

  test('restores the stored pigs after each action of any sequence', async () => {
    const action = fc.oneof(
      fc.tuple(fc.constantFrom(...LOBE_CODES), fc.nat(4)).map(
        (lobe) =>
          ({ editor }) =>
            editor.setLobeValue(...lobe),
      ),
      fc.constantFrom(...ORGANS).map(
        (organ) =>
          ({ editor }) =>
            editor.toggleSkipped(organ),
      ),
      fc.constantFrom('fillNormalAndAdvance', 'goToNextPig', 'skipPig').map(
        (method) =>
          ({ advance }) =>
            advance(method),
      ),
      fc.constant(({ cursor, advance }) =>
        cursor.hasPreviousPig ? cursor.goToPreviousPig() : advance(),
      ),
    );
    const property = fc.asyncProperty(
      fc.array(action, { maxLength: 25, size: 'max' }),
      async (actions) => {
        const scoring = await openScoring();
        const readState = async () => ({
          pigNo: scoring.editor.pigNo,
          pigs: (await scoring.listStoredPigs()).map(({ pigNo, scores }) => ({ pigNo, scores })),
        });
        const states = [];
        for (const runAction of actions) {
          states.push(await readState());
          await runAction(scoring);
        }
        for (const expectedState of states.reverse()) {
          await scoring.cursor.undo();
          expect(await readState()).toEqual(expectedState);
        }
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 30 });
  });
});
