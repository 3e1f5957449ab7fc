import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openApiDocument } from '../src/openapi.js';
import {
  buildPig,
  buildRegistration,
  createEmail,
  createJpeg,
  PASSWORD,
} from './support/factories.js';
import {
  addMember,
  createFarmWithPig,
  createOwnedFarm,
  createUploadedPhoto,
  sendInvite,
  sendPull,
  sendPush,
} from './support/scenarios.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const ROLES = ['owner', 'member', 'former member', 'stranger', 'signed-out user'];
const UNAUTHENTICATED = '401 unauthenticated';
const NOT_MEMBER = '403 not_member';

const expectForAnyone = (outcome) => ROLES.map(() => outcome);
const expectForUsers = (outcome) => [outcome, outcome, outcome, outcome, UNAUTHENTICATED];
const expectForMembers = (outcome) => [outcome, outcome, NOT_MEMBER, NOT_MEMBER, UNAUTHENTICATED];
const expectForOwner = (outcome) => expectForMembers(outcome).with(1, '403 not_owner');
const CODE_ENTRY = ['409 already_member', '409 already_member', '200', '200', UNAUTHENTICATED];

const jpeg = await createJpeg();

/** operationId -> [the expected outcome for each of ROLES, the request] */
const OPERATIONS = {
  getHealth: [expectForAnyone('200'), (client) => client.get('/health')],
  register: [
    expectForAnyone('201'),
    (client) => client.post('/auth/register', buildRegistration()),
  ],
  login: [
    expectForAnyone('200'),
    (client, { owner }) => client.post('/auth/login', { email: owner.email, password: PASSWORD }),
  ],
  logout: [expectForUsers('204'), (client) => client.post('/auth/logout')],
  requestPasswordReset: [
    expectForAnyone('204'),
    (client) => client.post('/auth/password-reset', { email: createEmail() }),
  ],
  confirmPasswordReset: [
    expectForAnyone('422 invalid_code'),
    (client) => client.post('/auth/password-reset/confirm', { code: 'X', password: PASSWORD }),
  ],
  getAccount: [expectForUsers('200'), (client) => client.get('/account')],
  updateAccount: [expectForUsers('200'), (client) => client.patch('/account', { name: 'Vet' })],
  deleteAccount: [
    expectForUsers('204'),
    (client) => client.delete('/account', { password: PASSWORD }),
  ],
  changePassword: [
    expectForUsers('204'),
    (client) =>
      client.put('/account/password', { currentPassword: PASSWORD, newPassword: PASSWORD }),
  ],
  getAccountDeletionPreview: [
    expectForUsers('200'),
    (client) => client.get('/account/deletion-preview'),
  ],
  deleteFarm: [
    expectForOwner('409 farm_has_sessions'),
    (client, { farm }) => client.delete(`/farms/${farm.id}`),
  ],
  transferOwnership: [
    expectForOwner('204'),
    async (client, { owner, farm }) => {
      const member = await addMember(server, owner, farm);
      return client.put(`/farms/${farm.id}/owner`, { userId: member.id });
    },
  ],
  removeMember: [
    expectForOwner('204'),
    async (client, { owner, farm }) => {
      const member = await addMember(server, owner, farm);
      return client.delete(`/farms/${farm.id}/members/${member.id}`);
    },
  ],
  listInvites: [
    expectForOwner('200'),
    (client, { farm }) => client.get(`/farms/${farm.id}/invites`),
  ],
  createInvite: [
    expectForOwner('201'),
    (client, { farm }) => client.post(`/farms/${farm.id}/invites`, { email: createEmail() }),
  ],
  revokeInvite: [
    expectForOwner('204'),
    async (client, { owner, farm }) => {
      const invite = await sendInvite(server, owner, farm, createEmail());
      return client.delete(`/farms/${farm.id}/invites/${invite.id}`);
    },
  ],
  previewInvite: [CODE_ENTRY, (client, scenario) => enterCode(client, scenario, 'preview')],
  acceptInvite: [CODE_ENTRY, (client, scenario) => enterCode(client, scenario, 'accept')],
  pullChanges: [expectForMembers('200'), (client, { farm }) => sendPull(client, farm)],
  pushChanges: [
    expectForMembers('200'),
    (client, { farm, session }) => sendPush(client, farm, { PigRecord: [buildPig(session)] }),
  ],
  uploadPhoto: [
    expectForMembers('200'),
    async (client, scenario) => client.put(await createPhotoUrl(scenario), jpeg),
  ],
  downloadPhoto: [
    expectForMembers('200'),
    async (client, scenario) => client.get(await createPhotoUrl(scenario)),
  ],
  listReferenceImages: [expectForUsers('200'), (client) => client.get('/ref-images')],
  downloadReferenceImage: [
    expectForAnyone('404 not_found'),
    (client) => client.get(`/ref-images/files/${'0'.repeat(32)}.webp`),
  ],
};

async function enterCode(client, { owner, farm }, action) {
  const { code } = await sendInvite(server, owner, farm, createEmail());
  return client.post(`/invites/${action}`, { code });
}

async function createPhotoUrl({ owner, farm, pig }) {
  return `/photos/${(await createUploadedPhoto(owner, farm, pig)).id}`;
}

async function createCaller(role, { owner, farm }) {
  if (role === 'owner') return owner;
  if (role === 'signed-out user') return server.anonymous;
  if (role === 'stranger') return (await createOwnedFarm(server)).owner;
  const member = await addMember(server, owner, farm);
  if (role === 'former member') {
    await owner.delete(`/farms/${farm.id}/members/${member.id}`).expect(204);
  }
  return member;
}

test('the table covers every operation of openapi.yaml', () => {
  const operationIds = Object.values(openApiDocument.paths)
    .flatMap(Object.values)
    .flatMap((operation) => operation.operationId ?? []);
  assert.deepEqual(Object.keys(OPERATIONS).toSorted(), operationIds.toSorted());
});

for (const [operationId, [expectedOutcomes, sendRequest]] of Object.entries(OPERATIONS)) {
  ROLES.forEach((role, index) => {
    test(`${operationId} as ${role}: ${expectedOutcomes[index]}`, async () => {
      const scenario = await createFarmWithPig(server);
      const { status, body } = await sendRequest(await createCaller(role, scenario), scenario);
      assert.equal(status < 400 ? `${status}` : `${status} ${body.code}`, expectedOutcomes[index]);
    });
  });
}
