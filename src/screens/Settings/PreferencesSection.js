import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OptionPicker } from '../../components/OptionPicker';
import { listLungMethodOptions } from '../../i18n/domainOptions';
import { LANGUAGES } from '../../i18n/languages';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRootStore } from '../hooks/useRootStore';
import { useWorkspace } from '../hooks/useWorkspace';
import { SettingsSection } from './SettingsSection';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, { name }]) => ({
  value,
  label: name,
}));

function PickerRow({ icon, label, options, value, onChange }) {
  return (
    <OptionPicker label={label} options={options} value={value} onChange={onChange}>
      <ListRow
        icon={icon}
        title={label}
        subtitle={options.find((option) => option.value === value).label}
        trailing={<Icon name="chevron-down" />}
      />
    </OptionPicker>
  );
}

export const PreferencesSection = observer(function PreferencesSection() {
  const { t } = useTranslation();
  const { authStore, settingsStore } = useRootStore();
  const { defaultLungMethod } = useWorkspace().getUser();
  const saveMethod = useAsyncAction((method) =>
    authStore.accountStore.setDefaultLungMethod(method),
  );
  const saveLanguage = useAsyncAction(settingsStore.setLanguage);

  return (
    <SettingsSection
      title={t('settings.preferences')}
      errorMessage={saveMethod.errorMessage ?? saveLanguage.errorMessage}
    >
      <PickerRow
        icon="lungs"
        label={t('settings.defaultLungMethod')}
        options={listLungMethodOptions(t)}
        value={defaultLungMethod}
        onChange={saveMethod.run}
      />
      <PickerRow
        icon="translate"
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={settingsStore.language}
        onChange={saveLanguage.run}
      />
    </SettingsSection>
  );
});
