import { advancePig, takePhoto, tapScore } from '../../dev/automation/scoringSteps';
import { createEmailPrefix } from '../../dev/demo/demoUsers';
import { expect, test } from './support/fixtures';
import { downloadSharedFile } from './support/shareSheet';

const TEST_TIMEOUT_MS = 360_000;
const PASSWORD = 'a long enough password';
const FIRST_BATCH = { pigCount: 100, pneumoniaInterval: 4, photoPigNumbers: [4, 40, 80] };
const SECOND_BATCH = { pigCount: 10, pneumoniaInterval: 2, photoPigNumbers: [] };

async function register(phone, { name, email }) {
  await phone.tap('Create an account');
  await phone.fill('Name', name);
  await phone.fill('E-mail', email);
  await phone.fill('Password', PASSWORD);
  await phone.tap('Create account');
  await expect(phone.getText('No sessions yet')).toBeVisible();
}

/** Every `pneumoniaInterval`-th pig has the lung total 2, and every tenth has milk spots. */
async function scoreBatch(phone, { pigCount, pneumoniaInterval, photoPigNumbers }) {
  for (let pigNo = 1; pigNo <= pigCount; pigNo += 1) {
    if (pigNo % pneumoniaInterval === 0) await tapScore(phone, 'Right middle lobe', 2);
    if (photoPigNumbers.includes(pigNo)) await takePhoto(phone);
    if (pigNo % 10 === 0) await tapScore(phone, 'Milk spots', '1–10');
    await advancePig(phone);
  }
  await phone.tap('Finish');
}

async function completeSession(phone) {
  await phone.tap('Complete');
  await expect(phone.getText('Completed, read-only')).toBeVisible();
}

test("a vet's full day, from registration to account deletion", async ({ openDevice, server }) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  const emailPrefix = createEmailPrefix();
  const vet = { name: 'Test Vet', email: `${emailPrefix}vet@practice.example` };
  const colleague = { name: 'Test Manager', email: `${emailPrefix}manager@farm.example` };
  const phone = await openDevice();
  const colleaguePhone = await openDevice();
  // Chromium slows the frames of a background tab, and each tap waits for two.
  await phone.frame.bringToFront();

  await test.step('register', () => register(phone, vet));

  await test.step('create a farm', async () => {
    await phone.tap('Farms');
    await phone.tap('New farm');
    await phone.fill('Farm name', 'Mill Lane');
    await phone.tap('Create farm');
    await expect(phone.getText('Only you so far')).toBeVisible();
  });

  await test.step('invite a colleague, who joins', async () => {
    await phone.tap(/^Members, /);
    await phone.tap('Invite a member');
    await phone.fill('E-mail', colleague.email);
    await phone.tap('Send invitation');
    await expect(phone.getText('Pending invitations')).toBeVisible();
    await phone.tap('Back');
    await phone.tap('Back');

    await register(colleaguePhone, colleague);
    await colleaguePhone.openLink(server.mailbox.findLatestMessage(colleague.email).link);
    await colleaguePhone.tap('Join farm');
    await expect(colleaguePhone.getText('You joined Mill Lane')).toBeVisible();
  });

  await test.step('score 100 pigs offline in line mode, with photos', async () => {
    await phone.setAirplaneMode(true);
    await phone.tap('Home');
    await phone.tap('New session');
    await phone.fill('Batch ID', 'M-1');
    await phone.tap('Start scoring');
    await phone.tap('Line');
    await scoreBatch(phone, FIRST_BATCH);
    await expect(phone.getText(/^25\/100/)).toBeVisible();
    await expect(phone.getControl('Photos (3)')).toBeVisible();
  });

  await test.step('score a second batch through Next batch', async () => {
    await phone.tap('More actions');
    await phone.tap('Next batch');
    await phone.fill('Batch ID', 'M-2');
    await phone.tap('Start scoring');
    await scoreBatch(phone, SECOND_BATCH);
    await expect(phone.getText(/^5\/10/)).toBeVisible();
    await phone.tap('Back');
  });

  await test.step('sync', async () => {
    await expect(phone.getText('115 waiting to sync')).toBeVisible();
    await phone.setAirplaneMode(false);
    await expect(phone.getText(/^Synced$/)).toBeVisible();

    await colleaguePhone.restart();
    await colleaguePhone.tap('Mill Lane · M-1');
    await expect(colleaguePhone.getText(/^25\/100/)).toBeVisible();
  });

  await test.step('complete both sessions', async () => {
    await phone.tap('Mill Lane · M-2');
    await completeSession(phone);
    await phone.tap('Back');
    await phone.tap('Mill Lane · M-1');
    await phone.tap('Write conclusion');
    await phone.fill('Your conclusion and advice', 'Review the vaccination schedule.');
    await phone.tap('Done');
    await completeSession(phone);
    await phone.tap('Back');
  });

  await test.step('compare the batches', async () => {
    await phone.tap('Dashboard');
    await phone.tap('Compare all figures');
    await expect(phone.getText('Mean score of affected lungs')).toBeVisible();
    await expect(phone.getText(/^25%$/)).toBeVisible();
    await expect(phone.getText(/^50%$/)).toBeVisible();
    await phone.tap('Back');
  });

  await test.step('share a report', async () => {
    await phone.tap('Home');
    await phone.tap('Mill Lane · M-1');
    await phone.tap('Create report');
    await phone.tap('Share');
    const pdf = (await downloadSharedFile(phone)).bytes.toString('latin1');
    expect(pdf).toMatch(/^%PDF-/);
    expect(pdf).toContain('/DCTDecode');
    await phone.tap('Back');
  });

  await test.step('export the first batch', async () => {
    await phone.tap('Export');
    await phone.tap('CSV, one row per pig');
    await phone.tap('Export 1 session');
    const csv = (await downloadSharedFile(phone)).bytes.toString();
    const pigNumbers = [...csv.matchAll(/,M-1,(\d+),/g)].map(([, pigNo]) => Number(pigNo));
    expect(pigNumbers).toEqual(Array.from({ length: 100 }, (_, index) => index + 1));
    await phone.tap('Back');
    await phone.tap('Back');
  });

  await test.step('delete the account', async () => {
    await phone.tap('Settings');
    await phone.tap('Delete account');
    await expect(phone.getText('Others would lose a farm')).toBeVisible();
    await phone.fill('Password', PASSWORD);
    await phone.tap('Delete my account');
    await phone.tap('Delete for good');
    await expect(phone.getText('Your account has been deleted.')).toBeVisible();

    await colleaguePhone.restart();
    await expect(colleaguePhone.getText('No sessions yet')).toBeVisible();
  });
});
