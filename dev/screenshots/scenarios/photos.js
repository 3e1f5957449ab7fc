import { startSession, takePhoto } from '../../automation/scoringSteps';
import { exhaustUploadAttempts, PHOTO_URL, refuseWith } from '../networkFaults';

async function openCamera(device) {
  await startSession(device);
  await device.tap('scoring.photo');
  await device.getControl('photos.takePhoto').waitFor();
}

async function startSessionWithPhoto(device) {
  await startSession(device);
  await takePhoto(device);
  await device.getControl('scoring.viewPhoto').waitFor();
}

async function openSessionPhotos(device) {
  await device.tap(/B-2409/);
  await device.tap(/^(Photos|Fotos) \(/);
}

const openFirstPhoto = (device) => device.tap(/^(Pig|Cerdo|Schwein) \d+, /);

export const scenarios = {
  async camera(device, { capture }) {
    await openCamera(device);
    await capture('viewfinder');
    await device.tap('photos.flash');
    await capture('flash');
    await device.tap('photos.takePhoto');
    await device.getControl('photos.usePhoto').waitFor();
    await capture('review');
    await device.tap('common.back');
  },
  async 'capture-error'(device, { page }) {
    await openCamera(device);
    // The preview's camera encodes its photo with convertToBlob.
    await page.evaluate(() => {
      OffscreenCanvas.prototype.convertToBlob = () => Promise.reject(new Error('Capture failed'));
    });
    await device.tap('photos.takePhoto');
    await device.getText('photos.captureFailed').waitFor();
  },
  async pending(device, { capture }) {
    await device.setAirplaneMode(true);
    await startSessionWithPhoto(device);
    await capture('thumbnail');
    await device.tap('scoring.viewPhoto');
    await capture('viewer');
    await device.tap('photos.deletePhoto');
  },
  'upload-failed': {
    account: 'copy',
    async run(device, { page, capture }) {
      await page.route(PHOTO_URL, refuseWith(500, 'internal_error'));
      await startSessionWithPhoto(device);
      await exhaustUploadAttempts(device);
      await capture('thumbnail');
      await device.tap('scoring.viewPhoto');
      await device.getText('photos.uploadFailedMessage').waitFor();
    },
  },
  async 'not-downloaded'(device, { capture }) {
    await device.setAirplaneMode(true);
    await openSessionPhotos(device);
    await capture('grid');
    await openFirstPhoto(device);
    await capture('viewer');
    await device.setAirplaneMode(false);
  },
};
