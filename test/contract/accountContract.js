import { pushFarm } from './wireRows';

const NEW_PASSWORD = 'another long password';

export function defineAccountTests({ createClient, registerUser, addMember, waitForCode }) {
  const login = (email, password) => createClient().api.login({ email, password });

  test('registration returns the profile with a default lung method', async () => {
    const { user } = await registerUser({ email: ' First.Vet@Practice.Example ' });

    expect(user).toEqual({
      id: expect.any(String),
      email: 'first.vet@practice.example',
      name: 'Test Vet',
      organisation: 'Test Practice',
      defaultLungMethod: 'LOBE7_0_4',
      createdAt: expect.any(String),
    });
  });

  test('an address that differs only in letter case is taken', async () => {
    const { email } = await registerUser();

    await expect(registerUser({ email: email.toUpperCase() })).rejects.toMatchObject({
      status: 409,
      code: 'email_taken',
    });
  });

  test('sign-in returns the registered user', async () => {
    const { user, email, password } = await registerUser();

    expect((await login(email.toUpperCase(), password)).user).toEqual(user);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email, password } = await registerUser();
    const expectedError = { status: 401, code: 'invalid_credentials' };

    await expect(login(email, 'wrong password')).rejects.toMatchObject(expectedError);
    await expect(login('nobody@practice.example', password)).rejects.toMatchObject(expectedError);
  });

  test('sign-out revokes the token', async () => {
    const { api } = await registerUser();

    await api.logout();

    await expect(api.listFarms()).rejects.toMatchObject({ status: 401, code: 'unauthenticated' });
  });

  test('a profile change is returned by the next read', async () => {
    const { api, user } = await registerUser();
    const fields = { name: 'Senior Vet', defaultLungMethod: 'LOBE_PERCENT' };

    await api.updateAccount(fields);

    expect(await api.getAccount()).toEqual({ ...user, ...fields });
  });

  test.each([
    [undefined, 422, 'password_required'],
    ['wrong password', 403, 'wrong_password'],
  ])('an address change with the password %s is refused', async (password, status, code) => {
    const { api } = await registerUser();

    await expect(
      api.updateAccount({ email: 'new@practice.example', password }),
    ).rejects.toMatchObject({ status, code });
  });

  test('a password change revokes the other tokens only', async () => {
    const { api, user, email, password } = await registerUser();
    const otherDevice = createClient((await login(email, password)).token);

    await api.changePassword({ currentPassword: password, newPassword: NEW_PASSWORD });

    await expect(otherDevice.api.getAccount()).rejects.toMatchObject({ status: 401 });
    expect(await api.getAccount()).toEqual(user);
  });

  test('a reset code sets the password, in any letter case and spacing', async () => {
    const { api, user, email } = await registerUser();
    await api.requestPasswordReset(email);
    const code = (await waitForCode(email)).toLowerCase().replaceAll('-', ' ');

    await api.confirmPasswordReset({ code, password: NEW_PASSWORD });

    expect((await login(email, NEW_PASSWORD)).user).toEqual(user);
  });

  test('a reset code works once', async () => {
    const { api, email } = await registerUser();
    await api.requestPasswordReset(email);
    const body = { code: await waitForCode(email), password: NEW_PASSWORD };
    await api.confirmPasswordReset(body);

    await expect(api.confirmPasswordReset(body)).rejects.toMatchObject({
      status: 422,
      code: 'invalid_code',
    });
  });

  test('the deletion preview counts the data and names the other members', async () => {
    const { owner, farmId } = await pushFarm(await registerUser());
    const member = await addMember(owner, farmId);

    expect(await owner.api.getAccountDeletionPreview()).toMatchObject({
      farmCount: 1,
      sessionCount: 1,
      photoCount: 1,
      sharedSessionCount: 0,
      sharedFarms: [{ id: farmId, name: 'Oak Hill', members: [{ userId: member.user.id }] }],
    });
  });

  test('account deletion deletes the farms of the user for their members', async () => {
    const { owner, farmId } = await pushFarm(await registerUser());
    const member = await addMember(owner, farmId);

    await owner.api.deleteAccount({ password: owner.password });

    expect((await member.api.listFarms()).farms).toEqual([
      { id: farmId, accessStatus: 'farm_deleted' },
    ]);
  });

  describe('account deletion with a session on the farm of another user', () => {
    async function setUpSharedSession() {
      const { owner: author, farmId, pull } = await pushFarm(await registerUser());
      const owner = await addMember(author, farmId);
      await author.api.transferOwnership(farmId, owner.user.id);
      return {
        deleteAuthor: (anonymizeSharedSessions) =>
          author.api.deleteAccount({ password: author.password, anonymizeSharedSessions }),
        pullTables: async () => (await pull(0, owner)).tables,
      };
    }

    test('needs a choice', async () => {
      const { deleteAuthor } = await setUpSharedSession();

      await expect(deleteAuthor()).rejects.toMatchObject({
        code: 'shared_sessions_choice_required',
      });
    });

    test('can keep the session without an author', async () => {
      const { deleteAuthor, pullTables } = await setUpSharedSession();

      await deleteAuthor(true);

      expect((await pullTables()).Session).toMatchObject([{ authorId: null, deleted: false }]);
    });

    test('can delete the session with its pigs', async () => {
      const { deleteAuthor, pullTables } = await setUpSharedSession();

      await deleteAuthor(false);

      expect(await pullTables()).toMatchObject({
        Session: [{ deleted: true }],
        PigRecord: [{ deleted: true }],
      });
    });
  });
}
