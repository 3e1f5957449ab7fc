import { createPhotoFileRepository } from '../../src/database/photoFileRepository';
import { createTeamRepository } from '../../src/database/teamRepository';
import { createPhotoDownloader } from '../../src/sync/createPhotoDownloader';
import { addPhoto, createPig } from '../support/factories';
import { setNotes, setScore, syncInOrder } from '../support/openDevice';
import { openTeam } from '../support/openTeam';

// Tables with a row per farm or per phone, and the names of subqueries, which hold pending rows only.
const SMALL_SOURCES = /^(Farm|ServerState|pending|work|SUBQUERY|\(subquery|\d+|CONSTANT)\b/;
// These read in the order of an index and stop at their LIMIT.
const ORDERED_SCANS = /^(Session USING INDEX Session_date|ScoringPosition$)/;

function recordStatements(database) {
  const spies = [jest.spyOn(database, 'queryRows'), jest.spyOn(database, 'executeBatch')];
  return () => [...spies[0].mock.calls, ...spies[1].mock.calls.flatMap(([batch]) => batch)];
}

async function explainStatement(database, sql, parameters) {
  const steps = await database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  return steps.map(({ detail }) => detail.replace(/^(SCAN|SEARCH) TABLE (\w+ AS )?/, '$1 '));
}

function isTableScan(step) {
  const [, source] = step.match(/^SCAN (.*)/) ?? step.match(/^SEARCH (.* AUTOMATIC .*)/) ?? [];
  return source !== undefined && !SMALL_SOURCES.test(source) && !ORDERED_SCANS.test(source);
}

async function readEverything(device, { farmId, sessionId, pigId }) {
  const { farmRepository, sessionRepository, pigRepository, photoRepository } = device;
  const { statisticsRepository, exportRepository } = device;
  const session = await sessionRepository.getSession(sessionId);
  await Promise.all([
    statisticsRepository.getSessionResults(session),
    statisticsRepository.getSessionResults({ ...session, id: 'no-pigs', organs: ['heart'] }),
    statisticsRepository.listHeadlines([session]),
    statisticsRepository.listMetricEntries([session], 'ileitis'),
    exportRepository.forEachPigPage(sessionId, () => {}),
    farmRepository.listFarms(),
    farmRepository.getFarm(farmId),
    farmRepository.listMembers(farmId),
    sessionRepository.listSessions({ limit: 5 }),
    sessionRepository.listSessions({ farmId, fromDate: '2026-01-01', search: 'oak' }),
    sessionRepository.listSessions({ status: 'draft', context: 'farm', toDate: '2027-01-01' }),
    sessionRepository.hasLungScores(sessionId),
    sessionRepository.getDraftToContinue(),
    pigRepository.getPig(pigId),
    pigRepository.listPigs(sessionId),
    pigRepository.listPigNumbers(sessionId),
    pigRepository.getPosition(sessionId),
    pigRepository.listDuplicateNumbers(sessionId),
    photoRepository.listSessionPhotos(sessionId),
    device.countPending(),
    device.listProblems(),
  ]);
}

async function callTeamRepository(device, farmId) {
  const teamRepository = createTeamRepository(device);
  await teamRepository.isLocalOnly(farmId);
  await teamRepository.hasPendingFarmChanges(farmId);
  await teamRepository.countPendingRecords(farmId);
  await teamRepository.purgeLocalOnlyFarm(farmId);
  await teamRepository.setOwner(farmId, device.userId);
  await teamRepository.deactivateMember(farmId, device.userId);
  await teamRepository.endAccess(farmId, 'not_member');
}

async function editEverything(device, { farmId, sessionId, pigId }) {
  const { farmRepository, sessionRepository, pigRepository } = device;
  await setNotes(device, pigId, 'Torn');
  await setScore(device, pigId, 'heart', {});
  await setScore(device, pigId, 'heart', null);
  await farmRepository.updateFarm(farmId, { name: 'Elm Hill' });
  await sessionRepository.updateSession(sessionId, { batchId: 'B-2' });
  await sessionRepository.saveConclusion(sessionId, 'Vaccinate');
  const position = { sessionId, pigId, pigNo: 1, skippedOrgans: [] };
  await pigRepository.savePigs({ changes: [], position });
  await pigRepository.deletePig((await createPig(device, { sessionId })).id);

  const duplicate = await createPig(device, { sessionId, pigNo: 1, scores: { liver: {} } });
  const photo = await addPhoto(device, duplicate);
  const photoFileRepository = createPhotoFileRepository(device);
  await photoFileRepository.recordFailure(photo.id, { isFinal: true });
  await photoFileRepository.resetFailures(photo.id);
  await pigRepository.mergeDuplicates(sessionId);
}

async function exerciseEveryFeature({ server, owner, member, ...ids }) {
  const { farmId, sessionId, pigId } = ids;
  const colleaguePhoto = await addPhoto(owner, { id: pigId });
  await owner.sync();
  await owner.uploadPhotos();
  await member.sync();
  await editEverything(member, ids);
  await readEverything(member, ids);
  await member.sync();
  await member.uploadPhotos();
  await createPhotoDownloader(member)(colleaguePhoto);
  await member.photoRepository.getPhoto(colleaguePhoto.id);
  await member.photoRepository.deletePhoto(colleaguePhoto.id);
  await member.sessionRepository.deleteSession(sessionId);
  await syncInOrder(member, owner);
  server.removeMember(farmId, member.userId);
  await member.sync();
  await callTeamRepository(member, farmId);
  await member.farmRepository.purgeFarm(farmId);
}

test('no statement of the repositories or of sync scans a large table', async () => {
  const team = await openTeam();
  const { database } = team.member;
  const listStatements = recordStatements(database);
  await exerciseEveryFeature(team);

  const statements = new Map(listStatements());
  const scans = [];
  for (const [sql, parameters] of statements) {
    const steps = await explainStatement(database, sql, parameters);
    scans.push(...steps.filter(isTableScan).map((step) => ({ step, sql })));
  }
  expect(statements.size).toBeGreaterThan(100);
  expect(scans).toEqual([]);
});

test('the recent sessions are read in index order, without sorting all sessions', async () => {
  const { owner } = await openTeam();
  const listStatements = recordStatements(owner.database);
  await owner.sessionRepository.listSessions({ limit: 5 });
  const steps = await explainStatement(owner.database, ...listStatements()[0]);
  expect(steps.join('\n')).not.toContain('TEMP B-TREE');
});
