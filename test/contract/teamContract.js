import { buildFarm, pushFarm } from './wireRows';

export function defineTeamTests({ registerUser, addMember, waitForCode }) {
  async function setUpTeam() {
    const farm = await pushFarm(await registerUser());
    return { ...farm, member: await addMember(farm.owner, farm.farmId) };
  }

  async function setUpInvite() {
    const { owner, farmId } = await pushFarm(await registerUser());
    const invitee = await registerUser();
    const invite = await owner.api.createInvite(farmId, invitee.email);
    return { owner, farmId, invitee, invite, code: await waitForCode(invitee.email) };
  }

  test('an invitation is listed as pending', async () => {
    const { owner, farmId, invite } = await setUpInvite();

    expect(await owner.api.listInvites(farmId)).toEqual({ invites: [invite] });
  });

  test('the preview of an invitation names the farm and its owner', async () => {
    const { farmId, invitee, code } = await setUpInvite();

    expect(await invitee.api.previewInvite(code)).toEqual({
      farmId,
      farmName: 'Oak Hill',
      ownerName: 'Test Vet',
    });
  });

  test('a revoked invitation cannot be accepted', async () => {
    const { owner, farmId, invitee, invite, code } = await setUpInvite();

    await owner.api.revokeInvite(farmId, invite.id);

    await expect(invitee.api.acceptInvite(code)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('a new member pulls the earlier sessions', async () => {
    const { member, pull, session } = await setUpTeam();

    expect((await pull(0, member)).tables.Session).toEqual([session]);
  });

  test('a member cannot invite or delete the farm', async () => {
    const { member, farmId } = await setUpTeam();
    const expectedError = { status: 403, code: 'not_owner' };

    await expect(member.api.createInvite(farmId, 'new@practice.example')).rejects.toMatchObject(
      expectedError,
    );
    await expect(member.api.deleteFarm(farmId)).rejects.toMatchObject(expectedError);
  });

  test('a removed member is told so without the fields of the farm', async () => {
    const { owner, member, farmId } = await setUpTeam();

    await owner.api.removeMember(farmId, member.user.id);

    expect((await member.api.listFarms()).farms).toEqual([
      { id: farmId, accessStatus: 'not_member' },
    ]);
  });

  test('the owner cannot leave', async () => {
    const { owner, farmId } = await setUpTeam();

    await expect(owner.api.removeMember(farmId, owner.user.id)).rejects.toMatchObject({
      status: 409,
      code: 'owner_cannot_leave',
    });
  });

  test('an author who transfers the farm and leaves stays listed by name', async () => {
    const { owner, member, farmId } = await setUpTeam();

    await owner.api.transferOwnership(farmId, member.user.id);
    await owner.api.removeMember(farmId, owner.user.id);

    expect((await member.api.listFarms()).farms[0].members).toContainEqual({
      userId: owner.user.id,
      name: 'Test Vet',
      email: null,
      organisation: null,
      role: 'former',
    });
  });

  test('a farm with a session cannot be deleted', async () => {
    const { owner, farmId } = await pushFarm(await registerUser());

    await expect(owner.api.deleteFarm(farmId)).rejects.toMatchObject({
      status: 409,
      code: 'farm_has_sessions',
    });
  });

  test('a push does not revive a deleted farm', async () => {
    const owner = await registerUser();
    const { farm, push } = buildFarm(owner);
    await push({ Farm: [farm] });

    await owner.api.deleteFarm(farm.id);

    await expect(push({ Farm: [farm] })).rejects.toMatchObject({
      status: 409,
      code: 'farm_deleted',
    });
  });
}
