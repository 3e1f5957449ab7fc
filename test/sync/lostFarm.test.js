import { addPhoto, createPig, createSession } from '../support/factories';
import { setScore, syncInOrder } from '../support/openDevice';
import { openTeam } from '../support/openTeam';

let server, owner, member, farmId, sessionId, pigId;
beforeEach(async () => ({ server, owner, member, farmId, sessionId, pigId } = await openTeam()));

async function loseAccess() {
  server.removeMember(farmId, member.userId);
  await member.sync();
}

test('a lost farm without pending work is purged', async () => {
  await loseAccess();
  const tableNames = ['Farm', 'FarmMember', 'Session', 'PigRecord', 'LungScore'];
  expect(await Promise.all(tableNames.map(member.countRows))).toEqual([0, 0, 0, 0, 0]);
});

test('a lost farm is not offered for new sessions', async () => {
  await createPig(member, { sessionId });
  await loseAccess();
  expect(await member.farmRepository.listFarms()).toEqual([]);
});

test.each([
  ['pig', () => createPig(member, { sessionId })],
  ['score', () => setScore(member, pigId, 'heart', {})],
  ['conclusion', () => member.sessionRepository.saveConclusion(sessionId, 'Vaccinate')],
  ['photo file', () => addPhoto(member, { id: pigId }).then(member.sync)],
])('a session with an unsent %s stays whole and read-only', async (_, edit) => {
  await edit();
  const expectedPigs = await member.pigRepository.listPigs(sessionId);
  await loseAccess();
  expect(await member.pigRepository.listPigs(sessionId)).toEqual(expectedPigs);
  expect((await member.sessionRepository.getSession(sessionId)).isFarmAccessible).toBe(false);
});

test('only the sessions with pending work stay', async () => {
  const unsentId = await createSession(member, { farmId });
  await loseAccess();
  expect(await member.sessionRepository.listSessions()).toMatchObject([{ id: unsentId }]);
});

test('the work on a deleted farm is reported', async () => {
  await createPig(member, { sessionId });
  await owner.sessionRepository.deleteSession(sessionId);
  await owner.sync();
  await owner.api.deleteFarm(farmId);
  await member.sync();
  expect((await member.listProblems()).lostFarms).toMatchObject([
    { name: 'Oak Hill', accessStatus: 'farm_deleted', sessions: [{ id: sessionId, pigCount: 2 }] },
  ]);
});

test('the session that is being scored is not purged', async () => {
  member.isScoring = true;
  await loseAccess();
  expect(await member.sessionRepository.getSession(sessionId)).toMatchObject({ pigCount: 1 });
});

test('after rejoining, the kept work is sent and the rest is pulled again', async () => {
  await createSession(member, { farmId });
  await loseAccess();
  server.addMember(farmId, member.userId);
  await syncInOrder(member, owner);
  expect(await member.sessionRepository.listSessions()).toHaveLength(2);
  expect(await owner.sessionRepository.listSessions()).toHaveLength(2);
});

test('a farm that is absent from the list is kept', async () => {
  server.state.farms.delete(farmId);
  await member.sync();
  expect(await member.sessionRepository.getSession(sessionId)).toMatchObject({
    pigCount: 1,
    isFarmAccessible: true,
  });
});
