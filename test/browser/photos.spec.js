import { startSession, takePhoto } from '../../dev/automation/scoringSteps';
import { expect, test } from './support/fixtures';

test('a photo taken offline survives a restart and reaches a second device', async ({
  openDevice,
  createUser,
}) => {
  const user = await createUser();
  const phone = await openDevice({ user });
  await phone.setAirplaneMode(true);
  await startSession(phone, { batchId: 'B-1' });
  await takePhoto(phone);
  await phone.getControl('View photo').waitFor();
  await phone.waitUntilIdle();
  await phone.restart();
  await phone.tap('View photo');
  await expect(phone.getText('photos.uploadPending')).toBeVisible();

  await phone.setAirplaneMode(false);
  await expect(phone.getText('photos.uploadPending')).toBeHidden();

  const secondPhone = await openDevice({ user });
  await secondPhone.tap(/B-1/);
  await secondPhone.tap(/^Photos \(/);
  const image = secondPhone.frame.getByRole('img', { name: 'Photo: Lungs' });
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
});
