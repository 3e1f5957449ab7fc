import { setTimeout } from 'node:timers/promises';
import { startSession } from '../../automation/scoringSteps';

const FILE_ROUTE = '**/api/ref-images/files/*';
const DOWNLOADED_FILE_COUNT = 40;
const SLOW_RESPONSE_MS = 5000;

async function openCatalogue(device, organ = 'lung') {
  await device.tap('common.tabs.Catalogue');
  await device.tap(`domain.organ.${organ}`);
}

async function openCriteria(device, organ) {
  await openCatalogue(device, organ);
  await device.tap('criteria.title');
}

async function startCalibration(device, organ) {
  await openCatalogue(device, organ);
  await device.tap('calibration.title');
  await device.tap('calibration.start');
}

async function finishCalibration(device) {
  const nextButton = device.getControl('calibration.next');
  await device.tap('catalogue.grade', { grade: 2 });
  while ((await nextButton.count()) > 0) {
    await nextButton.click();
    await device.tap('catalogue.grade', { grade: 2 });
  }
  await device.tap('calibration.showResult');
}

function interruptDownload({ page }) {
  let requestCount = 0;
  return page.route(FILE_ROUTE, (route) =>
    requestCount++ < DOWNLOADED_FILE_COUNT ? route.continue() : route.abort(),
  );
}

const blockListing = ({ page }) => page.route('**/api/ref-images?*', (route) => route.abort());

export const scenarios = {
  lung: (device) => openCatalogue(device),
  intestine: (device) => openCatalogue(device, 'intestine'),
  heart: (device) => openCatalogue(device, 'heart'),
  liver: (device) => openCatalogue(device, 'liver'),

  async filtered(device) {
    await openCatalogue(device);
    await device.select('catalogue.findingFilter', 'catalogue.topic.lobe');
    await device.select('catalogue.scoreFilter', device.translate('catalogue.grade', { grade: 2 }));
  },

  async noMatch(device) {
    await openCatalogue(device, 'heart');
    await device.select('catalogue.findingFilter', 'catalogue.topic.otherHeart');
    const mildLabel = device.translate('catalogue.severity', { severity: 1 });
    await device.select('catalogue.scoreFilter', mildLabel);
  },

  async image(device, { capture }) {
    await openCatalogue(device);
    await device.tap('catalogue.total', { total: 6, maximumTotal: 28 });
    await capture('fitted');
    await device.tap('catalogue.zoomIn');
  },

  async about(device) {
    await openCriteria(device, 'heart');
    await device.tap('catalogue.about.title');
  },

  criteriaLung: { isFullHeight: true, run: (device) => openCriteria(device, 'lung') },
  criteriaIntestine: (device) => openCriteria(device, 'intestine'),
  criteriaHeart: (device) => openCriteria(device, 'heart'),
  criteriaLiver: (device) => openCriteria(device, 'liver'),

  async calibrationQuestion(device, { capture }) {
    await startCalibration(device, 'lung');
    await capture('open');
    await device.tap('catalogue.grade', { grade: 2 });
    await capture('feedback');
    await device.tap('common.back');
  },

  async calibrationResult(device, { capture }) {
    await startCalibration(device, 'intestine');
    await finishCalibration(device);
    await capture('first');
    await device.tap('calibration.again');
  },

  downloading: {
    account: 'new',
    prepare: interruptDownload,
    async run(device, { page }) {
      await openCatalogue(device, 'intestine');
      await page.route(FILE_ROUTE, (route) =>
        setTimeout(SLOW_RESPONSE_MS).then(() => route.continue()),
      );
      await device.disableIdleWait();
      await device.tap('common.retry');
      await device.getText('catalogue.download.downloading').waitFor();
    },
  },

  async reference(device) {
    await startSession(device);
    await device.tap('scoring.reference');
  },

  partlyDownloaded: {
    account: 'new',
    prepare: interruptDownload,
    async run(device, { capture }) {
      await openCatalogue(device, 'liver');
      await capture('failed');
      await device.setAirplaneMode(true);
      await capture('offline');
      await device.tap('catalogue.spotBand.none');
    },
  },

  notDownloaded: {
    account: 'new',
    prepare: blockListing,
    async run(device, { capture }) {
      await openCatalogue(device);
      await capture('failed');
      await device.setAirplaneMode(true);
      await capture('offline');
      await device.tap('criteria.title');
    },
  },
};
