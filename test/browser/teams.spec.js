import { expect, test } from './support/fixtures';

async function openMembers(phone, farmName) {
  await phone.tap('Farms');
  await phone.tap(new RegExp(`^${farmName}, `));
  await phone.tap(/^Members, /);
}

async function sendInvite(phone, email) {
  await phone.tap('Invite a member');
  await phone.fill('E-mail', email);
  await phone.tap('Send invitation');
  await expect(phone.getText('Pending invitations')).toBeVisible();
}

test("an invited user joins through the mailbox and sees the farm's earlier sessions and photos", async ({
  openDevice,
  demoUsers: { vet, trainee },
  server,
}) => {
  const ownerPhone = await openDevice({ user: vet });
  await openMembers(ownerPhone, 'Oak Hill');
  await sendInvite(ownerPhone, trainee.email);

  const phone = await openDevice();
  await expect(phone.getControl('Sign in').first()).toBeVisible();
  await phone.openLink(server.mailbox.findLatestMessage(trainee.email).link);
  await phone.fill('E-mail', trainee.email);
  await phone.fill('Password', trainee.password);
  await phone.tap('Sign in');
  await expect(phone.getText('Join Oak Hill?')).toBeVisible();
  await phone.tap('Join farm');
  await phone.tap('Oak Hill · B-2409');
  await phone.tap(/^Photos/);

  const photo = phone
    .getControl(/^Pig \d+, /)
    .first()
    .locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('a withdrawn code no longer joins the farm', async ({ openDevice, createUser, server }) => {
  const [owner, colleague] = [await createUser(), await createUser()];
  const ownerPhone = await openDevice({ user: owner });
  await ownerPhone.tap('Farms');
  await ownerPhone.tap('New farm');
  await ownerPhone.fill('Farm name', 'Mill Lane');
  await ownerPhone.tap('Create farm');
  await ownerPhone.tap(/^Members, /);
  await sendInvite(ownerPhone, colleague.email);
  await ownerPhone.tap(/^Withdraw the invitation/);
  await ownerPhone.tap('Withdraw');
  await expect(ownerPhone.getText('Pending invitations')).toBeHidden();

  const phone = await openDevice({ user: colleague });
  await phone.tap('Join a farm with a code');
  await phone.fill('Invitation code', server.mailbox.findLatestMessage(colleague.email).code);
  await phone.tap('Continue');

  await expect(phone.getText('This code is wrong, already used or expired.')).toBeVisible();
});
