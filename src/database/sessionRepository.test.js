import { createFarm, createPig, createPigs, createSession } from '../../test/support/factories';
import { openDevice, setScore } from '../../test/support/openDevice';

let device;
let repository;
beforeEach(async () => {
  device = await openDevice();
  repository = device.sessionRepository;
});

test('a new session is a draft by the user', async () => {
  const farmId = await createFarm(device);
  const id = await createSession(device, { farmId, organs: ['lung', 'liver'] });
  expect(await repository.getSession(id)).toEqual({
    id,
    farmId,
    farmName: 'Oak Hill',
    authorId: device.userId,
    authorName: 'Test Vet',
    batchId: 'B-2417',
    context: 'slaughter',
    date: '2026-03-02',
    organs: ['lung', 'liver'],
    lungMethod: 'LOBE7_0_4',
    status: 'draft',
    conclusion: null,
    pigCount: 0,
    failedPhotoCount: 0,
    isFarmAccessible: true,
  });
});

test('an update cannot move a session to another farm', async () => {
  const farmId = await createFarm(device);
  const id = await createSession(device, { farmId });
  await repository.updateSession(id, { status: 'completed', farmId: await createFarm(device) });
  expect(await repository.getSession(id)).toMatchObject({ farmId, status: 'completed' });
});

test('counts only live pigs', async () => {
  const id = await createSession(device);
  const [pig] = await createPigs(device, id, [{}, {}]);
  await device.pigRepository.deletePig(pig.id);
  expect((await repository.getSession(id)).pigCount).toBe(1);
});

test.each([
  [['Vaccinate'], 'Vaccinate'],
  [['Vaccinate', ''], null],
  [['Vaccinate', null, 'Deworm'], 'Deworm'],
])('after saving the conclusions %j it is %j', async (texts, expected) => {
  const id = await createSession(device);
  for (const text of texts) await repository.saveConclusion(id, text);
  expect((await repository.getSession(id)).conclusion).toBe(expected);
});

test('deleting a session deletes its pigs', async () => {
  const id = await createSession(device);
  const pig = await createPig(device, { sessionId: id });
  await repository.deleteSession(id);
  expect(await repository.getSession(id)).toBeNull();
  expect(await device.pigRepository.getPig(pig.id)).toBeNull();
});

describe('hasLungScores', () => {
  test('is true once a pig has lung scores', async () => {
    const sessionId = await createSession(device);
    await createPig(device, { sessionId, scores: { lung: {} } });
    expect(await repository.hasLungScores(sessionId)).toBe(true);
  });

  test('ignores cleared scores and deleted pigs', async () => {
    const sessionId = await createSession(device);
    const [cleared, deleted] = await createPigs(device, sessionId, [{}, {}]);
    await setScore(device, cleared.id, 'lung', null);
    await device.pigRepository.deletePig(deleted.id);
    expect(await repository.hasLungScores(sessionId)).toBe(false);
  });
});

describe('listSessions', () => {
  let farmId;
  const listBatchIds = async (filters) =>
    (await repository.listSessions(filters)).map(({ batchId }) => batchId);

  beforeEach(async () => {
    farmId = await createFarm(device, { name: 'Ödhof Süß' });
    await createSession(device, { farmId, batchId: 'A_1', date: '2026-02-01', context: 'farm' });
    await createSession(device, { batchId: 'B[*]', date: '2026-03-01', status: 'completed' });
    await createSession(device, { farmId, batchId: 'C-1', date: '2026-01-01' });
  });

  test('filters by farm', async () => {
    expect(await listBatchIds({ farmId })).toEqual(['A_1', 'C-1']);
  });

  test.each([
    [undefined, ['B[*]', 'A_1', 'C-1']],
    [{ limit: 1, offset: 1 }, ['A_1']],
    [{ status: 'completed' }, ['B[*]']],
    [{ context: 'farm' }, ['A_1']],
    [{ fromDate: '2026-01-02', toDate: '2026-02-01' }, ['A_1']],
    [{ search: '  öDHOF   c-1 ' }, ['C-1']],
    [{ search: 'SÜß' }, ['A_1', 'C-1']],
    [{ search: '_' }, ['A_1']],
    [{ search: '[*]' }, ['B[*]']],
    [{ search: '?' }, []],
    [{ search: ' ', status: null }, ['B[*]', 'A_1', 'C-1']],
  ])('with %j returns %j', async (filters, expected) => {
    expect(await listBatchIds(filters)).toEqual(expected);
  });
});

describe('getDraftToContinue', () => {
  const savePosition = (sessionId) =>
    device.pigRepository.savePigs({
      changes: [],
      position: { sessionId, pigId: 'pig', pigNo: 3, skippedOrgans: [] },
    });

  test('returns the draft that was scored last', async () => {
    const [first, second] = [await createSession(device), await createSession(device)];
    for (const sessionId of [first, second, first]) await savePosition(sessionId);
    expect(await repository.getDraftToContinue()).toMatchObject({
      session: { id: first },
      position: { pigNo: 3 },
    });
  });

  test('skips a completed session', async () => {
    await savePosition(await createSession(device, { status: 'completed' }));
    expect(await repository.getDraftToContinue()).toBeNull();
  });
});
