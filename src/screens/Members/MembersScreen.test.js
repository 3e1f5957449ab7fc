import { screen, waitFor } from '@testing-library/react-native';
import { createSession } from '../../../test/support/factories';
import { press, pressMenuItem, type } from '../../../test/support/interactions';
import { openMembers, renderFarm } from '../../../test/support/renderFarm';

const EMAIL = 'colleague@farm.example';
const MEMBER_MENU = 'Actions for Test Member';

async function renderMembers(options) {
  const app = await renderFarm(options);
  await openMembers();
  await screen.findByText('Test Member');
  return app;
}

async function sendInvite(email = EMAIL) {
  await press('Invite a member');
  await type('E-mail', email);
  await press('Send invitation');
}

describe('the owner', () => {
  test('invites by e-mail and sees the invitation pending', async () => {
    const { server } = await renderMembers();

    await sendInvite(` ${EMAIL} `);

    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
    expect(server.getLastCode(EMAIL)).toBeDefined();
  });

  test('is told that nothing was sent when SMTP is down, and keeps the address', async () => {
    const { server } = await renderMembers();
    server.refuse('createInvite', { status: 503, code: 'mail_unavailable' });

    await sendInvite();

    expect(await screen.findByText(/Nothing was sent/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  test('cannot invite a member again', async () => {
    const { accounts } = await renderMembers();

    await sendInvite(accounts.member.email);

    expect(await screen.findByText(/already a member/)).toBeOnTheScreen();
  });

  test('withdraws an invitation', async () => {
    const { workspace, farmId } = await renderMembers();
    await sendInvite();

    await press(`Withdraw the invitation to ${EMAIL}`);
    await press('Withdraw');

    await waitFor(() => expect(screen.queryByText('Pending invitations')).toBeNull());
    expect(await workspace.api.listInvites(farmId)).toEqual({ invites: [] });
  });

  test('can retry when the invitations fail to load', async () => {
    const { server, farmId } = await renderFarm();
    server.addInvite(farmId, EMAIL);
    server.refuse('listInvites');
    await openMembers();

    await press('Retry');

    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  });

  test('sees a member who joined since the last sync', async () => {
    const { server, farmId, accounts } = await renderFarm();
    server.addMember(farmId, accounts.stranger.user.id);

    await openMembers();

    expect(await screen.findByText('Test Stranger')).toBeOnTheScreen();
  });

  test('removes a member', async () => {
    const { server, farmId, account } = await renderMembers();

    await pressMenuItem('Remove from farm', MEMBER_MENU);
    await screen.findByText('Remove Test Member?');
    await press('Remove');

    await waitFor(() => expect(screen.queryByText('Test Member')).toBeNull());
    expect([...server.state.farms.get(farmId).memberIds]).toEqual([account.user.id]);
  });

  test('becomes a member by transferring the farm', async () => {
    const { server, farmId, accounts } = await renderMembers();

    await pressMenuItem('Make owner', MEMBER_MENU);
    await screen.findByText('Make Test Member the owner?');
    await press('Make owner');

    expect(await screen.findByRole('button', { name: 'Leave farm' })).toBeOnTheScreen();
    expect(server.state.farms.get(farmId).row.ownerId).toBe(accounts.member.user.id);
  });

  test('sees a 403 and keeps the member', async () => {
    const { server, workspace, farmId } = await renderMembers();
    server.refuse('removeMember', { status: 403, code: 'not_owner' });

    await pressMenuItem('Remove from farm', MEMBER_MENU);
    await press('Remove');

    expect(await screen.findByText('Only the owner of the farm can do this.')).toBeOnTheScreen();
    expect(await workspace.farmRepository.listMembers(farmId)).toHaveLength(2);
  });

  test('has no action offline', async () => {
    const app = await renderMembers();

    await app.setAirplaneMode(true);

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Invite a member' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: MEMBER_MENU })).toBeNull();
  });
});

describe('a member', () => {
  test("has none of the owner's actions", async () => {
    await renderMembers({ role: 'member' });

    expect(screen.queryByRole('button', { name: /^Invite|^Actions for/ })).toBeNull();
  });

  test('leaves the farm', async () => {
    const { server, farmId, account } = await renderMembers({ role: 'member' });

    await press('Leave farm');
    await press('Leave');

    expect(await screen.findByText('No farms yet')).toBeOnTheScreen();
    expect(server.state.farms.get(farmId).memberIds).not.toContain(account.user.id);
  });

  test('is warned of unsent work before leaving', async () => {
    const { server, workspace, farmId } = await renderMembers({ role: 'member' });
    server.refuse('pushChanges', { count: Infinity });
    await createSession(workspace, { farmId });

    await press('Leave farm');

    expect(await screen.findByText(/^1 record of this farm has not been sent/)).toBeOnTheScreen();
  });

  test('sees a 409 and keeps the farm', async () => {
    const { server, workspace } = await renderMembers({ role: 'member' });
    server.refuse('removeMember', { status: 409, code: 'owner_cannot_leave' });

    await press('Leave farm');
    await press('Leave');

    expect(await screen.findByText(/^Make another member the owner/)).toBeOnTheScreen();
    expect(await workspace.farmRepository.listFarms()).toHaveLength(1);
  });
});
