import { Device } from '../../dev/automation/Device';
import { expect, test } from './support/fixtures';

async function openPreviewPage(page, previewUrl) {
  await page.setViewportSize({ width: 1600, height: 1000 });
  await page.goto(previewUrl);
  await page.getByRole('switch', { name: 'Second device' }).check();
  await expect.poll(() => page.frame('phone-2')).not.toBeNull();
  return ['phone-1', 'phone-2'].map((name) => new Device(page.frame(name)));
}

test('a sign-in on one device survives a reload and leaves the other signed out', async ({
  page,
  previewUrl,
  createUser,
}) => {
  const [firstPhone] = await openPreviewPage(page, previewUrl);
  await firstPhone.signIn(await createUser());

  const phones = await openPreviewPage(page, previewUrl);

  await expect(phones[0].getControl('common.tabs.Farms').first()).toBeVisible();
  await expect(phones[1].getControl('account.signIn.submit')).toBeVisible();
});

test('the airplane mode switch takes its device offline', async ({ page, previewUrl }) => {
  const [phone] = await openPreviewPage(page, previewUrl);

  await page
    .getByRole('region', { name: 'Phone 1 controls' })
    .getByRole('switch', { name: 'Airplane mode' })
    .check();

  await expect(phone.getText('Connect once to sign in')).toBeVisible();
});

test('a link in the mailbox opens on the chosen device', async ({
  page,
  previewUrl,
  server,
  createUser,
}) => {
  const { api, email } = await createUser();
  await api.requestPasswordReset(email);
  const [, secondPhone] = await openPreviewPage(page, previewUrl);
  await secondPhone.waitUntilStarted();

  await page
    .getByRole('article', { name: `Message to ${email}` })
    .getByRole('button', { name: 'Open on Phone 2' })
    .click();

  await expect(secondPhone.getField('account.reset.code')).toHaveValue(
    server.mailbox.findLatestMessage(email).code,
  );
});

test('Reinstall erases the sign-in', async ({ page, previewUrl, createUser }) => {
  const [phone] = await openPreviewPage(page, previewUrl);
  await phone.signIn(await createUser());
  page.once('dialog', (dialog) => dialog.accept());

  await page.getByRole('button', { name: 'Reinstall' }).first().click();

  await expect(phone.getControl('account.signIn.submit')).toBeVisible();
});

test('the PDF printer returns a PDF', async ({ request, previewUrl }) => {
  const response = await request.post(`${previewUrl}/dev/pdf`, { data: '<h1>Report</h1>' });

  expect((await response.text()).slice(0, 5)).toBe('%PDF-');
});

test('the database keeps a write when the page reloads straight after the tap', async ({
  openDevice,
  demoUsers,
}) => {
  const phone = await openDevice({ user: demoUsers.vet });
  await phone.waitUntilIdle();
  await phone.setAirplaneMode(true);
  await phone.tap('B-2417');
  await phone.tap(/continue/i);
  const advanceButton = phone.getControl('scoring.allNormalNext');

  await Promise.all([
    phone.frame.waitForEvent('load'),
    advanceButton.evaluate((button) => {
      button.click();
      window.location.reload();
    }),
  ]);

  await expect(phone.getText('37 pigs saved on this phone')).toBeVisible();
});
