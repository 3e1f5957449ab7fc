import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertError } from './support/apiClient.js';
import { createEmail, deleteRow } from './support/factories.js';
import {
  addMember,
  createFarmWithPig,
  createOwnedFarm,
  joinFarm,
  pullFarm,
  pushRows,
  sendInvite,
} from './support/scenarios.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

function sendRemoval(caller, farm, member) {
  return caller.delete(`/farms/${farm.id}/members/${member.id}`);
}

async function createTeam() {
  const { owner, farm } = await createOwnedFarm(server);
  return { owner, farm, member: await addMember(server, owner, farm) };
}

test('members see a deleted farm without its fields', async () => {
  const { owner, farm, member } = await createTeam();
  await owner.delete(`/farms/${farm.id}`).expect(204);
  assert.deepEqual(await pullFarm(member, farm), { id: farm.id, accessStatus: 'farm_deleted' });
});

test('a farm that has a session cannot be deleted', async () => {
  const { owner, farm } = await createFarmWithPig(server);
  assertError(await owner.delete(`/farms/${farm.id}`), 409, 'farm_has_sessions');
});

test('a farm whose sessions are all deleted can be deleted', async () => {
  const { owner, farm, session, pig } = await createFarmWithPig(server);
  await pushRows(owner, farm, { Session: [deleteRow(session)], PigRecord: [deleteRow(pig)] });
  assert.equal((await owner.delete(`/farms/${farm.id}`)).status, 204);
});

test('a removed member sees the farm without its fields', async () => {
  const { owner, farm, member } = await createTeam();
  await sendRemoval(owner, farm, member).expect(204);
  assert.deepEqual(await pullFarm(member, farm), { id: farm.id, accessStatus: 'not_member' });
});

test('a member who leaves without a session is no longer listed', async () => {
  const { owner, farm, member } = await createTeam();
  await sendRemoval(member, farm, member).expect(204);
  assert.equal((await pullFarm(owner, farm)).members.length, 1);
});

test('a removed member can be invited again', async () => {
  const { owner, farm, member } = await createTeam();
  await sendRemoval(owner, farm, member).expect(204);
  await joinFarm(server, owner, farm, member);
  assert.equal((await pullFarm(member, farm)).accessStatus, 'active');
});

test('a removed member cannot return with an unused invitation to their address', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const member = await server.registerUser();
  const unusedInvite = await sendInvite(server, owner, farm, member.email);
  const { code } = await sendInvite(server, owner, farm, createEmail());
  await member.post('/invites/accept', { code }).expect(200);
  await sendRemoval(owner, farm, member).expect(204);
  const response = await member.post('/invites/accept', { code: unusedInvite.code });
  assertError(response, 422, 'invalid_code');
});

test('the owner cannot leave', async () => {
  const { owner, farm } = await createTeam();
  assertError(await sendRemoval(owner, farm, owner), 409, 'owner_cannot_leave');
});

test('removing a user who is not a member fails', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  assertError(await sendRemoval(owner, farm, await server.registerUser()), 404, 'member_not_found');
});

test('a transfer swaps the roles of owner and member', async () => {
  const { owner, farm, member } = await createTeam();
  await owner.put(`/farms/${farm.id}/owner`, { userId: member.id }).expect(204);
  const { members } = await pullFarm(owner, farm);
  assert.deepEqual(Object.fromEntries(members.map(({ userId, role }) => [role, userId])), {
    owner: member.id,
    member: owner.id,
  });
});

test('ownership cannot go to a former member', async () => {
  const { owner, farm, member } = await createTeam();
  await sendRemoval(owner, farm, member).expect(204);
  const response = await owner.put(`/farms/${farm.id}/owner`, { userId: member.id });
  assertError(response, 404, 'member_not_found');
});
