import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../src/api/createApiClient';
import { TEST_PASSWORD } from '../fakeServer';
import { createTestPlatform } from './createTestPlatform';
import { createFarm, createSession } from './factories';
import { openDevice } from './openDevice';

const createPlatform = (server, fetch = globalThis.fetch) =>
  createTestPlatform({ fetch, apiUrl: server.url });

const createAnonymousApi = (server) => createApiClient({ platform: createPlatform(server) });

export function registerAccount(server) {
  const email = `${randomUUID()}@practice.example`;
  const fields = {
    name: 'Test Vet',
    email,
    organisation: 'Test Practice',
    password: TEST_PASSWORD,
  };
  return createAnonymousApi(server).register(fields);
}

export async function signInAgain(server, account) {
  const credentials = { email: account.user.email, password: TEST_PASSWORD };
  Object.assign(account, await createAnonymousApi(server).login(credentials));
}

export function connectToRealServer(server, account, fetch) {
  return openDevice({ platform: createPlatform(server, fetch), account });
}

export async function inviteMember(server, { owner, member, farmId }) {
  const { email } = member.account.user;
  await owner.api.createInvite(farmId, email);
  await member.api.acceptInvite(server.mailbox.findLatestMessage(email).code);
}

/** Returns an owner and a member who both hold one synced farm and an empty session. */
export async function openRealTeam(server, sessionFields) {
  const owner = await connectToRealServer(server, await registerAccount(server));
  const member = await connectToRealServer(server, await registerAccount(server));
  const farmId = await createFarm(owner);
  const sessionId = await createSession(owner, { farmId, ...sessionFields });
  await owner.sync();
  await inviteMember(server, { owner, member, farmId });
  await member.sync();
  return { owner, member, farmId, sessionId };
}
