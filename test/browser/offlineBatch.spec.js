import { advancePig, scoreLobes, startSession, tapScore } from '../../dev/automation/scoringSteps';
import { expect, test } from './support/fixtures';

const PIG_COUNT = 30;

/** Every third pig has pneumonia with the total 3, and every fifth has pleurisy grade 2. */
async function scorePig(device, pigNo) {
  if (pigNo % 3 === 0) await scoreLobes(device, { cranialLeft: 1, middleRight: 2 });
  if (pigNo % 5 === 0) await tapScore(device, 'domain.finding.pleurisy', 2);
  await advancePig(device);
}

async function expectBatchFigures(device) {
  await expect(device.getControl('Pigs (30)')).toBeVisible();
  await expect(device.getText(/^10\/30/)).toBeVisible();
  await expect(device.getText(/^1\.00$/)).toBeVisible();
  await expect(device.getText(/^0\.40$/)).toBeVisible();
}

test('Acceptance check 3: a batch scored offline survives a reload and reaches a second device', async ({
  openDevice,
  createUser,
}) => {
  test.slow();
  const user = await createUser();
  const phone = await openDevice({ user });
  await phone.setAirplaneMode(true);
  await startSession(phone);
  for (let pigNo = 1; pigNo <= PIG_COUNT; pigNo += 1) await scorePig(phone, pigNo);

  await phone.restart();
  await expect(phone.getControl('Pig 31, change number')).toBeVisible();
  await phone.tap('scoring.finish');
  await expectBatchFigures(phone);
  await phone.tap('common.back');
  await expect(phone.getText('32 waiting to sync')).toBeVisible();

  await phone.setAirplaneMode(false);
  await expect(phone.getText('home.sync.synced')).toBeVisible();

  const secondPhone = await openDevice({ user });
  await secondPhone.tap('Oak Hill · B-2418');
  await expectBatchFigures(secondPhone);
});
