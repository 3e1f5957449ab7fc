import { TABLES } from '../../src/database/syncedTables';
import { createPig } from '../support/factories';
import { setNotes, setScore, syncInOrder } from '../support/openDevice';
import { openTeam, runDuringSync } from '../support/openTeam';

const YEAR_MS = 365 * 24 * 3600 * 1000;

let server, owner, member, farmId, sessionId, pigId;
beforeEach(async () => ({ server, owner, member, farmId, sessionId, pigId } = await openTeam()));

const syncBoth = () => syncInOrder(owner, member, owner);
const getPig = (device) => device.pigRepository.getPig(pigId);
const getSession = (device) => device.sessionRepository.getSession(sessionId);

describe('two phones edit one record', () => {
  test('scores of different organs both survive', async () => {
    await setScore(owner, pigId, 'heart', { pericarditis: true });
    await setScore(member, pigId, 'liver', { abscess: true });
    await syncBoth();
    expect((await getPig(owner)).scores).toMatchObject({
      heart: { pericarditis: true },
      liver: { abscess: true },
    });
  });

  test.each(['owner', 'member'])('the later score of one organ wins (later: %s)', async (role) => {
    const [earlier, later] = role === 'owner' ? [member, owner] : [owner, member];
    await setScore(earlier, pigId, 'lung', { pleurisy: 1 });
    later.clock.errorMs = 1000;
    await setScore(later, pigId, 'lung', { pleurisy: 4 });
    await syncBoth();
    expect((await getPig(earlier)).scores.lung.pleurisy).toBe(4);
  });

  test('an edit of the session does not erase the conclusion', async () => {
    await owner.sessionRepository.saveConclusion(sessionId, 'Vaccinate');
    await member.sessionRepository.updateSession(sessionId, { batchId: 'B-1' });
    await syncBoth();
    expect(await getSession(owner)).toMatchObject({ conclusion: 'Vaccinate', batchId: 'B-1' });
  });

  test('a pig scored offline joins a session that was completed with another method', async () => {
    await owner.sessionRepository.updateSession(sessionId, { status: 'completed' });
    const pig = await createPig(member, { sessionId, scores: { lung: { method: 'LOBE7_0_5' } } });
    await syncBoth();
    expect(await owner.pigRepository.getPig(pig.id)).toEqual(pig);
  });
});

describe('two phones create pig 5', () => {
  beforeEach(async () => {
    await createPig(owner, { sessionId, pigNo: 5, scores: { lung: { pleurisy: 2 } } });
    await createPig(member, { sessionId, pigNo: 5, scores: { intestine: { ileitisGrade: 1 } } });
    await syncBoth();
  });

  test('both survive and are flagged', async () => {
    expect(await owner.pigRepository.listDuplicateNumbers(sessionId)).toMatchObject([
      { pigNo: 5, pigIds: [expect.any(String), expect.any(String)] },
    ]);
  });

  test('a merge on both phones leaves one pig with both scores', async () => {
    await owner.pigRepository.mergeDuplicates(sessionId);
    await member.pigRepository.mergeDuplicates(sessionId);
    await syncBoth();
    expect(await owner.pigRepository.listPigs(sessionId)).toMatchObject([
      { pigNo: 1 },
      { pigNo: 5, scores: { lung: { pleurisy: 2 }, intestine: { ileitisGrade: 1 } } },
    ]);
  });
});

describe('deletions', () => {
  test('a deleted pig is not revived by a later edit', async () => {
    await owner.pigRepository.deletePig(pigId);
    member.clock.errorMs = 1000;
    await setNotes(member, pigId, 'Torn');
    await setScore(member, pigId, 'heart', {});
    await syncBoth();
    expect([await getPig(member), await member.countPending()]).toEqual([null, 0]);
  });

  test.each(['owner', 'member'])(
    'a score that was cleared and purged can be set again with a slow clock (by the %s)',
    async (role) => {
      await setScore(owner, pigId, 'lung', null);
      await syncBoth();
      const device = { owner, member }[role];
      device.clock.errorMs = -YEAR_MS;
      await setScore(device, pigId, 'lung', { pleurisy: 2 });
      await syncBoth();
      expect((await getPig(owner)).scores.lung).toMatchObject({ pleurisy: 2 });
    },
  );

  test('both phones purge a deleted session', async () => {
    await owner.sessionRepository.saveConclusion(sessionId, 'Vaccinate');
    await owner.sessionRepository.deleteSession(sessionId);
    await syncBoth();
    const tableNames = Object.keys(TABLES).filter((name) => name !== 'Farm');
    const rowCounts = await Promise.all(
      [owner, member].flatMap((device) => tableNames.map(device.countRows)),
    );
    expect(new Set(rowCounts)).toEqual(new Set([0]));
  });

  test.each(['deletion', 'pig'])(
    'a colleague’s unknown pig restores a deleted session (first to sync: %s)',
    async (first) => {
      await owner.sessionRepository.deleteSession(sessionId);
      await createPig(member, { sessionId });
      await syncInOrder(...(first === 'pig' ? [member, owner] : [owner, member, owner]));
      expect(await getSession(owner)).toMatchObject({ status: 'draft', pigCount: 1 });
    },
  );

  test('a pig saved while its session’s deletion is being pulled survives', async () => {
    await owner.sessionRepository.deleteSession(sessionId);
    await owner.sync();
    await runDuringSync({ server, device: member, operation: 'pullChanges' }, () =>
      createPig(member, { sessionId }),
    );
    await syncInOrder(member, owner);
    expect(await getSession(owner)).toMatchObject({ pigCount: 1 });
  });

  test('scoring goes on in a session that a colleague has deleted', async () => {
    const nextPig = { ...(await getPig(member)), id: member.platform.createUuid(), pigNo: 2 };
    member.isScoring = true;
    await owner.sessionRepository.deleteSession(sessionId);
    await syncBoth();
    await member.pigRepository.savePigs({ changes: [{ before: null, after: nextPig }] });
    await syncInOrder(member, owner);
    expect(await owner.pigRepository.listPigs(sessionId)).toEqual([nextPig]);
  });
});

describe.each([
  ['ahead', YEAR_MS],
  ['behind', -YEAR_MS],
])('a phone whose clock is a year %s', (_, errorMs) => {
  beforeEach(async () => {
    owner.clock.errorMs = errorMs;
    await setNotes(owner, pigId, 'Wrong clock');
    await syncInOrder(owner, member);
  });

  test('syncs its edit', async () => {
    expect((await getPig(member)).notes).toBe('Wrong clock');
  });

  test('lets a colleague correct its row', async () => {
    await setNotes(member, pigId, 'Corrected');
    await syncInOrder(member, owner);
    expect((await getPig(owner)).notes).toBe('Corrected');
  });

  test('uses the server’s time for its next edit', async () => {
    const { id } = await createPig(owner, { sessionId });
    await owner.sync();
    const { updatedAt } = server.listRows('PigRecord', farmId).find((row) => row.id === id);
    expect(Math.abs(Date.parse(updatedAt) - Date.now())).toBeLessThan(30_000);
  });
});
