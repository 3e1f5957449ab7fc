import { createPhotoDownloader } from '../../src/sync/createPhotoDownloader';
import { addCleanup } from '../support/cleanups';
import { addPhoto, createFarm, createPig, createPigs, createSession } from '../support/factories';
import { setNotes, syncInOrder } from '../support/openDevice';
import {
  connectToRealServer,
  inviteMember,
  openRealTeam,
  signInAgain,
} from '../support/realServerTeam';
import { startRealServer } from '../support/startRealServer';
import { EXTREME_TIME_ZONES } from '../support/timeZone';
import { backUpDatabase } from './databaseBackup';

/** Replaces the device's next push. `send()` delivers it. */
function interceptPush({ api }, intercept) {
  const { pushChanges } = api;
  jest
    .spyOn(api, 'pushChanges')
    .mockImplementationOnce((body) => intercept(() => pushChanges(body)));
}

test.each(EXTREME_TIME_ZONES)('a server in %s keeps the session date', async (timeZone) => {
  const server = await startRealServer({ env: { TZ: timeZone, PGTZ: timeZone } });
  addCleanup(server.stop);
  const { member, sessionId } = await openRealTeam(server, { date: '2026-12-31' });
  expect((await member.sessionRepository.getSession(sessionId)).date).toBe('2026-12-31');
});

describe('against the real server', () => {
  let server, owner, member, farmId, sessionId;
  beforeAll(async () => (server = await startRealServer()));
  afterAll(() => server.stop());
  beforeEach(async () => ({ owner, member, farmId, sessionId } = await openRealTeam(server)));

  async function openNewPhone() {
    const device = await connectToRealServer(server, owner.account);
    await device.sync();
    return device;
  }

  const listPigs = (device) => device.pigRepository.listPigs(sessionId);

  test('a push that is overtaken by another push and a pull still arrives', async () => {
    const reader = await openNewPhone();
    await createPig(owner, { sessionId, pigNo: 1 });
    await createPig(member, { sessionId, pigNo: 2 });
    interceptPush(owner, (send) => syncInOrder(member, reader).then(send));
    await syncInOrder(owner, reader);
    expect(await listPigs(reader)).toMatchObject([{ pigNo: 1 }, { pigNo: 2 }]);
  });

  test('a lost response leaves one copy', async () => {
    const pig = await createPig(owner, { sessionId });
    interceptPush(owner, (send) => send().then(() => Promise.reject(new Error('Lost'))));
    await expect(owner.sync()).rejects.toThrow('Lost');
    await syncInOrder(owner, member);
    expect([await listPigs(member), await owner.countPending()]).toEqual([[pig], 0]);
  });

  test('a push that arrives twice at once leaves one copy', async () => {
    const pig = await createPig(owner, { sessionId });
    interceptPush(owner, async (send) => (await Promise.all([send(), send()]))[1]);
    await syncInOrder(owner, member);
    expect([await listPigs(member), await owner.countPending()]).toEqual([[pig], 0]);
  });

  test('notes with NUL or half an emoji arrive, and so does every other row', async () => {
    await createPigs(owner, sessionId, [{ notes: 'One' }, { notes: 'Two' }, { notes: 'Three' }]);
    // sql.js cannot store these characters, but a phone's SQLite can.
    const { pushChanges } = owner.api;
    const suffixes = { One: '\0', Two: '\ud83d', Three: '' };
    jest.spyOn(owner.api, 'pushChanges').mockImplementationOnce((body) => {
      body.tables.PigRecord.forEach((row) => (row.notes += suffixes[row.notes]));
      return pushChanges(body);
    });
    await syncInOrder(owner, member);
    expect((await listPigs(member)).map(({ notes }) => notes)).toEqual(['One', 'Two', 'Three']);
  });

  test('an invalid row is reported and does not block the others', async () => {
    await createPigs(owner, sessionId, [{ pigNo: 10_000 }, { pigNo: 2 }]);
    await syncInOrder(owner, member);
    expect(await listPigs(member)).toMatchObject([{ pigNo: 2 }]);
    expect((await owner.listProblems()).rejections).toMatchObject([
      { pigNo: 10_000, code: 'invalid_row' },
    ]);
  });

  test('a session that is created and deleted offline leaves nothing pending', async () => {
    const offlineId = await createSession(owner, { farmId });
    await addPhoto(owner, await createPig(owner, { sessionId: offlineId }));
    await owner.sessionRepository.saveConclusion(offlineId, 'Vaccinate');
    await owner.sessionRepository.deleteSession(offlineId);
    await owner.sync();
    expect(await owner.countPending()).toBe(0);
  });

  test('a conclusion written after a deletion returns with the restored session', async () => {
    const thirdPhone = await openNewPhone();
    await owner.sessionRepository.deleteSession(sessionId);
    await member.sessionRepository.saveConclusion(sessionId, 'Vaccinate');
    await createPig(thirdPhone, { sessionId });
    await syncInOrder(owner, member, thirdPhone, member);
    expect((await member.sessionRepository.getSession(sessionId)).conclusion).toBe('Vaccinate');
  });

  describe('after a restore from a backup', () => {
    async function restoreAfter(work) {
      const restoreBackup = await backUpDatabase(server.databaseUrl);
      const result = await work();
      await restoreBackup();
      await server.rotateEpoch();
      for (const { account } of [owner, member]) await signInAgain(server, account);
      return result;
    }

    test('phones refill the rows, and the latest edit wins', async () => {
      await restoreAfter(async () => {
        const pig = await createPig(member, { sessionId, notes: 'First' });
        await syncInOrder(member, owner);
        await setNotes(owner, pig.id, 'Second');
        await owner.sync();
      });
      await syncInOrder(owner, member);
      expect(await listPigs(await openNewPhone())).toMatchObject([{ notes: 'Second' }]);
    });

    test('phones upload their photos again', async () => {
      const photo = await restoreAfter(async () => {
        const addedPhoto = await addPhoto(member, await createPig(member, { sessionId }));
        await member.sync();
        await member.uploadPhotos();
        return addedPhoto;
      });
      await member.sync();
      await member.uploadPhotos();
      await expect(createPhotoDownloader(await openNewPhone())(photo)).resolves.toMatch(/\.jpg$/);
    });

    describe('that lacks a membership', () => {
      let laterFarmId, laterSessionId;
      beforeEach(() =>
        restoreAfter(async () => {
          laterFarmId = await createFarm(owner);
          laterSessionId = await createSession(owner, { farmId: laterFarmId });
          await owner.sync();
          await inviteMember(server, { owner, member, farmId: laterFarmId });
          await member.sync();
          await createPig(member, { sessionId: laterSessionId });
          await member.sync();
        }),
      );

      test.each([
        ['before', () => [member]],
        ['after', () => [owner, member]],
      ])(
        'a member who syncs %s the owner can export or discard the farm',
        async (_, getDevices) => {
          await syncInOrder(...getDevices());
          expect((await member.listProblems()).lostFarms).toMatchObject([
            { id: laterFarmId, sessions: [{ id: laterSessionId, pigCount: 1 }] },
          ]);
        },
      );

      test('a new invitation sends the member’s work', async () => {
        await syncInOrder(member, owner);
        await inviteMember(server, { owner, member, farmId: laterFarmId });
        await syncInOrder(member, owner);
        expect(await owner.pigRepository.listPigs(laterSessionId)).toHaveLength(1);
      });
    });

    test('the owner recreates a farm that the backup lacks', async () => {
      await restoreAfter(() => createSession(owner).then(owner.sync));
      await owner.sync();
      expect(await (await openNewPhone()).sessionRepository.listSessions()).toHaveLength(2);
    });
  });
});
