import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRootStore } from '../hooks/useRootStore';
import { SettingsSection } from './SettingsSection';

// A fragment of the help page, so that the link works with any configured page.
const CRITERIA_FRAGMENT = '#scoring-criteria';

export function HelpSection() {
  const { t } = useTranslation();
  const { browser, helpUrl } = useRootStore().platform;
  const openUrl = useAsyncAction((url) => browser.openUrl(url));
  return (
    <SettingsSection
      title={t('settings.help')}
      errorMessage={openUrl.error && t('settings.browserFailed')}
    >
      <ListRow
        icon="help-circle-outline"
        title={t('settings.userGuide')}
        trailing={<Icon name="open-in-new" size={20} />}
        onPress={() => openUrl.run(helpUrl)}
      />
      <ListRow
        icon="book-open-outline"
        title={t('settings.criteria')}
        trailing={<Icon name="open-in-new" size={20} />}
        onPress={() => openUrl.run(`${helpUrl.split('#')[0]}${CRITERIA_FRAGMENT}`)}
      />
    </SettingsSection>
  );
}
