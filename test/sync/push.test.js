import { ApiError } from '../../src/api/ApiError';
import { createFarm, createPig, createPigs, createSession } from '../support/factories';
import { setNotes, setScore } from '../support/openDevice';
import {
  FOUR_ORGANS,
  listPushedTables,
  openTeam,
  openUnsyncedSession,
  repeatPig,
  runDuringSync,
} from '../support/openTeam';

const listRowCounts = (server) =>
  listPushedTables(server).map((tables) => Object.values(tables).flat().length);

describe('requests', () => {
  test('a sync with nothing changed is one request', async () => {
    const { server, owner } = await openTeam();
    await owner.sync();
    expect(server.requests).toHaveLength(1);
  });

  test('a phone does not download its own rows', async () => {
    const { server, owner, sessionId } = await openTeam();
    await createPig(owner, { sessionId });
    await owner.sync();
    await owner.sync();
    expect(server.listRequests('pullChanges')).toEqual([]);
  });

  test('a push does not skip a colleague’s earlier rows', async () => {
    const { owner, member, sessionId } = await openTeam();
    await createPig(member, { sessionId });
    await member.sync();
    await createPig(owner, { sessionId });
    await owner.sync();
    expect(await owner.pigRepository.listPigs(sessionId)).toHaveLength(3);
  });

  test('only changed rows are sent', async () => {
    const { server, owner, pigId } = await openTeam();
    await setScore(owner, pigId, 'liver', { abscess: true });
    await owner.sync();
    expect(listPushedTables(server).map(Object.keys)).toEqual([['LiverScore']]);
  });

  test('saving a session unchanged leaves nothing to send', async () => {
    const { owner, sessionId } = await openTeam();
    const session = await owner.sessionRepository.getSession(sessionId);
    await owner.sessionRepository.updateSession(sessionId, session);
    expect(await owner.countPending()).toBe(0);
  });
});

describe('batches', () => {
  test('hold about 500 rows, and never split a pig from its scores', async () => {
    const { server, device, sessionId } = await openUnsyncedSession();
    await createPigs(device, sessionId, repeatPig(200, FOUR_ORGANS));
    await device.sync();
    expect(listRowCounts(server)).toEqual([502, 500]);
  });

  test('are small during scoring', async () => {
    const { server, owner, sessionId } = await openTeam();
    await createPigs(owner, sessionId, repeatPig(30, FOUR_ORGANS));
    owner.isScoring = true;
    await owner.sync();
    expect(listRowCounts(server)).toEqual([100, 50]);
  });

  test('send a deleted session after all of its pigs', async () => {
    const { server, owner, sessionId } = await openTeam();
    await createPigs(owner, sessionId, repeatPig(599));
    await owner.sessionRepository.deleteSession(sessionId);
    await owner.sync();
    expect(listPushedTables(server).map(Object.keys)).toEqual([
      ['PigRecord'],
      ['PigRecord', 'Session'],
    ]);
  });

  test.each([
    ['a timeout', new ApiError('timeout')],
    ['a 413', new ApiError('invalid', { status: 413 })],
  ])('are halved after %s', async (_, error) => {
    const { server, owner, sessionId } = await openTeam();
    await createPigs(owner, sessionId, repeatPig(100, FOUR_ORGANS));
    jest.spyOn(owner.api, 'pushChanges').mockRejectedValueOnce(error);
    await expect(owner.sync()).rejects.toBe(error);
    await owner.sync();
    expect(listRowCounts(server)).toEqual([250, 250]);
  });
});

describe('a rejected row', () => {
  async function rejectPig() {
    const team = await openTeam();
    const [rejectedPig] = await createPigs(team.owner, team.sessionId, [
      { scores: {}, notes: 'Torn' },
      {},
    ]);
    team.server.rejectRow(rejectedPig.id);
    await team.owner.sync();
    return { ...team, rejectedPig };
  }

  test('does not block the others', async () => {
    const { server, farmId } = await rejectPig();
    expect(server.listRows('PigRecord', farmId)).toHaveLength(2);
  });

  test('stays pending, with its reason', async () => {
    const { owner } = await rejectPig();
    expect(await owner.countPending()).toBe(1);
    expect((await owner.listProblems()).rejections).toMatchObject([
      { recordTable: 'PigRecord', pigNo: 2, batchId: 'B-2417', code: 'invalid_row' },
    ]);
  });

  test('is retried at the next sync', async () => {
    const { server, owner, rejectedPig } = await rejectPig();
    server.acceptRow(rejectedPig.id);
    await owner.sync();
    expect(await owner.countPending()).toBe(0);
  });
});

describe('while a push is in flight', () => {
  async function runDuringPush(action) {
    const team = await openTeam();
    const { server, owner, member, pigId } = team;
    await setNotes(owner, pigId, 'First');
    await runDuringSync({ server, device: owner, operation: 'pushChanges' }, () => action(team));
    await owner.sync();
    await member.sync();
    return member.pigRepository.getPig(pigId);
  }

  test('an edit survives', async () => {
    const pig = await runDuringPush(({ owner, pigId }) => setNotes(owner, pigId, 'Second'));
    expect(pig.notes).toBe('Second');
  });

  test('a deletion survives', async () => {
    expect(
      await runDuringPush(({ owner, pigId }) => owner.pigRepository.deletePig(pigId)),
    ).toBeNull();
  });

  test('an edit survives a superseded result', async () => {
    const { server, owner, pigId } = await openTeam();
    await setNotes(owner, pigId, 'First');
    server.dropResponse('pushChanges');
    await expect(owner.sync()).rejects.toMatchObject({ kind: 'offline' });
    await runDuringSync({ server, device: owner, operation: 'pushChanges' }, () =>
      setNotes(owner, pigId, 'Second'),
    );
    expect((await owner.pigRepository.getPig(pigId)).notes).toBe('Second');
  });

  test('the deletion of a session that is partly sent survives', async () => {
    const { server, device, farmId, sessionId } = await openUnsyncedSession();
    await createPigs(device, sessionId, repeatPig(150, FOUR_ORGANS));
    await runDuringSync({ server, device, operation: 'pushChanges' }, () =>
      device.sessionRepository.deleteSession(sessionId),
    );
    await device.sync();
    expect(server.listRows('Session', farmId)).toEqual([]);
  });
});

describe('failures', () => {
  test('a 500 leaves the rows pending', async () => {
    const { server, device } = await openUnsyncedSession();
    server.refuse('pushChanges');
    await expect(device.sync()).rejects.toMatchObject({ kind: 'server' });
    expect(await device.countPending()).toBe(2);
  });

  test('a refusal on one farm does not stop the next', async () => {
    const { server, device } = await openUnsyncedSession();
    await createSession(device, { farmId: await createFarm(device) });
    server.refuse('pushChanges', { status: 403, code: 'not_member' });
    await expect(device.sync()).rejects.toMatchObject({ kind: 'forbidden' });
    expect(await device.countPendingRecords()).toMatchObject({ Farm: 1, Session: 1 });
  });

  test('a pull that always fails does not keep another farm’s rows pending', async () => {
    const { server, owner, member, farmId } = await openTeam();
    const farmIds = [farmId, await createFarm(owner)];
    await owner.sync();
    server.addMember(farmIds[1], member.userId);
    await member.sync();
    for (const id of farmIds) {
      await createSession(owner, { farmId: id });
      await createSession(member, { farmId: id });
    }
    await owner.sync();
    server.dropRequest('pullChanges', { count: Infinity });
    // Each sync pushes one farm, and then fails on that farm's pull.
    await expect(member.sync()).rejects.toMatchObject({ kind: 'offline' });
    await expect(member.sync()).rejects.toMatchObject({ kind: 'offline' });
    expect(await member.countPending()).toBe(0);
  });

  test('a captive portal counts as offline, and nothing is marked synced', async () => {
    const { server, device } = await openUnsyncedSession();
    await expect(
      runDuringSync({ server, device, operation: 'listFarms' }, () => server.startCaptivePortal()),
    ).rejects.toMatchObject({ kind: 'offline' });
    expect(await device.countPending()).toBe(2);
  });
});

test('the pending count takes a pig with its scores once', async () => {
  const { device, sessionId } = await openUnsyncedSession();
  await device.sessionRepository.saveConclusion(sessionId, 'Vaccinate');
  await createPigs(device, sessionId, repeatPig(3, FOUR_ORGANS));
  expect(await device.countPendingRecords()).toEqual({
    Farm: 1,
    Session: 1,
    PigRecord: 3,
    Photo: 0,
  });
});
