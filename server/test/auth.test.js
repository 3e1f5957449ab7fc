import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { queryRow } from '../src/database.js';
import { assertError } from './support/apiClient.js';
import { buildRegistration, createEmail } from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

function sendRegistration(overrides) {
  return server.anonymous.post('/auth/register', buildRegistration(overrides));
}

function ageTokens(user, dayCount) {
  return server.pool.query(
    'UPDATE tokens SET last_used_at = last_used_at - make_interval(days => $2) WHERE user_id = $1',
    [user.id, dayCount],
  );
}

test('the token of a registration gives access to the account', async () => {
  const user = await server.registerUser();
  assert.deepEqual((await user.get('/account').expect(200)).body, user.user);
});

test('registration trims the profile and lowers the case of the address', async () => {
  const { user } = await server.registerUser({
    name: ' Test Vet ',
    email: ' Trimmed@Practice.EXAMPLE ',
    organisation: ' Clínica\0 ',
  });
  assert.deepEqual(
    [user.name, user.email, user.organisation],
    ['Test Vet', 'trimmed@practice.example', 'Clínica'],
  );
});

test('an address that differs only in case and spaces is taken', async () => {
  const { email } = await server.registerUser();
  assertError(await sendRegistration({ email: ` ${email.toUpperCase()}` }), 409, 'email_taken');
});

for (const [description, overrides] of [
  ['a blank name', { name: '  ' }],
  ['a name of 81 characters', { name: 'x'.repeat(81) }],
  ['a password of 7 characters', { password: '1234567' }],
  ['a password of 129 characters', { password: 'x'.repeat(129) }],
  ['an address without a domain', { email: 'vet@' }],
  ['a list of addresses', { email: 'a@practice.example,b@practice.example' }],
  ['an address with a line break', { email: 'a@practice.example\r\nBcc: b' }],
]) {
  test(`registration refuses ${description}`, async () => {
    assertError(await sendRegistration(overrides), 422, 'validation_failed');
  });
}

test('the password is stored as an argon2id hash', async () => {
  const { id } = await server.registerUser();
  const row = await queryRow(server.pool, 'SELECT password_hash FROM users WHERE id = $1', [id]);
  assert.match(row.password_hash, /^\$argon2id\$/);
});

test('a token is stored as its SHA-256 hash', async () => {
  const { id, token } = await server.registerUser();
  const sql = 'SELECT token_hash = sha256($2) AS "isHashed" FROM tokens WHERE user_id = $1';
  assert.equal((await queryRow(server.pool, sql, [id, Buffer.from(token)])).isHashed, true);
});

test('sign-in ignores case and spaces in the address', async () => {
  const { id, email } = await server.registerUser();
  const { body } = await server.sendLogin(` ${email.toUpperCase()} `).expect(200);
  assert.equal(body.user.id, id);
});

test('sign-in accepts either Unicode form of an accented password', async () => {
  const { email } = await server.registerUser({ password: 'contraseña'.normalize('NFC') });
  assert.equal((await server.sendLogin(email, 'contraseña'.normalize('NFD'))).status, 200);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await server.registerUser();
  const wrongPassword = await server.sendLogin(email, 'wrong password');
  assertError(wrongPassword, 401, 'invalid_credentials');
  assert.deepEqual((await server.sendLogin(createEmail())).body, wrongPassword.body);
});

test('sign-out revokes the token', async () => {
  const user = await server.registerUser();
  await user.post('/auth/logout').expect(204);
  assertError(await user.get('/account'), 401, 'unauthenticated');
});

test("sign-out keeps the token of the user's other phone", async () => {
  const user = await server.registerUser();
  const otherPhone = server.createClient((await server.sendLogin(user.email)).body);
  await user.post('/auth/logout').expect(204);
  assert.equal((await otherPhone.get('/account')).status, 200);
});

test('a token expires after 180 idle days', async () => {
  const user = await server.registerUser();
  await ageTokens(user, 181);
  assertError(await user.get('/account'), 401, 'unauthenticated');
});

test('using a token restarts its idle period', async () => {
  const user = await server.registerUser();
  await ageTokens(user, 179);
  await user.get('/account').expect(200);
  await ageTokens(user, 179);
  assert.equal((await user.get('/account')).status, 200);
});
