import { randomUUID } from 'node:crypto';
import { registerDemoUser } from './demoClient';
import { DEMO_FARMS } from './demoFarms';
import { DEMO_USERS } from './demoUsers';
import { generateSessionRows } from './generateSessionRows';
import { planSessions } from './planSessions';
import { createRandom } from './random';

const RANDOM_SEED = 2417;

async function pushRows(client, farmId, tables) {
  const { results } = await client.api.pushChanges({ farmId, tables });
  for (const [table, { rejected }] of Object.entries(results)) {
    if (rejected.length > 0)
      throw new Error(`A demo ${table} row was rejected: ${rejected[0].code}`);
  }
}

async function createFarm({ farm, clients, mailbox }) {
  const { name, location, notes } = farm;
  const owner = clients[farm.owner];
  const id = randomUUID();
  const updatedAt = new Date().toISOString();
  await pushRows(owner, id, {
    Farm: [{ id, ownerId: owner.user.id, name, location, notes, updatedAt }],
  });

  for (const member of farm.members.map((role) => clients[role])) {
    await owner.api.createInvite(id, member.email);
    const invitation = await mailbox.findLatestMessage(member.email);
    await member.api.acceptInvite(invitation.code);
  }
  return id;
}

/**
 * Creates the demo users and farms through the API at `apiUrl`, and returns the users' clients by
 * role. `emailPrefix` makes a separate copy on a server that already has one.
 */
export async function loadDemoData({ apiUrl, mailbox, emailPrefix = '' }) {
  const random = createRandom(RANDOM_SEED);
  const clients = {};
  for (const [role, profile] of Object.entries(DEMO_USERS)) {
    clients[role] = await registerDemoUser(apiUrl, {
      ...profile,
      email: emailPrefix + profile.email,
    });
  }

  const { vet } = clients;
  for (const farm of DEMO_FARMS) {
    const farmId = await createFarm({ farm, clients, mailbox });
    for (const plan of planSessions(farm, random)) {
      const tables = generateSessionRows({ plan, farmId, authorId: vet.user.id, random });
      await pushRows(vet, farmId, tables);
      await Promise.all(tables.Photo.map(vet.uploadPhoto));
    }
  }
  return clients;
}
