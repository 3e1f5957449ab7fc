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
import { getSyncStateName, SYNC_APPEARANCES } from '../common/syncAppearances';

const LABEL_KEYS = {
  signedOut: 'home.sync.failed',
  failed: 'home.sync.failed',
  problems: 'home.sync.failed',
  syncing: 'home.sync.syncing',
  offline: 'home.sync.offline',
  synced: 'home.sync.synced',
};

export const SyncButton = observer(function SyncButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { pendingCount } = workspace.syncStore;
  const stateName = getSyncStateName(workspace);
  const label =
    pendingCount > 0 ? t('home.sync.waiting', { count: pendingCount }) : t(LABEL_KEYS[stateName]);
  const { icon, tone } = SYNC_APPEARANCES[stateName];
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
