import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
import { ROUTES } from '../../navigation/routes';
import { FIXED_LAYOUT_FONT_SCALE, radius, sizes, spacing, useTheme } from '../../styles';
import { useWorkspace } from '../hooks/useWorkspace';
import { SYNC_APPEARANCES } from '../shared/syncAppearances';

function describeSync(t, { status, pendingCount }, isOnline) {
  const waitingLabel = pendingCount > 0 ? t('home.sync.waiting', { count: pendingCount }) : null;
  if (status === 'failed') {
    return { ...SYNC_APPEARANCES.failed, label: waitingLabel ?? t('home.sync.failed') };
  }
  if (status === 'syncing') {
    return { ...SYNC_APPEARANCES.syncing, label: waitingLabel ?? t('home.sync.syncing') };
  }
  if (status === 'waiting') {
    return { ...SYNC_APPEARANCES[isOnline ? 'waiting' : 'offlineWaiting'], label: waitingLabel };
  }
  return isOnline
    ? { ...SYNC_APPEARANCES.synced, label: t('home.sync.synced') }
    : { ...SYNC_APPEARANCES.offline, label: t('home.sync.offline') };
}

export const SyncButton = observer(function SyncButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { syncStore, connectivityStore } = useWorkspace();
  const { icon, tone, label } = describeSync(t, syncStore, connectivityStore.isOnline);
  const { background, content } = TONES[tone];
  return (
    <Touchable
      aria-label={t('home.sync.label', { status: label })}
      onPress={() => navigation.navigate(ROUTES.SyncStatus)}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={content} />
      <Text
        variant="badge"
        color={content}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
