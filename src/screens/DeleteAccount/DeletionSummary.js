import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';
import { useWorkspace } from '../hooks/useWorkspace';

function listDeletedItems(t, { farmCount, sessionCount, photoCount }) {
  return [
    { icon: 'account-outline', text: t('account.delete.profile') },
    farmCount > 0 && { icon: 'barn', text: t('account.delete.farms', { count: farmCount }) },
    sessionCount > 0 && {
      icon: 'clipboard-text-outline',
      text: t('domain.sessionCount', { count: sessionCount }),
    },
    photoCount > 0 && {
      icon: 'camera-outline',
      text: t('account.delete.photos', { count: photoCount }),
    },
  ].filter(Boolean);
}

export const DeletionSummary = observer(function DeletionSummary({ preview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncStore } = useWorkspace();
  return (
    <>
      <Card>
        <SectionHeading title={t('account.delete.summaryTitle')} />
        {listDeletedItems(t, preview).map(({ icon, text }) => (
          <View key={icon} style={styles.item}>
            <Icon name={icon} size={22} color="danger" />
            <Text style={styles.text}>{text}</Text>
          </View>
        ))}
        <Text variant="bodySmall" color="textSecondary">
          {t('account.delete.summaryMessage')}
        </Text>
        {preview.sessionCount > 0 && (
          <Button
            variant="secondary"
            size="small"
            icon="tray-arrow-up"
            label={t('settings.export')}
            onPress={() => navigation.navigate(ROUTES.Export)}
          />
        )}
      </Card>
      {syncStore.pendingCount > 0 && (
        <Banner
          tone="warning"
          message={t('account.delete.unsentWork', { count: syncStore.pendingCount })}
          action={{ label: t('settings.syncNow'), onPress: () => syncStore.syncNow() }}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
