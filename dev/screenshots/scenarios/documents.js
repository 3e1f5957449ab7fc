const ANSWERED_CALL_COUNT = 30;

async function openReport(device, sessionTitle) {
  await device.tap(sessionTitle);
  await device.tap('results.detail.createReport');
  await device.getControl('report.share').waitFor();
}

async function openExport(device) {
  await device.tap('common.tabs.Settings');
  await device.tap('settings.export');
}

async function exportAll(device) {
  await device.tap('export.selectAll');
  await device.tap(/^(Export|Exportar) \d|exportieren$/);
}

export const scenarios = {
  report: { isFullHeight: true, run: (device) => openReport(device, 'Oak Hill · B-2409') },

  async reportPhotos(device) {
    await openReport(device, 'Oak Hill · PM-31');
    await device.frame.getByRole('checkbox').first().click();
  },

  async reportOffline(device) {
    await device.setAirplaneMode(true);
    await openReport(device, 'Oak Hill · B-2409');
    await device.tap('report.share');
    await device.getControl('report.continueWithout').waitFor();
  },

  async reportFailure(device, { page }) {
    await page.route('**/*pdf*', (route) => route.abort());
    await openReport(device, 'Oak Hill · B-2409');
    await device.tap('report.share');
    await device.getText('report.failed').waitFor();
  },

  exportNothingSelected: openExport,

  exportEmpty: { account: 'new', run: openExport },

  async exportSelection(device, { capture }) {
    await openExport(device);
    await device.select('domain.farm', 'Brook End');
    await device.tap('export.selectAll');
    await capture('all');
    await device.select('results.dashboard.period', 'results.dashboard.customPeriod');
    await device.select('domain.contextLabel', 'domain.context.postmortem');
    await device.getControl('export.clearFilters').scrollIntoViewIfNeeded();
  },

  async exportProgress(device, { page }) {
    await openExport(device);
    await device.waitUntilIdle();
    // The database stops answering part of the way through, so the device never becomes idle.
    await page.evaluate((answeredCallCount) => {
      const { postMessage } = Worker.prototype;
      let callCount = 0;
      Worker.prototype.postMessage = function postFirstMessages(message) {
        if (callCount++ < answeredCallCount) postMessage.call(this, message);
      };
      window.device.waitUntilIdle = () => {};
    }, ANSWERED_CALL_COUNT);
    await exportAll(device);
    await device.getText(/: [3-9]\d\s?%/).waitFor();
  },

  async exportFailure(device, { page }) {
    await openExport(device);
    // The stand-in for the file system encodes the text when the file is closed.
    await page.evaluate(() => {
      TextEncoder.prototype.encode = () => {
        throw new Error('Disk full');
      };
    });
    await exportAll(device);
    await device.getText('export.failed').waitFor();
  },
};
