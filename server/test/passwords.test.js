import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertError } from './support/apiClient.js';
import { createEmail, PASSWORD } from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const NEW_PASSWORD = 'another long password';

function sendPasswordChange(user, currentPassword = PASSWORD) {
  return user.put('/account/password', { currentPassword, newPassword: NEW_PASSWORD });
}

async function requestReset(email, language = 'en') {
  const request = server.anonymous.post('/auth/password-reset', { email });
  await request.set('Accept-Language', language).expect(204);
  await server.backgroundTasks.waitUntilIdle();
}

async function requestResetCode({ email }) {
  await requestReset(email);
  return server.mailbox.getLatestCode(email);
}

function sendConfirmation(code) {
  return server.anonymous.post('/auth/password-reset/confirm', { code, password: NEW_PASSWORD });
}

function ageResetCode(user, minuteCount) {
  return server.pool.query(
    'UPDATE password_resets SET expires_at = expires_at - make_interval(mins => $2) WHERE user_id = $1',
    [user.id, minuteCount],
  );
}

test('a changed password replaces the old one', async () => {
  const user = await server.registerUser();
  await sendPasswordChange(user).expect(204);
  assert.equal((await server.sendLogin(user.email, NEW_PASSWORD)).status, 200);
  assert.equal((await server.sendLogin(user.email, PASSWORD)).status, 401);
});

test('a password change signs out every phone except the caller', async () => {
  const user = await server.registerUser();
  const otherPhone = server.createClient((await server.sendLogin(user.email, PASSWORD)).body);
  await sendPasswordChange(user).expect(204);
  assert.equal((await otherPhone.get('/account')).status, 401);
  assert.equal((await user.get('/account')).status, 200);
});

test('a password change needs the current password', async () => {
  const user = await server.registerUser();
  assertError(await sendPasswordChange(user, 'wrong password'), 403, 'wrong_password');
});

test('the reset e-mail holds the code and a link to the app', async () => {
  const user = await server.registerUser();
  const code = await requestResetCode(user);
  const [{ html }] = server.mailbox.listMessages(user.email);
  assert.match(code, /^[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}$/);
  assert.ok(html.includes(`href="pluckscore://reset-password?code=${code}"`));
});

test('the reset e-mail follows Accept-Language', async () => {
  const { email } = await server.registerUser();
  await requestReset(email, 'de');
  assert.equal(server.mailbox.listMessages(email)[0].subject, 'PluckScore-Passwort zurücksetzen');
});

test('a reset for an unknown address succeeds and sends nothing', async () => {
  const email = createEmail();
  await requestReset(email);
  assert.deepEqual(server.mailbox.listMessages(email), []);
});

test('a reset code sets the new password', async () => {
  const user = await server.registerUser();
  await sendConfirmation(await requestResetCode(user)).expect(200);
  assert.equal((await server.sendLogin(user.email, NEW_PASSWORD)).status, 200);
});

test('a reset replaces all tokens by a new one', async () => {
  const user = await server.registerUser();
  const { body } = await sendConfirmation(await requestResetCode(user)).expect(200);
  assert.equal((await user.get('/account')).status, 401);
  assert.equal((await server.createClient(body).get('/account')).status, 200);
});

test('a reset code works for 29 minutes', async () => {
  const user = await server.registerUser();
  const code = await requestResetCode(user);
  await ageResetCode(user, 29);
  assert.equal((await sendConfirmation(code)).status, 200);
});

for (const [event, causeEvent] of [
  ['its use', (user, code) => sendConfirmation(code).expect(200)],
  ['30 minutes', (user) => ageResetCode(user, 30)],
  ['a newer code', (user) => requestResetCode(user)],
  ['a password change', (user) => sendPasswordChange(user).expect(204)],
  [
    'a change of address',
    (user) => user.patch('/account', { email: createEmail(), password: PASSWORD }).expect(200),
  ],
]) {
  test(`a reset code is invalid after ${event}`, async () => {
    const user = await server.registerUser();
    const code = await requestResetCode(user);
    await causeEvent(user, code);
    assertError(await sendConfirmation(code), 422, 'invalid_code');
  });
}
