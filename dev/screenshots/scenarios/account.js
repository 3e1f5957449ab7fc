import { startSession } from '../../automation/scoringSteps';

const openSettings = (device) => device.tap('common.tabs.Settings');

async function openSettingsRow(device, name) {
  await openSettings(device);
  await device.tap(name);
}

async function scorePigOffline(device) {
  await device.setAirplaneMode(true);
  await startSession(device);
  await device.tap('scoring.allNormalNext');
  await device.tap('common.back');
}

/** Makes the SQLite worker fail, and mutes the app's log of that error. Runs in the page. */
function failDatabaseOpen() {
  console.error = () => {};
  Worker.prototype.postMessage = () => {
    throw new Error('disk I/O error');
  };
}

const signedOutScenarios = {
  async signIn(device, { capture }) {
    await device.setAirplaneMode(true);
    await capture('offline');
    await device.setAirplaneMode(false);
    await device.fill('account.fields.email', 'vet@pluckscore.example');
  },

  async register(device, { capture }) {
    await device.tap('account.signIn.createAccount');
    await capture('empty');
    await device.tap('account.register.submit');
  },

  async resetPassword(device, { capture }) {
    await device.tap('account.signIn.forgotPassword');
    await device.fill('account.fields.email', 'nobody@pluckscore.example');
    await capture('request');
    await device.tap('account.reset.sendCode');
    await device.getText('account.reset.sentTitle').waitFor();
  },

  async wrongPassword(device) {
    await device.fill('account.fields.email', 'vet@pluckscore.example');
    await device.fill('account.fields.password', 'wrong password');
    await device.tap('account.signIn.submit');
    await device.getText('errors.codes.invalid_credentials').waitFor();
  },

  async addressTaken(device) {
    await device.tap('account.signIn.createAccount');
    await device.fill('account.fields.name', 'Demo Vet');
    await device.fill('account.fields.email', 'vet@pluckscore.example');
    await device.fill('account.fields.password', 'a long password');
    await device.tap('account.register.submit');
    await device.getText('errors.codes.email_taken').waitFor();
  },
};

export const scenarios = {
  ...Object.fromEntries(
    Object.entries(signedOutScenarios).map(([name, run]) => [name, { account: 'none', run }]),
  ),

  openFailure: {
    prepare: ({ page }) => page.addInitScript(failDatabaseOpen),
    run: (device) => device.getText('account.openFailure.title').waitFor(),
  },

  settings: { isFullHeight: true, run: openSettings },

  signOut: (device) => openSettingsRow(device, 'settings.signOut.action'),

  async profile(device, { capture }) {
    await openSettingsRow(device, 'vet@pluckscore.example');
    await capture('unchanged');
    await device.fill('account.fields.email', 'new@pluckscore.example');
    await device.setAirplaneMode(true);
  },

  changePassword: (device) => openSettingsRow(device, 'account.changePassword.title'),

  deleteAccount: {
    isFullHeight: true,
    run: (device) => openSettingsRow(device, 'account.delete.title'),
  },

  async transferFarm(device) {
    await openSettingsRow(device, 'account.delete.title');
    await device.tap('account.delete.transferFarm', { farm: 'Oak Hill' });
    await device.tap('manager@pluckscore.example');
  },

  async deleteAccountOffline(device) {
    await device.setAirplaneMode(true);
    await openSettingsRow(device, 'account.delete.title');
  },

  unsentWork: {
    account: 'new',
    async run(device, { capture, users }) {
      await scorePigOffline(device);
      await openSettingsRow(device, 'settings.signOut.action');
      await capture('signOut');
      await device.tap('common.cancel');
      const { api, password } = users.vet;
      await api.changePassword({ currentPassword: password, newPassword: 'another password' });
      await device.setAirplaneMode(false);
      await device.getControl('account.signInAgain.title').first().waitFor();
      await capture('signedOutByServer');
      await device.tap('account.signInAgain.title');
    },
  },
};
