import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../i18n/formatters';
import { ROUTES } from '../../navigation/routes';
import { createStylesHook, radius, sizes, spacing, useIsTextEnlarged } from '../../styles';
import { useWorkspace } from '../hooks/useWorkspace';
import { RoleBadge } from '../common/RoleBadge';

const NO_BREAK_SPACE = '\u00a0';

function describeSessions(t, formatShortDate, { sessionCount, lastSessionDate }) {
  if (sessionCount === 0) return t('home.emptyTitle');
  const lastSession = t('farms.list.lastSession', { date: formatShortDate(lastSessionDate) });
  return joinDetails([
    t('domain.sessionCount', { count: sessionCount }),
    lastSession.replaceAll(' ', NO_BREAK_SPACE),
  ]);
}

function listBadges(t, { memberCount, isSynced }) {
  return [
    memberCount > 1 && {
      icon: 'account-multiple',
      label: t('farms.memberCount', { count: memberCount }),
    },
    !isSynced && { icon: 'cloud-off-outline', tone: 'warning', label: t('farms.list.notSynced') },
  ].filter(Boolean);
}

export function FarmCard({ farm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isTextEnlarged = useIsTextEnlarged();
  const { formatShortDate } = useFormatters();
  const farmRole = farm.ownerId === useWorkspace().userId ? 'owner' : 'member';
  const facts = [farm.location, describeSessions(t, formatShortDate, farm)].filter(Boolean);
  const badges = listBadges(t, farm);
  const labelParts = [
    farm.name,
    ...facts,
    t(`farms.role.${farmRole}`),
    ...badges.map((badge) => badge.label),
  ];
  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      onPress={() => navigation.navigate(ROUTES.FarmDetail, { farmId: farm.id })}
    >
      <Card style={styles.card}>
        {!isTextEnlarged && (
          <View style={styles.picture}>
            <Icon name="barn" size={28} color="primary" />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="subheading">{farm.name}</Text>
          <Text variant="secondary" color="textSecondary">
            {facts.join('\n')}
          </Text>
          <View style={styles.badges}>
            <RoleBadge farmRole={farmRole} />
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        </View>
        <Icon name="chevron-right" />
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  picture: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
}));
