import { randomUUID } from 'node:crypto';
import { advancePig, startSession, takePhoto } from '../../automation/scoringSteps';
import { DEMO_FARMS } from '../../demo/demoFarms';
import { generateSessionRows } from '../../demo/generateSessionRows';
import { planSessions } from '../../demo/planSessions';
import { createRandom } from '../../demo/random';
import { exhaustUploadAttempts, PHOTO_URL, refuseWith, revokeFarmAccess } from '../networkFaults';

const RANDOM_SEED = 5;
const SESSIONS_PER_PUSH = 10;
const [DEMO_FARM] = DEMO_FARMS;

/** Gives a new account one farm. `editRows` may change the tables of each planned session. */
function prepareFarm(sessionFields, editRows = () => {}) {
  return async ({ users: { vet } }) => {
    const random = createRandom(RANDOM_SEED);
    const farmId = randomUUID();
    const authorId = vet.user.id;
    const updatedAt = new Date().toISOString();
    const farm = { id: farmId, ownerId: authorId, name: DEMO_FARM.name, updatedAt };
    const batches = { ...DEMO_FARM.batches, count: 0 };
    const plans = planSessions({ ...DEMO_FARM, batches, otherSessions: sessionFields }, random);
    await vet.api.pushChanges({ farmId, tables: { Farm: [farm] } });
    while (plans.length > 0) {
      const tables = {};
      for (const plan of plans.splice(0, SESSIONS_PER_PUSH)) {
        const rows = generateSessionRows({ plan, farmId, authorId, random });
        editRows(rows);
        Object.keys(rows).forEach((name) => (tables[name] ??= []).push(...rows[name]));
      }
      await vet.api.pushChanges({ farmId, tables });
    }
  };
}

const DRAFT = { batchId: 'B-2417', daysAgo: 0, pigCount: 12, status: 'draft' };

const MANY_SESSIONS = Array.from({ length: 500 }, (_, index) => ({
  batchId: `B-${1500 - index}`,
  daysAgo: Math.floor(index * 0.7),
  pigCount: 30,
  organs: ['lung'],
}));

function addSyncConflicts({ PigRecord, LungScore }) {
  PigRecord[1].pigNo = PigRecord[0].pigNo;
  LungScore.slice(-4).forEach((score) => (score.method = 'LOBE7_0_5'));
}

/** The first two pigs share a number, and only one of them has the lung score. */
function addMergeableDuplicate({ PigRecord: [firstPig, secondPig], ...tables }) {
  secondPig.pigNo = firstPig.pigNo;
  for (const [name, rows] of Object.entries(tables)) {
    const emptiedPig = name === 'LungScore' ? secondPig : firstPig;
    const index = rows.findIndex((row) => row.pigId === emptiedPig.id);
    if (index >= 0) rows.splice(index, 1);
  }
}

const openDashboard = (device) => device.tap('common.tabs.Dashboard');

async function openLatestSession(device, farmName, context) {
  await openDashboard(device);
  if (farmName) await device.select('domain.farm', farmName);
  if (context) await device.select('domain.contextLabel', `domain.context.${context}`);
  await device.waitUntilIdle();
  await device.tap(/^(Open|Abrir) | öffnen/);
}

async function openCompletedSession(device) {
  await openDashboard(device);
  await device.tap('results.trend.earlier');
  await device.tap('results.trend.open', { batchId: 'B-2409' });
}

const openPigs = (device) => device.tap(/^(Pigs|Cerdos|Schweine) \(/);

export const scenarios = {
  async 'detail-completed'(device, { capture }) {
    await openCompletedSession(device);
    await capture('summary');
    await device.tap(/(APP.index|Índice APP)/i);
    await capture('term');
    await device.tap('common.close');
    await device.tap('results.summary.allFigures');
    await capture('figures');
    await device.tap('common.close');
    await openPigs(device);
    await capture('pigs');
    await device.tap(/^(Photos|Fotos) \(/);
  },
  'detail-four-organs': {
    isFullHeight: true,
    run: (device) => openLatestSession(device, 'Brook End'),
  },
  async 'detail-draft'(device, { capture }) {
    await openLatestSession(device, 'Oak Hill', 'postmortem');
    await capture('summary');
    await device.tap('results.conclusion.write');
    await device.fill('results.conclusion.label', 'Send lung samples for culture.');
    await capture('conclusion');
    await device.tap('common.done');
    await openPigs(device);
    await capture('pigs');
    await device.tap('common.moreActions');
    await device.tap('results.detail.deleteSession');
    await device.getControl('common.cancel').waitFor();
  },
  'detail-conflicts': {
    account: 'new',
    prepare: prepareFarm([DRAFT], addSyncConflicts),
    async run(device, { capture }) {
      await device.tap(/B-2417/);
      await capture('summary');
      await openPigs(device);
    },
  },
  'detail-merge': {
    account: 'new',
    prepare: prepareFarm([DRAFT], addMergeableDuplicate),
    async run(device, { capture }) {
      await device.tap(/B-2417, /);
      await capture('banner');
      await device.tap('results.duplicates.merge');
    },
  },
  'detail-lost-farm': {
    account: 'new',
    prepare: prepareFarm([DRAFT]),
    async run(device, { page, capture }) {
      await device.setAirplaneMode(true);
      await device.tap('home.continueAtPig', { pigNo: DRAFT.pigCount + 1 });
      await advancePig(device);
      await device.tap('common.back');
      await revokeFarmAccess(page);
      await page.route('**/sync/push', refuseWith(403, 'not_member'));
      await device.setAirplaneMode(false);
      await device.getText('home.noAccess').waitFor();
      await capture('home');
      await device.tap(/B-2417, /);
    },
  },
  'detail-no-pigs': {
    account: 'new',
    prepare: prepareFarm([{ ...DRAFT, pigCount: 0 }]),
    async run(device, { capture }) {
      await openDashboard(device);
      await capture('dashboard');
      await device.tap('common.tabs.Home');
      await device.tap(/B-2417/);
    },
  },
  'detail-failed-photo': {
    account: 'new',
    async run(device, { page, capture }) {
      await page.route(PHOTO_URL, refuseWith(500, 'internal_error'));
      await startSession(device);
      await takePhoto(device);
      await device.tap('scoring.finish');
      await exhaustUploadAttempts(device);
      await capture('summary');
      await device.tap('results.detail.showPigs');
    },
  },
  dashboard: { isFullHeight: true, run: openDashboard },
  'dashboard-different-method': {
    isFullHeight: true,
    async run(device) {
      await openDashboard(device);
      await device.select('domain.farm', 'Brook End');
      await device.select('results.dashboard.metric', 'results.metric.meanLungTotal');
      await device.select('results.dashboard.period', 'results.dashboard.customPeriod');
    },
  },
  'dashboard-empty': { account: 'new', run: openDashboard },
  'dashboard-one-session': { account: 'new', prepare: prepareFarm([DRAFT]), run: openDashboard },
  'dashboard-500-sessions': {
    account: 'new',
    prepare: prepareFarm(MANY_SESSIONS),
    run: openDashboard,
  },
  async compare(device, { capture }) {
    await openDashboard(device);
    await device.tap('results.compare.open');
    await capture('two');
    await device.tap('common.back');
    await device.tap(/\(\d+\)$/);
    for (const batchId of ['B-2401', 'B-2393', 'B-2385', 'B-2377']) {
      await device.tap(batchId);
    }
    await device.tap('results.compare.open');
  },
};
