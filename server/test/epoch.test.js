import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { rotateEpoch } from '../src/services/epochService.js';
import { eraseFarm } from '../src/services/farmService.js';
import { assertError } from './support/apiClient.js';
import { createEmail, createJpeg } from './support/factories.js';
import {
  addMember,
  createFarmWithPig,
  createSession,
  createUploadedPhoto,
  pullFarmList,
  pullTables,
  pushRows,
  sendInvite,
  sendPush,
} from './support/scenarios.js';
import { runScript } from './support/serverProcess.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

async function signInAgain({ email }) {
  const { body } = await server.sendLogin(email);
  return server.createClient(body);
}

/** Puts the database in the state of a backup from before `farm` was created. */
async function restoreBackupWithout(farm) {
  await eraseFarm(server.pool, farm.id);
  await server.pool.query('DELETE FROM farm_members WHERE farm_id = $1', [farm.id]);
  await server.pool.query('DELETE FROM farms WHERE id = $1', [farm.id]);
  await rotateEpoch(server);
}

test('the rotate-epoch command changes the epoch', async () => {
  const user = await server.registerUser();
  const previousList = await pullFarmList(user);
  const { DATABASE_URL, STORAGE_DIRECTORY } = server.environment;
  const { stdout } = await runScript('src/cli/rotateEpoch.js', { DATABASE_URL, STORAGE_DIRECTORY });
  const { epoch } = await pullFarmList(await signInAgain(user));
  assert.notEqual(epoch, previousList.epoch);
  assert.ok(stdout.includes(epoch));
});

test('rotation revokes tokens', async () => {
  const user = await server.registerUser();
  await rotateEpoch(server);
  assertError(await user.get('/account'), 401, 'unauthenticated');
});

test('rotation revokes invitation codes', async () => {
  const { owner, farm } = await createFarmWithPig(server);
  const { code } = await sendInvite(server, owner, farm, createEmail());
  await rotateEpoch(server);
  const guest = await server.registerUser();
  assertError(await guest.post('/invites/accept', { code }), 422, 'invalid_code');
});

test('a photo whose file was lost has no remoteKey after rotation', async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  const photo = await createUploadedPhoto(owner, farm, pig);
  await server.storage.removeFiles([photo.remoteKey]);
  await rotateEpoch(server);
  const { results } = await pushRows(await signInAgain(owner), farm, { Photo: [photo] });
  assert.deepEqual(results.Photo.superseded, [{ ...photo, remoteKey: null }]);
});

test('a rotation with the wrong storage directory is undone by one with the right one', async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  const photo = await createUploadedPhoto(owner, farm, pig);
  await rotateEpoch({ ...server, storage: { hasFile: async () => false } });
  await rotateEpoch(server);
  assert.deepEqual((await pullTables(await signInAgain(owner), farm)).Photo, [photo]);
});

test("the owner's phone refills a farm that the backup lacks", async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  const photo = await createUploadedPhoto(owner, farm, pig);
  const tables = await pullTables(owner, farm);
  await restoreBackupWithout(farm);

  const phone = await signInAgain(owner);
  await pushRows(phone, farm, { Farm: [farm], ...tables });
  await phone.put(`/photos/${photo.id}`, await createJpeg()).expect(200);
  assert.deepEqual(await pullTables(phone, farm), tables);
});

test("a refill keeps a colleague's session although the membership was lost", async () => {
  const { owner, farm } = await createFarmWithPig(server);
  await createSession(await addMember(server, owner, farm), farm);
  const tables = await pullTables(owner, farm);
  await restoreBackupWithout(farm);

  const { results } = await pushRows(await signInAgain(owner), farm, { Farm: [farm], ...tables });
  assert.equal(results.PigRecord.accepted.length, 2);
});

test('a member who resends before the owner is told that the farm is unknown', async () => {
  const { owner, farm, session } = await createFarmWithPig(server);
  const member = await addMember(server, owner, farm);
  await restoreBackupWithout(farm);
  const tables = { Farm: [farm], Session: [session] };
  assertError(await sendPush(await signInAgain(member), farm, tables), 404, 'farm_not_found');
});
