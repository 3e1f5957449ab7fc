import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertError } from './support/apiClient.js';
import { createEmail, PASSWORD } from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

test('a profile change keeps the fields that it omits', async () => {
  const client = await server.registerUser();
  const changes = { organisation: '', defaultLungMethod: 'LOBE_PERCENT' };
  await client.patch('/account', changes).expect(200);
  assert.deepEqual((await client.get('/account')).body, { ...client.user, ...changes });
});

test('a profile change cannot set the password hash', async () => {
  const client = await server.registerUser();
  await client.patch('/account', { passwordHash: 'x' }).expect(200);
  assert.equal((await server.sendLogin(client.email)).status, 200);
});

test('an unchanged address needs no password', async () => {
  const client = await server.registerUser();
  assert.equal((await client.patch('/account', { email: client.email.toUpperCase() })).status, 200);
});

test('the address changes with the right password', async () => {
  const client = await server.registerUser();
  const email = createEmail();
  const { body } = await client.patch('/account', { email, password: PASSWORD }).expect(200);
  assert.equal(body.email, email);
});

test('a change of address without a password is refused', async () => {
  const client = await server.registerUser();
  assertError(await client.patch('/account', { email: createEmail() }), 422, 'password_required');
});

test('a change of address with a wrong password is refused', async () => {
  const client = await server.registerUser();
  const changes = { email: createEmail(), password: 'wrong password' };
  assertError(await client.patch('/account', changes), 403, 'wrong_password');
});

test("a change to another user's address is refused", async () => {
  const [client, { email }] = [await server.registerUser(), await server.registerUser()];
  assertError(await client.patch('/account', { email, password: PASSWORD }), 409, 'email_taken');
});
