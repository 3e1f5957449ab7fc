import { createPhotoDownloader } from '../../src/sync/createPhotoDownloader';
import { addPhoto, createPig } from '../support/factories';
import { setNotes, setScore, syncInOrder } from '../support/openDevice';
import { openRealTeam } from '../support/realServerTeam';
import { startRealServer } from '../support/startRealServer';

const MINUTE_MS = 60_000;

let server, owner, member, sessionId, survivorId, mergedId;
beforeAll(async () => (server = await startRealServer()));
afterAll(() => server.stop());

// The owner scored the lungs of pig 5 and the member its intestine, whose record the merge removes.
beforeEach(async () => {
  ({ owner, member, sessionId } = await openRealTeam(server));
  [survivorId, mergedId] = [owner, member].map(({ platform }) => platform.createUuid()).sort();
  const [lung, intestine] = [{ pleurisy: 2 }, { ileitisGrade: 1 }];
  await createPig(owner, { id: survivorId, sessionId, pigNo: 5, scores: { lung } });
  await createPig(member, { id: mergedId, sessionId, pigNo: 5, scores: { intestine } });
  await syncInOrder(owner, member, owner);
});

const mergePigs = (device) => device.pigRepository.mergeDuplicates(sessionId);
const correctIleitis = (device, pigId, ileitisGrade) =>
  setScore(device, pigId, 'intestine', { ileitisGrade });

/** Orders the next edits of `device` after every earlier one, within the lead that the server allows. */
const advanceClock = (device) => (device.clock.errorMs += MINUTE_MS / 4);

async function expectOnePig(expectedFields) {
  for (const device of [owner, member]) {
    expect(await device.pigRepository.listPigs(sessionId)).toMatchObject([expectedFields]);
  }
}

describe.each([
  ['before', () => syncInOrder(member, owner, member)],
  ['after', () => syncInOrder(owner, member, owner)],
])('an unseen edit that reaches the server %s the merge', (_, syncBoth) => {
  async function mergeLaterAndSync() {
    advanceClock(owner);
    await mergePigs(owner);
    await syncBoth();
  }

  test('corrects the merged score', async () => {
    await correctIleitis(member, mergedId, 3);
    await mergeLaterAndSync();
    await expectOnePig({ scores: { lung: { pleurisy: 2 }, intestine: { ileitisGrade: 3 } } });
  });

  test('adds another organ', async () => {
    await setScore(member, mergedId, 'liver', { abscess: true });
    await mergeLaterAndSync();
    await expectOnePig({ scores: { liver: { abscess: true } } });
  });

  test('adds its note', async () => {
    await setNotes(owner, survivorId, 'Torn lung');
    await setNotes(member, mergedId, 'Bloody content');
    await mergeLaterAndSync();
    await expectOnePig({ notes: 'Torn lung\nBloody content' });
  });

  test('adds its photo, whose file then uploads', async () => {
    const photo = await addPhoto(member, { id: mergedId }, 'intestine');
    await mergeLaterAndSync();
    await member.uploadPhotos();
    await expectOnePig({ photos: [{ id: photo.id }] });
    await expect(createPhotoDownloader(owner)(photo)).resolves.toMatch(/\.jpg$/);
  });

  test('survives when both phones merge', async () => {
    await correctIleitis(member, mergedId, 3);
    await mergePigs(member);
    await mergeLaterAndSync();
    await expectOnePig({ scores: { intestine: { ileitisGrade: 3 } } });
  });

  test('loses to a later correction of the merged pig', async () => {
    await correctIleitis(member, mergedId, 3);
    await mergePigs(owner);
    advanceClock(owner);
    await correctIleitis(owner, survivorId, 2);
    await syncBoth();
    await expectOnePig({ scores: { intestine: { ileitisGrade: 2 } } });
  });
});

test('an edit made while the merge is being pulled arrives', async () => {
  await mergePigs(owner);
  await owner.sync();
  const { pullChanges } = member.api;
  jest.spyOn(member.api, 'pullChanges').mockImplementationOnce(async (...request) => {
    await correctIleitis(member, mergedId, 3);
    return pullChanges(...request);
  });
  await syncInOrder(member, member, owner);
  await expectOnePig({ scores: { intestine: { ileitisGrade: 3 } } });
});

describe('an organ that both pigs had', () => {
  beforeEach(() => correctIleitis(owner, survivorId, 2));

  test('keeps the merged pig’s score if the survivor’s was cleared and purged', async () => {
    await setScore(owner, survivorId, 'intestine', null);
    await owner.sync();
    await mergePigs(owner);
    await syncInOrder(owner, member);
    await expectOnePig({ scores: { intestine: { ileitisGrade: 1 } } });
  });

  test('keeps the survivor’s score if the merged pig’s later one was cleared', async () => {
    advanceClock(member);
    await correctIleitis(member, mergedId, 3);
    await setNotes(member, mergedId, 'Rescored');
    await syncInOrder(member, owner);
    await setScore(owner, mergedId, 'intestine', null);
    await mergePigs(owner);
    await syncInOrder(owner, member);
    await expectOnePig({ scores: { intestine: { ileitisGrade: 2 } } });
  });
});

test('a score that is cleared after the merge stays cleared', async () => {
  await mergePigs(owner);
  advanceClock(owner);
  await setScore(owner, survivorId, 'intestine', null);
  await syncInOrder(owner, member);
  await expectOnePig({ scores: { intestine: null } });
});

test('a note that the merge has joined is not added twice', async () => {
  await setNotes(member, mergedId, 'Bloody content');
  await syncInOrder(member, owner);
  await mergePigs(owner);
  await syncInOrder(owner, member);
  await expectOnePig({ notes: 'Bloody content' });
});

test('both phones purge the merged record', async () => {
  await correctIleitis(member, mergedId, 3);
  await mergePigs(owner);
  await syncInOrder(owner, member, owner);
  expect([await owner.countRows('PigRecord'), await member.countRows('PigRecord')]).toEqual([1, 1]);
});
