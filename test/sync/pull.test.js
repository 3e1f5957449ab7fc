import { randomUUID } from 'node:crypto';
import { createPigs } from '../support/factories';
import { setNotes, syncInOrder } from '../support/openDevice';
import {
  connectDevice,
  FOUR_ORGANS,
  openTeam,
  openUnsyncedSession,
  repeatPig,
  runDuringSync,
} from '../support/openTeam';

const HISTORY_PIG_COUNT = 600;

/** Returns a new member's phone, and a farm whose rows fill two pull pages. */
async function joinFarmWithHistory() {
  const { server, device, farmId, sessionId } = await openUnsyncedSession();
  await createPigs(device, sessionId, repeatPig(HISTORY_PIG_COUNT, FOUR_ORGANS));
  await device.sync();
  const member = await connectDevice(server);
  server.addMember(farmId, member.userId);
  server.requests.length = 0;
  const expectedPigs = await device.pigRepository.listPigs(sessionId);
  return { server, member, sessionId, expectedPigs };
}

async function interruptSecondPage(server, member) {
  await expect(
    runDuringSync({ server, device: member, operation: 'pullChanges' }, () =>
      server.dropRequest('pullChanges'),
    ),
  ).rejects.toMatchObject({ kind: 'offline' });
}

test.each([false, true])('a new member gets the whole history (scoring: %s)', async (isScoring) => {
  const { member, sessionId, expectedPigs } = await joinFarmWithHistory();
  member.isScoring = isScoring;
  await member.sync();
  expect(await member.pigRepository.listPigs(sessionId)).toEqual(expectedPigs);
});

describe('an interrupted first pull', () => {
  test('resumes after its last page', async () => {
    const { server, member, sessionId, expectedPigs } = await joinFarmWithHistory();
    await interruptSecondPage(server, member);
    const restarted = await member.restart();
    await restarted.sync();
    const cursors = server.listRequests('pullChanges').map(({ query }) => Number(query.since));
    expect(cursors).toEqual([0, 2500, 2500]);
    expect(await restarted.pigRepository.listPigs(sessionId)).toEqual(expectedPigs);
  });

  test('pushes nothing back', async () => {
    const { server, member } = await joinFarmWithHistory();
    await interruptSecondPage(server, member);
    await member.sync();
    expect(server.listRequests('pushChanges')).toEqual([]);
  });
});

test('a score that arrives before its pig is shown once the pig arrives', async () => {
  const { server, owner, farmId, sessionId } = await openTeam();
  const pigId = randomUUID();
  const version = { updatedAt: new Date().toISOString(), deleted: false };
  const pig = { id: pigId, sessionId, pigNo: 2, notes: null, ...version };
  const score = { pigId, ileitisGrade: 2, segment: 'ileum', ...version };
  server.addRows(farmId, { PigRecord: [pig], IntestineScore: [score] });
  const pullChanges = owner.api.pullChanges;
  jest.spyOn(owner.api, 'pullChanges').mockImplementationOnce(async (query) => {
    const page = await pullChanges(query);
    return { ...page, tables: { ...page.tables, PigRecord: [] } };
  });
  await owner.sync();
  server.addRows(farmId, {
    PigRecord: [{ ...pig, updatedAt: new Date(Date.now() + 1).toISOString() }],
  });
  await owner.sync();
  expect((await owner.pigRepository.getPig(pigId)).scores.intestine.ileitisGrade).toBe(2);
});

describe('while a pull is in flight', () => {
  async function runDuringPull(action) {
    const team = await openTeam();
    const { server, owner, member, pigId } = team;
    await setNotes(member, pigId, 'Colleague');
    await member.sync();
    await runDuringSync({ server, device: owner, operation: 'pullChanges' }, () => {
      owner.clock.errorMs += 1000;
      return action(team);
    });
    await syncInOrder(owner, member);
    return member.pigRepository.getPig(pigId);
  }

  test('an edit survives', async () => {
    const pig = await runDuringPull(({ owner, pigId }) => setNotes(owner, pigId, 'Mine'));
    expect(pig.notes).toBe('Mine');
  });

  test('a deletion survives', async () => {
    expect(
      await runDuringPull(({ owner, pigId }) => owner.pigRepository.deletePig(pigId)),
    ).toBeNull();
  });
});

test('a page from another epoch is not written', async () => {
  const { server, owner, member, pigId } = await openTeam();
  await setNotes(member, pigId, 'Colleague');
  await member.sync();
  await expect(
    runDuringSync({ server, device: owner, operation: 'listFarms' }, () => {
      server.state.epoch = 'restored';
    }),
  ).rejects.toThrow('Epoch changed');
  expect((await owner.pigRepository.getPig(pigId)).notes).toBeNull();
});

test('a session shows the name of an author who has left the farm', async () => {
  const { server, owner, member, farmId, sessionId } = await openTeam();
  await owner.api.transferOwnership(farmId, member.userId);
  server.removeMember(farmId, owner.userId);
  await member.sync();
  expect((await member.sessionRepository.getSession(sessionId)).authorName).toBe('Test Vet 1');
  expect(await member.farmRepository.listMembers(farmId)).toMatchObject([
    { userId: member.userId },
  ]);
});

test('a new owner applies to a farm with a pending edit', async () => {
  const { owner, member, farmId } = await openTeam();
  await member.farmRepository.updateFarm(farmId, { name: 'Elm Hill' });
  await owner.api.transferOwnership(farmId, member.userId);
  await member.sync();
  expect(await member.farmRepository.getFarm(farmId)).toMatchObject({
    name: 'Elm Hill',
    ownerId: member.userId,
  });
});
