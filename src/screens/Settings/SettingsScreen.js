import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TitleBar } from '../../components/TitleBar';
import { ROUTES } from '../../navigation/routes';
import { useIsTextEnlarged } from '../../styles';
import { useWorkspace } from '../hooks/useWorkspace';
import { SignInAgainBanner } from '../common/SignInAgainBanner';
import { HelpSection } from './HelpSection';
import { PreferencesSection } from './PreferencesSection';
import { SettingsSection } from './SettingsSection';
import { SignOutDialog } from './SignOutDialog';
import { SyncNowRow } from './SyncNowRow';

export const SettingsScreen = observer(function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { platform, getUser } = useWorkspace();
  const isTextEnlarged = useIsTextEnlarged();
  const { name, organisation, email } = getUser();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const createRouteOpener = (routeName) => () => navigation.navigate(routeName);

  return (
    <Screen header={<TitleBar title={t('settings.title')} />}>
      <SignInAgainBanner />
      <RowGroup>
        <ListRow
          leading={!isTextEnlarged && <Avatar name={name} />}
          title={name}
          subtitle={organisation}
          email={email}
          onPress={createRouteOpener(ROUTES.Profile)}
        />
      </RowGroup>
      <PreferencesSection />
      <SettingsSection title={t('settings.data')}>
        <SyncNowRow />
        <ListRow
          icon="cloud-outline"
          title={t('settings.syncStatus')}
          onPress={createRouteOpener(ROUTES.SyncStatus)}
        />
        <ListRow
          icon="tray-arrow-up"
          title={t('settings.export')}
          subtitle={t('settings.exportFormats')}
          onPress={createRouteOpener(ROUTES.Export)}
        />
      </SettingsSection>
      {Boolean(platform.helpUrl) && <HelpSection />}
      <SettingsSection title={t('settings.account')}>
        <ListRow
          icon="lock-outline"
          title={t('account.changePassword.title')}
          onPress={createRouteOpener(ROUTES.ChangePassword)}
        />
        <ListRow
          icon="logout"
          title={t('settings.signOut.action')}
          trailing={false}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          isDanger
          icon="delete-outline"
          title={t('account.delete.title')}
          onPress={createRouteOpener(ROUTES.DeleteAccount)}
        />
      </SettingsSection>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('settings.version', { version: platform.deviceInfo.getAppVersion() })}
      </Text>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
});
