import { SYNCED_TABLES } from '../../src/sync/tables.js';
import { buildFarm, buildPhoto, buildPig, buildSession, createJpeg } from './factories.js';

const TABLE_NAMES = SYNCED_TABLES.map((table) => table.name);

export function sendPush(client, farm, tables) {
  return client.post('/sync/push', { farmId: farm.id, tables });
}

export async function pushRows(client, farm, tables) {
  return (await sendPush(client, farm, tables).expect(200)).body;
}

export function sendPull(client, farm, since = 0) {
  return client.get(`/sync/pull?table=${TABLE_NAMES}&farmId=${farm.id}&since=${since}`);
}

export async function pullPage(client, farm, since) {
  return (await sendPull(client, farm, since).expect(200)).body;
}

/** Resolves to the tables of all pages after `since`. */
export async function pullTables(client, farm, since = 0) {
  const { tables, cursor, hasMore } = await pullPage(client, farm, since);
  if (!hasMore) return tables;
  const laterTables = await pullTables(client, farm, cursor);
  return Object.fromEntries(
    TABLE_NAMES.map((name) => [name, [...tables[name], ...laterTables[name]]]),
  );
}

export async function pullFarmList(client) {
  return (await client.get('/sync/pull?table=Farm').expect(200)).body;
}

export async function pullFarm(client, farm) {
  return (await pullFarmList(client)).farms.find(({ id }) => id === farm.id);
}

export async function createFarm(owner, overrides) {
  const farm = buildFarm(owner, overrides);
  await pushRows(owner, farm, { Farm: [farm] });
  return farm;
}

/** Resolves to a new user and an empty farm that they own. */
export async function createOwnedFarm(server) {
  const owner = await server.registerUser();
  return { owner, farm: await createFarm(owner) };
}

/** Resolves to a new session with one pig. */
export async function createSession(author, farm) {
  const session = buildSession(farm, author);
  const pig = buildPig(session);
  const { syncVersion } = await pushRows(author, farm, { Session: [session], PigRecord: [pig] });
  return { session, pig, cursor: syncVersion };
}

/** Resolves to a new user, their farm, and one session with one pig. */
export async function createFarmWithPig(server) {
  const { owner, farm } = await createOwnedFarm(server);
  return { owner, farm, ...(await createSession(owner, farm)) };
}

export async function createUploadedPhoto(client, farm, pig) {
  const photo = buildPhoto(pig);
  await pushRows(client, farm, { Photo: [photo] });
  const { body } = await client.put(`/photos/${photo.id}`, await createJpeg()).expect(200);
  return { ...photo, remoteKey: body.remoteKey };
}

/** Resolves to the invitation with the code from its e-mail. */
export async function sendInvite(server, owner, farm, email) {
  const { body } = await owner.post(`/farms/${farm.id}/invites`, { email }).expect(201);
  return { ...body, code: server.mailbox.getLatestCode(body.email) };
}

export async function joinFarm(server, owner, farm, user) {
  const { code } = await sendInvite(server, owner, farm, user.email);
  await user.post('/invites/accept', { code }).expect(200);
}

export async function addMember(server, owner, farm, registration) {
  const member = await server.registerUser(registration);
  await joinFarm(server, owner, farm, member);
  return member;
}
