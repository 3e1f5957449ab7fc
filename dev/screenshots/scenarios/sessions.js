export const scenarios = {
  async home(device, { capture }) {
    await capture('synced');
    await device.setAirplaneMode(true);
    await device.tap('B-2417');
    await device.tap('results.detail.continueScoring');
    await device.tap('scoring.allNormalNext');
    await device.restart();
    await device.tap('common.back');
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
