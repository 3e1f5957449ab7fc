import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormatters } from '../../i18n/formatters';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { radius, spacing, useTheme } from '../../styles';
import { useWorkspace } from '../hooks/useWorkspace';
import { getSyncStateName, SYNC_APPEARANCES } from '../common/syncAppearances';

export const StatusCard = observer(function StatusCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const workspace = useWorkspace();
  const { lastError, lastSuccessAt } = workspace.syncStore;
  const stateName = getSyncStateName(workspace);
  const title = t(`sync.state.${stateName}.title`);
  const { icon, tone } = SYNC_APPEARANCES[stateName];
  const isServerUnreachable = workspace.connectivityStore.isOnline && lastError?.kind === 'offline';
  useAnnouncement(title);

  return (
    <Card>
      <View accessible style={styles.summary}>
        <View style={[styles.icon, { backgroundColor: colors[TONES[tone].background] }]}>
          <Icon name={icon} size={36} color={TONES[tone].content} />
        </View>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t(`sync.state.${stateName}.message`)}
        </Text>
      </View>
      {stateName === 'failed' && <Banner tone="danger" message={getErrorMessage(t, lastError)} />}
      {isServerUnreachable && <Banner icon="wifi-alert" message={t('sync.portalHint')} />}
      <Text variant="label" align="center">
        {lastSuccessAt
          ? t('sync.lastSuccess', { time: formatDateTime(lastSuccessAt) })
          : t('sync.neverSynced')}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs },
  icon: { marginVertical: spacing.sm, padding: spacing.lg, borderRadius: radius.pill },
});
