import { startSession, takePhoto } from '../../automation/scoringSteps';
import {
  changeResponse,
  FARM_LIST_URL,
  PHOTO_URL,
  refuseWith,
  revokeFarmAccess,
  UPLOAD_ATTEMPT_COUNT,
} from '../networkFaults';

const openSyncStatus = (device) => device.tap('home.sync.label', { status: '' });

/** Scores one pig with two photos in airplane mode, then opens Sync status. */
async function scoreOffline(device) {
  await device.setAirplaneMode(true);
  await startSession(device);
  await takePhoto(device);
  await device.tap('domain.organ.liver');
  await takePhoto(device);
  await device.tap('scoring.finish');
  await device.tap('common.back');
  await openSyncStatus(device);
}

async function syncWithRoute(device, url, handleRoute) {
  await openSyncStatus(device);
  await device.frame.route(url, handleRoute);
  await device.tap('sync.syncNow');
}

function rejectPigs({ results, ...response }) {
  const rejected = results.PigRecord.accepted.map((id) => ({ id, code: 'invalid_row' }));
  const pigResult = { accepted: [], superseded: [], rejected };
  return { ...response, results: { ...results, PigRecord: pigResult } };
}

export const scenarios = {
  synced: openSyncStatus,

  waiting: (device) => scoreOffline(device),

  async syncing(device) {
    await device.disableIdleWait();
    await syncWithRoute(device, FARM_LIST_URL, () => {});
    await device.getText('sync.state.syncing.title').waitFor();
  },

  async failed(device) {
    await syncWithRoute(device, FARM_LIST_URL, refuseWith(503, 'database_unavailable'));
    await device.getText('sync.state.failed.title').waitFor();
  },

  async captivePortal(device) {
    await syncWithRoute(device, FARM_LIST_URL, (route) =>
      route.fulfill({ body: '<h1>Wi-Fi</h1>' }),
    );
    await device.getText('sync.portalHint').waitFor();
  },

  async signedOut(device) {
    await syncWithRoute(device, FARM_LIST_URL, refuseWith(401, 'unauthenticated'));
    await device.getText('sync.state.signedOut.title').waitFor();
  },

  rejectedRow: {
    account: 'new',
    async run(device, { page }) {
      await scoreOffline(device);
      await page.route('**/sync/push', changeResponse(rejectPigs), { times: 1 });
      await device.setAirplaneMode(false);
      await device.getText('sync.rejections.title').waitFor();
    },
  },

  failedPhotos: {
    account: 'new',
    isFullHeight: true,
    async run(device, { page }) {
      await scoreOffline(device);
      await page.route(PHOTO_URL, refuseWith(500, 'internal_error'));
      await device.setAirplaneMode(false);
      for (let attempt = 0; attempt < UPLOAD_ATTEMPT_COUNT; attempt += 1) {
        await device.waitUntilIdle();
        await device.tap('sync.syncNow');
      }
      await device.getText('sync.failedPhotos.title').waitFor();
    },
  },

  lostFarm: {
    account: 'new',
    isFullHeight: true,
    async run(device, { page, capture }) {
      await scoreOffline(device);
      await page.route(PHOTO_URL, (route) => route.abort());
      await device.setAirplaneMode(false);
      await device.waitUntilIdle();
      await revokeFarmAccess(page);
      await device.tap('sync.syncNow');
      await device.getControl('sync.lostFarm.export').waitFor();
      await capture('work');
      await device.tap('common.discard');
    },
  },
};
