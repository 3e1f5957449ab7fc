import { refuseWith } from '../networkFaults';

const INVITES_URL = /\/farms\/[^/]+\/invites$/;
const INVITED_EMAIL = 'herdsperson@pluckscore.example';
const LONG_NAME = 'Agrargenossenschaft Oberes Mühlenbachtal, Schweinemastanlage Nord';

const openFarms = (device) => device.tap('common.tabs.Farms');

async function openFarm(device, name) {
  await openFarms(device);
  await device.tap(new RegExp(`^${name}, `));
}

async function openMembers(device, farmName) {
  await openFarm(device, farmName);
  await device.tap('farms.members.title');
}

async function createFarm(device, name) {
  await openFarms(device);
  await device.tap('farms.form.newTitle');
  await device.fill('sessionSetup.farmName', name);
  await device.tap('farms.form.create');
}

async function sendInvite(device) {
  await device.tap('farms.invite.action');
  await device.fill('account.fields.email', INVITED_EMAIL);
  await device.tap('farms.invite.submit');
}

async function selectMemberAction(device, action) {
  await device.tap('farms.members.actions', { name: 'Demo Farm Manager' });
  await device.tap(action);
  await device.getControl('common.cancel').waitFor();
}

/** Invites the trainee to Oak Hill, and opens the link. */
async function openInvitation(device, { users: { vet, trainee }, mailbox }) {
  const { farms } = await vet.api.listFarms();
  await vet.api.createInvite(farms.find((farm) => farm.name === 'Oak Hill').id, trainee.email);
  await device.openLink(mailbox.findLatestMessage(trainee.email).link);
  await device.getControl('farms.join.decline').waitFor();
}

export const scenarios = {
  list: openFarms,

  empty: { account: 'new', run: openFarms },

  detailOwner: { isFullHeight: true, run: (device) => openFarm(device, 'Oak Hill') },

  detailMember: (device) => openFarm(device, 'Westfield Finishers'),

  async form(device, { capture }) {
    await openFarms(device);
    await device.tap('farms.form.newTitle');
    await device.fill('sessionSetup.farmName', 'oak hill');
    await device.tap('farms.form.create');
    await capture('nameTaken');
    await device.tap('common.back');
    await capture('discard');
    await device.tap('common.discard');
    await device.tap(/^Oak Hill, /);
    await device.tap('farms.form.editTitle');
  },

  async localOnly(device, { capture }) {
    await device.setAirplaneMode(true);
    await createFarm(device, LONG_NAME);
    await capture('detail');
    await device.tap('farms.delete.action');
    await capture('delete');
    await device.tap('common.cancel');
    await device.tap('common.back');
  },

  deleteRefused: {
    account: 'new',
    async run(device, { page, capture }) {
      await createFarm(device, 'Mill Lane');
      await page.waitForResponse('**/sync/push');
      await page.route(/\/api\/farms\/[^/]+$/, refuseWith(409, 'farm_has_sessions'));
      await device.tap('farms.delete.action');
      await device.tap('common.delete');
      await capture('conflict');
      await device.tap('common.cancel');
      await device.setAirplaneMode(true);
      await device.getText('farms.delete.offline').scrollIntoViewIfNeeded();
    },
  },

  invite: {
    account: 'new',
    async run(device, { page, capture }) {
      await createFarm(device, 'Mill Lane');
      await device.tap('farms.members.title');
      await device.waitUntilIdle();
      await page.route(INVITES_URL, refuseWith(503, 'mail_unavailable'), { times: 1 });
      await sendInvite(device);
      await capture('mailDown');
      await device.tap('farms.invite.submit');
      await device.getText('farms.invites.title').waitFor();
      await capture('pending');
      await device.tap('farms.invites.revokeLabel', { email: INVITED_EMAIL });
    },
  },

  async owner(device, { page, capture }) {
    await openMembers(device, 'Oak Hill');
    await capture('members');
    await selectMemberAction(device, 'farms.remove.action');
    await capture('remove');
    await device.tap('common.cancel');
    await selectMemberAction(device, 'account.delete.transferSubmit');
    await capture('transfer');
    await device.tap('common.cancel');
    await device.setAirplaneMode(true);
    await capture('offline');
    await page.route(INVITES_URL, refuseWith(403, 'not_owner'));
    await device.setAirplaneMode(false);
    await device.getText('farms.invites.loadFailed').waitFor();
  },

  async leave(device, { capture }) {
    await openFarm(device, 'Westfield Finishers');
    await device.tap('home.newSession');
    await device.fill('domain.batchId', 'WF-63');
    await device.tap('sessionSetup.startScoring');
    await device.getControl('scoring.finish').waitFor();
    await device.tap('common.back');
    await openMembers(device, 'Westfield Finishers');
    await capture('members');
    await device.tap('farms.leave.action');
  },

  joinCode: {
    account: 'new',
    async run(device, { capture }) {
      await openFarms(device);
      await device.tap('farms.list.join');
      await capture('empty');
      await device.fill('farms.join.code', 'ABCD-EFGH-JKMN');
      await device.tap('farms.join.continue');
      await device.getText('errors.codes.invalid_code').waitFor();
    },
  },

  joinLink: {
    account: 'copy',
    role: 'trainee',
    async run(device, context) {
      await openInvitation(device, context);
      await context.capture('confirm');
      await context.page.route('**/sync/pull*', (route) => route.abort());
      await device.tap('farms.join.confirm');
      await device.getText('farms.join.downloadFailed').waitFor();
    },
  },
};
