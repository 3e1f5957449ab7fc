import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createApiClient } from '../../src/api/createApiClient';
import { createFakeServer, TEST_PASSWORD } from '../fakeServer';
import { createTestPlatform } from '../support/createTestPlatform';
import { startRealServer } from '../support/startRealServer';

const MAIL_TIMEOUT_MS = 10_000;

async function startFakeBackend() {
  const server = createFakeServer();
  const text = { en: 'Normal', es: 'Normal', de: 'Normal' };
  server.publishReferenceImages({
    images: [{ id: 'liver-normal', organ: 'liver', label: text, caption: text }],
  });
  return { platformOptions: { fetch: server.fetch }, getLastCode: server.getLastCode, stop() {} };
}

async function startRealBackend() {
  const server = await startRealServer();
  return {
    platformOptions: { fetch, apiUrl: server.url },
    getLastCode: (email) => server.mailbox.findLatestMessage(email)?.code,
    stop: server.stop,
  };
}

export const BACKENDS = [
  ['fake server', startFakeBackend],
  ['real server', startRealBackend],
];

/** Starts a backend for the enclosing `describe` block, and returns the app's own client for it. */
export function setUpBackend(startBackend) {
  let backend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.stop());

  function createClient(token) {
    const platform = createTestPlatform(backend.platformOptions);
    return { platform, api: createApiClient({ platform, getToken: () => token }) };
  }

  async function registerUser(fields) {
    const { token, user } = await createClient().api.register({
      name: 'Test Vet',
      email: `${randomUUID()}@practice.example`,
      password: TEST_PASSWORD,
      organisation: 'Test Practice',
      ...fields,
    });
    return { ...createClient(token), user, email: user.email, password: TEST_PASSWORD };
  }

  /** The real server sends a reset code after it has responded. */
  async function waitForCode(email) {
    const deadline = Date.now() + MAIL_TIMEOUT_MS;
    while (backend.getLastCode(email) === undefined) {
      if (Date.now() > deadline) throw new Error(`No code was sent to ${email}`);
      await setImmediate();
    }
    return backend.getLastCode(email);
  }

  async function addMember(owner, farmId) {
    const member = await registerUser({ name: 'Test Member' });
    await owner.api.createInvite(farmId, member.email);
    await member.api.acceptInvite(await waitForCode(member.email));
    return member;
  }

  return {
    createClient,
    registerUser,
    addMember,
    waitForCode,
  };
}
