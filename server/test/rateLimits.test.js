import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { assertError } from './support/apiClient.js';
import { buildRegistration, createEmail, PASSWORD } from './support/factories.js';
import { createOwnedFarm, pullFarmList } from './support/scenarios.js';
import { startTestServer } from './support/testServer.js';

const ADDRESS_LIMIT = 10;
const EMAIL_LIMIT = 2;

const server = await startTestServer({ RATE_LIMIT_MAX: `${ADDRESS_LIMIT}`, TRUST_PROXY: '1' });
after(() => server.stop());
beforeEach(() => server.pool.query('DELETE FROM rate_limits'));

const { owner, farm } = await createOwnedFarm(server);

async function exhaustLimit(limit, sendRequest) {
  for (let index = 0; index < limit; index += 1) {
    assert.notEqual((await sendRequest(index)).status, 429);
  }
}

for (const [action, sendRequest] of Object.entries({
  'sign-in': () => server.sendLogin(createEmail()),
  registration: () => server.anonymous.post('/auth/register', buildRegistration()),
  'a reset request': () => server.anonymous.post('/auth/password-reset', { email: createEmail() }),
  'reset code entry': () =>
    server.anonymous.post('/auth/password-reset/confirm', { code: 'X', password: PASSWORD }),
  inviting: () => owner.post(`/farms/${farm.id}/invites`, { email: createEmail() }),
  'invitation preview': () => owner.post('/invites/preview', { code: 'X' }),
  'invitation code entry': () => owner.post('/invites/accept', { code: 'X' }),
  'password entry': () => owner.delete('/account', { password: 'wrong password' }),
})) {
  test(`${action} is rate-limited`, async () => {
    await exhaustLimit(ADDRESS_LIMIT, sendRequest);
    assertError(await sendRequest(), 429, 'rate_limited');
  });
}

test('sign-in to one account is limited across network addresses and spellings', async () => {
  const email = createEmail();
  await exhaustLimit(EMAIL_LIMIT, (index) =>
    server.sendLogin(email).set('X-Forwarded-For', `192.0.2.${index}`),
  );
  assertError(await server.sendLogin(` ${email.toUpperCase()}`), 429, 'rate_limited');
});

test('a limited network address does not affect another behind the same proxy', async () => {
  await exhaustLimit(ADDRESS_LIMIT, () =>
    server.sendLogin(createEmail()).set('X-Forwarded-For', '192.0.2.1'),
  );
  assert.equal(
    (await server.sendLogin(createEmail()).set('X-Forwarded-For', '192.0.2.2')).status,
    401,
  );
});

test('a refusal says when to retry', async () => {
  await exhaustLimit(EMAIL_LIMIT, () => server.sendLogin(owner.email));
  const retrySeconds = Number((await server.sendLogin(owner.email)).headers['retry-after']);
  assert.ok(retrySeconds > 0 && retrySeconds <= 15 * 60);
});

test('a limit ends with its window', async () => {
  await exhaustLimit(EMAIL_LIMIT, () => server.sendLogin(owner.email));
  await server.pool.query(`UPDATE rate_limits SET expires_at = expires_at - interval '15 minutes'`);
  assert.equal((await server.sendLogin(owner.email)).status, 200);
});

test('sync is not rate-limited', async () => {
  await exhaustLimit(ADDRESS_LIMIT, () => owner.get('/sync/pull?table=Farm'));
  assert.equal((await pullFarmList(owner)).farms.length, 1);
});
