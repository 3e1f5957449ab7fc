import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertError } from './support/apiClient.js';
import { createEmail } from './support/factories.js';
import { createOwnedFarm, sendInvite } from './support/scenarios.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const { owner, farm } = await createOwnedFarm(server);
const earlierInvite = await sendInvite(server, owner, farm, createEmail());
await server.mailbox.stop();

function sendInviteRequest(email) {
  return owner.post(`/farms/${farm.id}/invites`, { email });
}

test('the owner is told that no invitation was sent', async () => {
  assertError(await sendInviteRequest(createEmail()), 503, 'mail_unavailable');
});

test('an invitation that was not sent is not listed as pending', async () => {
  await sendInviteRequest(createEmail());
  assert.equal((await owner.get(`/farms/${farm.id}/invites`)).body.invites.length, 1);
});

test('a failed second invitation leaves the first code valid', async () => {
  await sendInviteRequest(earlierInvite.email);
  const guest = await server.registerUser();
  assert.equal((await guest.post('/invites/preview', { code: earlierInvite.code })).status, 200);
});

test('a password reset fails alike for a registered and an unknown address', async () => {
  for (const email of [owner.email, createEmail()]) {
    const response = await server.anonymous.post('/auth/password-reset', { email });
    assertError(response, 503, 'mail_unavailable');
  }
});
