import { advancePig } from '../../automation/scoringSteps';
import { reconnectDevice } from '../networkFaults';

const PULL_REQUESTS = '**/api/sync/pull*';

export const scenarios = {
  async home(device, { capture }) {
    await capture('synced');
    await device.setAirplaneMode(true);
    await device.tap('home.continueAtPig', { pigNo: 37 });
    await advancePig(device);
    await device.tap('common.back');
  },
  async homeFailed(device, { page }) {
    await page.route(PULL_REQUESTS, (route) => route.fulfill({ status: 503 }));
    await reconnectDevice(device);
    await device.getText('home.sync.failed').waitFor();
  },
  async homeSyncing(device, { page }) {
    // The request is never answered, so the device never becomes idle.
    await page.route(PULL_REQUESTS, () => {});
    await device.disableIdleWait();
    await reconnectDevice(device);
    await device.getText('home.sync.syncing').waitFor();
  },
  async recovery(device, { page }) {
    // A faulty formatter throws during a render, which React logs.
    await page.evaluate(() => {
      console.error = () => {};
      Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: undefined });
    });
    await device.tap('home.newSession');
    await device.getText('common.recoveryTitle').waitFor();
  },
  homeEmpty: { account: 'new', run: () => {} },
  async all(device, { capture }) {
    await device.tap('home.allSessions');
    await capture('unfiltered');
    await device.fill('home.search', 'no such farm');
  },
  async setup(device, { capture }) {
    await device.tap('home.newSession');
    await device.select('domain.farm', 'Oak Hill');
    await device.fill('domain.batchId', 'B-2418');
    await device.tap('domain.organ.intestine');
    await capture('filled');
    await device.select('domain.farm', 'Brook End');
    await capture('differentMethod');
    await device.tap('domain.date');
  },
  async setupExisting(device, { capture }) {
    await device.tap('Oak Hill · PM-31');
    await device.tap('common.moreActions');
    await device.tap('results.detail.editSession');
    await device.getText('sessionSetup.methodLocked').waitFor();
    await capture('methodLocked');
    await device.tap('common.back');
    await device.tap('common.moreActions');
    await device.tap('results.detail.nextBatch');
    await device.getText('sessionSetup.sameSetup').waitFor();
  },
  setupErrors: {
    account: 'new',
    async run(device, { capture }) {
      await device.tap('home.newSession');
      for (const organ of ['lung', 'intestine', 'heart', 'liver']) {
        await device.tap(`domain.organ.${organ}`);
      }
      await device.tap('sessionSetup.startScoring');
      await capture('fields');
      await device.tap('common.back');
    },
  },
};
