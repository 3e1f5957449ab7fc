import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'another long password';

async function requestResetMail(phone, server, email) {
  await phone.tap('Forgot password?');
  await phone.fill('E-mail', email);
  await phone.tap('Send code');
  await expect.poll(() => server.mailbox.findLatestMessage(email)).toBeDefined();
  return server.mailbox.findLatestMessage(email);
}

test('a user registers with the return key and stays signed in offline', async ({ openDevice }) => {
  const phone = await openDevice();
  await phone.tap('Create an account');
  await phone.getField('Name').focus();

  for (const text of ['Test Vet', 'Test Practice', `${randomUUID()}@vet.example`, NEW_PASSWORD]) {
    await phone.frame.keyboard.insertText(text);
    await phone.frame.keyboard.press('Enter');
    await phone.waitUntilIdle();
  }
  await expect(phone.getControl('New session').first()).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.restart();

  await expect(phone.getControl('New session').first()).toBeVisible();
});

test('the link in the e-mail resets a password', async ({ openDevice, createUser, server }) => {
  const { email } = await createUser();
  const phone = await openDevice();
  const mail = await requestResetMail(phone, server, email);

  await phone.openLink(mail.link);
  await expect(phone.getField('Code')).toHaveValue(mail.code);
  await phone.fill('New password', NEW_PASSWORD);
  await phone.tap('Set password and sign in');
  await expect(phone.getControl('New session').first()).toBeVisible();

  const secondPhone = await openDevice({ user: { email, password: NEW_PASSWORD } });
  await expect(secondPhone.getControl('New session').first()).toBeVisible();
});

test("the reset e-mail is in the app's language", async ({ openDevice, createUser, server }) => {
  const { email } = await createUser();
  const phone = await openDevice({ language: 'de' });

  await phone.tap('account.signIn.forgotPassword');
  await phone.fill('account.fields.email', email);
  await phone.tap('account.reset.sendCode');

  await expect.poll(() => server.mailbox.findLatestMessage(email)?.subject).toContain('Passwort');
});

test('an owner transfers a farm and deletes the account', async ({ openDevice, demoUsers }) => {
  const { vet, manager } = demoUsers;
  const phone = await openDevice({ user: vet });
  await phone.tap('Settings');
  await phone.tap('Delete account');

  await phone.tap('Transfer Oak Hill');
  await phone.tap(manager.email);
  await phone.tap('Make owner');
  await expect(phone.getText('1 farm that you own')).toBeVisible();
  await phone.tap('Keep without my name');
  await phone.fill('Password', vet.password);
  await phone.tap('Delete my account');
  await phone.tap('Delete for good');

  await expect(phone.getText('Your account has been deleted.')).toBeVisible();
  await expect(vet.api.getAccount()).rejects.toMatchObject({ status: 401 });
  expect((await manager.api.listFarms()).farms).toContainEqual(
    expect.objectContaining({ name: 'Oak Hill', ownerId: manager.user.id }),
  );
});
