import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { hashCode } from '../src/secrets.js';
import { assertError } from './support/apiClient.js';
import { createEmail } from './support/factories.js';
import { REFUSED_DOMAIN } from './support/mailbox.js';
import {
  addMember,
  createFarm,
  createOwnedFarm,
  pullFarm,
  sendInvite,
} from './support/scenarios.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

async function createInvitation() {
  const { owner, farm } = await createOwnedFarm(server);
  const guest = await server.registerUser();
  return { owner, farm, guest, invite: await sendInvite(server, owner, farm, guest.email) };
}

function ageInvite(invite, hourCount) {
  return server.pool.query(
    'UPDATE invites SET expires_at = expires_at - make_interval(hours => $2) WHERE id = $1',
    [invite.id, hourCount],
  );
}

async function listInviteIds(owner, farm) {
  const { body } = await owner.get(`/farms/${farm.id}/invites`).expect(200);
  return body.invites.map(({ id }) => id);
}

test('the invitation e-mail links to the app with its code', async () => {
  const { guest, invite } = await createInvitation();
  const [{ html }] = server.mailbox.listMessages(guest.email);
  assert.ok(html.includes(`href="pluckscore://join?code=${invite.code}"`));
});

for (const [acceptLanguage, expectedSubject] of [
  ['en-GB', 'Test Vet invited you to North Farm on PluckScore'],
  ['es-MX,en;q=0.5', 'Test Vet le ha invitado a North Farm en PluckScore'],
  ['de', 'Test Vet hat Sie in PluckScore zu North Farm eingeladen'],
  ['da', 'Test Vet invited you to North Farm on PluckScore'],
]) {
  test(`the invitation e-mail follows Accept-Language: ${acceptLanguage}`, async () => {
    const { owner, farm } = await createOwnedFarm(server);
    const email = createEmail();
    await owner.post(`/farms/${farm.id}/invites`, { email }).set('Accept-Language', acceptLanguage);
    assert.equal(server.mailbox.listMessages(email)[0].subject, expectedSubject);
  });
}

test("a farm's name stays text in the e-mail's HTML and headers", async () => {
  const owner = await server.registerUser();
  const farm = await createFarm(owner, { name: '<script>\r\nX-Injected: yes' });
  const { email } = await sendInvite(server, owner, farm, createEmail());
  const [{ html, headers }] = server.mailbox.listMessages(email);
  assert.ok(html.includes('&lt;script&gt;'));
  assert.equal(headers.has('x-injected'), false);
});

test('a preview names the farm and does not join it', async () => {
  const { farm, guest, invite } = await createInvitation();
  const { body } = await guest.post('/invites/preview', { code: invite.code }).expect(200);
  assert.deepEqual(body, { farmId: farm.id, farmName: 'North Farm', ownerName: 'Test Vet' });
  assert.equal(await pullFarm(guest, farm), undefined);
});

test('a code admits an account with any address', async () => {
  const { farm, invite } = await createInvitation();
  const user = await server.registerUser();
  await user.post('/invites/accept', { code: invite.code }).expect(200);
  assert.equal((await pullFarm(user, farm)).accessStatus, 'active');
});

test('registering with an invited address gives no access', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const { email } = await sendInvite(server, owner, farm, createEmail());
  assert.equal(await pullFarm(await server.registerUser({ email }), farm), undefined);
});

test('a code may be typed in lower case with spaces', async () => {
  const { guest, invite } = await createInvitation();
  const code = ` ${invite.code.toLowerCase().replaceAll('-', ' ')} `;
  assert.equal((await guest.post('/invites/accept', { code })).status, 200);
});

test('letters that look like digits are read as those digits', () => {
  assert.deepEqual(hashCode('OoIl–2345–6789'), hashCode('0011-2345-6789'));
});

test('a code works until the last hour of its 7 days', async () => {
  const { guest, invite } = await createInvitation();
  await ageInvite(invite, 7 * 24 - 1);
  assert.equal((await guest.post('/invites/accept', { code: invite.code })).status, 200);
});

for (const [event, causeEvent] of [
  ['its use', ({ guest, invite }) => guest.post('/invites/accept', { code: invite.code })],
  ['7 days', ({ invite }) => ageInvite(invite, 7 * 24)],
  [
    'revocation',
    ({ owner, farm, invite }) => owner.delete(`/farms/${farm.id}/invites/${invite.id}`),
  ],
  ['a newer invitation', ({ owner, farm, guest }) => sendInvite(server, owner, farm, guest.email)],
  ['the deletion of the farm', ({ owner, farm }) => owner.delete(`/farms/${farm.id}`)],
]) {
  test(`an invitation code is invalid after ${event}`, async () => {
    const invitation = await createInvitation();
    await causeEvent(invitation);
    const user = await server.registerUser();
    const response = await user.post('/invites/accept', { code: invitation.invite.code });
    assertError(response, 422, 'invalid_code');
  });
}

test('a member who enters a code does not use it up', async () => {
  const { owner, farm, invite } = await createInvitation();
  assertError(await owner.post('/invites/accept', { code: invite.code }), 409, 'already_member');
  assert.deepEqual(await listInviteIds(owner, farm), [invite.id]);
});

test('the list leaves out an expired invitation', async () => {
  const { owner, farm, invite } = await createInvitation();
  await ageInvite(invite, 7 * 24);
  assert.deepEqual(await listInviteIds(owner, farm), []);
});

test('an owner cannot revoke the invitation of another farm', async () => {
  const { invite } = await createInvitation();
  const { owner, farm } = await createOwnedFarm(server);
  const response = await owner.delete(`/farms/${farm.id}/invites/${invite.id}`);
  assertError(response, 404, 'invite_not_found');
});

test('a member cannot be invited again', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const email = (await addMember(server, owner, farm)).email.toUpperCase();
  assertError(await owner.post(`/farms/${farm.id}/invites`, { email }), 409, 'already_member');
});

test('the owner is told when the mail server refuses the address', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const response = await owner.post(`/farms/${farm.id}/invites`, { email: `a@${REFUSED_DOMAIN}` });
  assertError(response, 422, 'recipient_rejected');
});
