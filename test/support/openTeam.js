import { createFakeServer } from '../fakeServer';
import { createTestPlatform } from './createTestPlatform';
import { createFarm, createPig, createSession } from './factories';
import { openDevice, syncInOrder } from './openDevice';

export function connectDevice(server, account = server.addUser()) {
  return openDevice({ platform: createTestPlatform({ fetch: server.fetch }), account });
}

/** Returns a fake server and one phone, which has an unsent farm and session. */
export async function openUnsyncedSession() {
  const server = createFakeServer();
  const device = await connectDevice(server);
  const farmId = await createFarm(device);
  const sessionId = await createSession(device, { farmId });
  return { server, device, farmId, sessionId };
}

/** Returns an owner and a member who both hold one synced farm, session and pig. */
export async function openTeam() {
  const { server, device: owner, farmId, sessionId } = await openUnsyncedSession();
  const member = await connectDevice(server);
  const { id: pigId } = await createPig(owner, { sessionId });
  await owner.sync();
  server.addMember(farmId, member.userId);
  await syncInOrder(member, owner);
  server.requests.length = 0;
  return { server, owner, member, farmId, sessionId, pigId };
}

/** Runs `action` while the response to the device's next `operation` is on its way. */
export async function runDuringSync({ server, device, operation }, action) {
  const delay = server.delayResponse(operation);
  const sync = device.sync();
  await delay.arrival;
  await action();
  delay.release();
  await sync;
}

export const listPushedTables = (server) =>
  server.listRequests('pushChanges').map(({ body }) => body.tables);

export const repeatPig = (count, fields = {}) => Array(count).fill(fields);

export const FOUR_ORGANS = { scores: { lung: {}, intestine: {}, heart: {}, liver: {} } };
