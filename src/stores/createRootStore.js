import { createI18n } from '../i18n/createI18n';
import { getLanguageForLocale } from '../i18n/languages';
import { AuthStore } from './AuthStore';
import { ConnectivityStore } from './ConnectivityStore';
import { openWorkspace } from './openWorkspace';
import { SettingsStore } from './SettingsStore';

export function createRootStore({ platform }) {
  const i18n = createI18n(getLanguageForLocale(platform.deviceInfo.getLocale()));
  const settingsStore = new SettingsStore({ platform, i18n });
  const connectivityStore = new ConnectivityStore({ platform });
  const services = { platform, i18n, settingsStore, connectivityStore };
  const authStore = new AuthStore({
    ...services,
    openWorkspace: (account) => openWorkspace({ ...services, ...account }),
  });

  return {
    ...services,
    authStore,
    // Unreadable preferences must not keep a user from their findings.
    start: () => settingsStore.restore().finally(() => authStore.restore()),
    async dispose() {
      connectivityStore.dispose();
      await authStore.dispose();
    },
  };
}
