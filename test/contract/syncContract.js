import { randomUUID } from 'node:crypto';

import { buildFarm, EARLIER, LATER, pushFarm, toTombstone } from './wireRows';

const createResult = (fields) => ({ accepted: [], superseded: [], rejected: [], ...fields });

export function defineSyncTests({ registerUser }) {
  let owner;
  beforeAll(async () => {
    owner = await registerUser();
  });

  test('a first push creates the farm and accepts every row', async () => {
    const { push, tables, farm, session, pig, photo } = buildFarm(owner);

    expect(await push(tables)).toEqual({
      results: {
        Farm: createResult({ accepted: [farm.id] }),
        Session: createResult({ accepted: [session.id] }),
        PigRecord: createResult({ accepted: [pig.id] }),
        LiverScore: createResult({ accepted: [pig.id] }),
        Photo: createResult({ accepted: [photo.id] }),
      },
      previousSyncVersion: 0,
      syncVersion: 5,
      hasServerChanges: false,
    });
  });

  test('the farm list holds the fields, version and members of a farm', async () => {
    const { farm, syncVersion } = await pushFarm(owner);
    const { id: userId, name, email, organisation } = owner.user;

    expect((await owner.api.listFarms()).farms).toContainEqual({
      ...farm,
      accessStatus: 'active',
      syncVersion,
      members: [{ userId, name, email, organisation, role: 'owner' }],
    });
  });

  test('a pull returns the rows as they were pushed', async () => {
    const { pull, session, pig, score, photo, syncVersion } = await pushFarm(owner);

    expect(await pull()).toEqual({
      epoch: expect.any(String),
      tables: {
        Session: [session],
        SessionConclusion: [],
        PigRecord: [pig],
        LiverScore: [score],
        Photo: [photo],
      },
      cursor: syncVersion,
      hasMore: false,
    });
  });

  test('a pull returns a row pushed after its cursor, however old the edit is', async () => {
    const { push, pull, pig, syncVersion } = await pushFarm(owner);
    const offlinePig = { ...pig, id: randomUUID(), pigNo: 2, updatedAt: EARLIER };

    await push({ PigRecord: [offlinePig] });

    expect((await pull(syncVersion)).tables.PigRecord).toEqual([offlinePig]);
  });

  test('a pull ends before a push that would exceed the page size', async () => {
    const { push, pull, pig } = await pushFarm(owner);
    await push({ PigRecord: Array.from({ length: 2500 }, () => ({ ...pig, id: randomUUID() })) });

    const firstPage = await pull();
    const secondPage = await pull(firstPage.cursor);

    expect(firstPage).toMatchObject({ tables: { PigRecord: [pig] }, hasMore: true });
    expect(secondPage.tables.PigRecord).toHaveLength(2500);
  });

  test('a repeated push changes nothing', async () => {
    const { push, pig, syncVersion } = await pushFarm(owner);

    expect(await push({ PigRecord: [pig] })).toMatchObject({
      results: { PigRecord: createResult({ superseded: [pig] }) },
      syncVersion,
    });
  });

  test('a newer edit replaces the stored row', async () => {
    const { push, pull, score } = await pushFarm(owner);
    const editedScore = { ...score, milkSpotBand: 'high', updatedAt: LATER };

    await push({ LiverScore: [editedScore] });

    expect((await pull()).tables.LiverScore).toEqual([editedScore]);
  });

  test('an older edit is answered with the stored row', async () => {
    const { push, score } = await pushFarm(owner);

    const { results } = await push({
      LiverScore: [{ ...score, milkSpotBand: 'high', updatedAt: EARLIER }],
    });

    expect(results.LiverScore).toEqual(createResult({ superseded: [score] }));
  });

  test('a deleted pig leaves tombstones without content', async () => {
    const { push, pull, pig } = await pushFarm(owner);

    await push({ PigRecord: [toTombstone(pig)] });

    const { tables } = await pull();
    expect(tables.PigRecord).toEqual([toTombstone({ id: pig.id, sessionId: pig.sessionId })]);
    expect(tables.LiverScore).toEqual([toTombstone({ pigId: pig.id }, expect.any(String))]);
  });

  test('a later edit does not revive a deleted pig', async () => {
    const { push, pig } = await pushFarm(owner);
    await push({ PigRecord: [toTombstone(pig, EARLIER)] });

    const { results } = await push({ PigRecord: [{ ...pig, updatedAt: LATER }] });

    expect(results.PigRecord.superseded).toMatchObject([{ id: pig.id, deleted: true }]);
  });

  describe('a merged pig', () => {
    async function setUpMerge() {
      const farm = await pushFarm(owner);
      const survivor = { ...farm.pig, id: randomUUID(), notes: 'Torn' };
      await farm.push({ PigRecord: [survivor] });
      const merge = (pig = farm.pig, mergedIntoId = survivor.id) =>
        farm.push({ PigRecord: [{ ...toTombstone(pig), mergedIntoId }] });
      const pullLiveRows = async (table) =>
        (await farm.pull()).tables[table].filter((row) => !row.deleted);
      return { ...farm, survivor, merge, pullLiveRows };
    }

    test('has a tombstone that names its survivor', async () => {
      const { pig, survivor, merge, pull } = await setUpMerge();

      await merge();

      expect((await pull()).tables.PigRecord).toContainEqual(
        toTombstone({ id: pig.id, sessionId: pig.sessionId, mergedIntoId: survivor.id }),
      );
    });

    test.each(['LiverScore', 'Photo'])('gives its %s to the survivor', async (table) => {
      const { survivor, merge, pullLiveRows } = await setUpMerge();

      await merge();

      expect(await pullLiveRows(table)).toMatchObject([{ pigId: survivor.id }]);
    });

    test('gives a late note to the survivor', async () => {
      const { pig, push, merge, pullLiveRows } = await setUpMerge();
      await merge();

      await push({ PigRecord: [{ ...pig, notes: 'Pale', updatedAt: LATER }] });

      expect(await pullLiveRows('PigRecord')).toMatchObject([{ notes: 'Torn\nPale' }]);
    });

    test('gives a late score to the last survivor of successive merges', async () => {
      const { score, survivor, push, merge, pullLiveRows } = await setUpMerge();
      const lastSurvivor = { ...survivor, id: randomUUID() };
      await push({ PigRecord: [lastSurvivor] });
      await merge();
      await merge(survivor, lastSurvivor.id);

      await push({ LiverScore: [{ ...score, milkSpotBand: 'high', updatedAt: LATER }] });

      expect(await pullLiveRows('LiverScore')).toMatchObject([
        { pigId: lastSurvivor.id, milkSpotBand: 'high' },
      ]);
    });

    test('gives nothing to a pig of another farm', async () => {
      const { merge } = await setUpMerge();
      const otherFarm = await pushFarm(owner);

      await merge(undefined, otherFarm.pig.id);

      expect((await otherFarm.pull()).tables.Photo).toEqual([otherFarm.photo]);
    });

    test('is deleted if it names itself as the survivor', async () => {
      const { pig, merge, pullLiveRows } = await setUpMerge();

      await merge(pig, pig.id);

      expect(await pullLiveRows('LiverScore')).toEqual([]);
    });
  });

  test('a deleted session that has a live pig is restored as a draft', async () => {
    const { push, session } = await pushFarm(owner);

    const { results } = await push({ Session: [toTombstone(session)] });

    expect(results.Session.superseded).toEqual([
      { ...session, status: 'draft', updatedAt: '2026-03-02T10:00:00.001Z' },
    ]);
  });

  describe('the conclusion of a deleted session', () => {
    async function setUpConclusion() {
      const { push, pull, session, pig } = await pushFarm(owner);
      const conclusion = {
        sessionId: session.id,
        text: 'Deworm',
        updatedAt: LATER,
        deleted: false,
      };
      return {
        pushConclusion: () => push({ SessionConclusion: [conclusion] }),
        deleteSession: () =>
          push({ Session: [toTombstone(session)], PigRecord: [toTombstone(pig)] }),
        pullConclusions: async () => (await pull()).tables.SessionConclusion,
      };
    }

    test('is deleted with it', async () => {
      const { pushConclusion, deleteSession, pullConclusions } = await setUpConclusion();

      await pushConclusion();
      await deleteSession();

      expect(await pullConclusions()).toMatchObject([{ deleted: true }]);
    });

    test('is kept if it arrives after the deletion', async () => {
      const { pushConclusion, deleteSession, pullConclusions } = await setUpConclusion();

      await deleteSession();
      await pushConclusion();

      expect(await pullConclusions()).toMatchObject([{ text: 'Deworm', deleted: false }]);
    });
  });

  test.each([
    ['timestamp_in_future', { updatedAt: '2999-01-01T00:00:00.000Z' }],
    ['parent_missing', { sessionId: randomUUID() }],
  ])('a row rejected with %s does not block the others', async (code, fields) => {
    const { push, pig } = await pushFarm(owner);
    const invalidPig = { ...pig, id: randomUUID(), ...fields };

    const { results } = await push({ PigRecord: [invalidPig, { ...pig, updatedAt: LATER }] });

    expect(results.PigRecord).toEqual(
      createResult({ accepted: [pig.id], rejected: [{ id: invalidPig.id, code }] }),
    );
  });

  test('a row of another farm is rejected', async () => {
    const { pig } = await pushFarm(owner);
    const { push } = await pushFarm(owner);

    const { results } = await push({ PigRecord: [{ ...pig, updatedAt: LATER }] });

    expect(results.PigRecord.rejected).toEqual([{ id: pig.id, code: 'wrong_farm' }]);
  });

  test('a push of more than 2,500 rows is refused', async () => {
    const { push, pig } = await pushFarm(owner);

    await expect(push({ PigRecord: Array(2501).fill(pig) })).rejects.toMatchObject({
      status: 413,
      code: 'too_many_rows',
    });
  });

  test('a stranger can neither pull nor push', async () => {
    const { push, pull, pig } = await pushFarm(owner);
    const stranger = await registerUser();
    const expectedError = { status: 403, code: 'not_member' };

    await expect(pull(0, stranger)).rejects.toMatchObject(expectedError);
    await expect(push({ PigRecord: [pig] }, stranger)).rejects.toMatchObject(expectedError);
  });
}
