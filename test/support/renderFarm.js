import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fakeServer';
import { createFarm, createPig, createSession } from './factories';
import { press } from './interactions';
import { connectDevice } from './openTeam';
import { renderApp } from './renderApp';

/**
 * Puts the farm Oak Hill on a fake server, with an owner, a member and one session of one pig for
 * each of `batchIds`. The app is signed in as `role`: 'owner', 'member' or 'stranger'.
 */
export async function renderFarm({ role = 'owner', batchIds = [], ...appOptions } = {}) {
  const server = createFakeServer();
  const accounts = {
    owner: server.addUser({ name: 'Test Owner' }),
    member: server.addUser({ name: 'Test Member' }),
    stranger: server.addUser({ name: 'Test Stranger' }),
  };
  const ownerDevice = await connectDevice(server, accounts.owner);
  const farmId = await createFarm(ownerDevice, { location: 'Norfolk', notes: '650 sows' });
  for (const batchId of batchIds) {
    const sessionId = await createSession(ownerDevice, { farmId, batchId });
    await createPig(ownerDevice, { sessionId });
  }
  await ownerDevice.sync();
  server.addMember(farmId, accounts.member.user.id);

  const app = await renderApp({ server, account: accounts[role], ...appOptions });
  await app.workspace?.syncStore.syncNow();
  return Object.assign(app, { accounts, ownerDevice, farmId });
}

export async function openFarmDetail() {
  await press('Farms', 'tab');
  await press(/^Oak Hill, /);
  await screen.findByRole('button', { name: 'Edit farm' });
}

export async function openMembers() {
  await openFarmDetail();
  await press(/^Members, /);
}
