import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { SessionHeadline } from '../../components/charts/SessionHeadline';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getSessionTitle } from '../../domain/sessions';
import { useFormatters } from '../../i18n/formatters';
import { useResultText } from '../../i18n/resultText';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';

const STATUS_BADGES = {
  draft: { icon: 'pencil', tone: 'neutral' },
  completed: { icon: 'check', tone: 'primary' },
};

function listBadges(t, { status, failedPhotoCount, isFarmAccessible }) {
  const warnings = [
    failedPhotoCount > 0 && t('home.failedPhotos', { count: failedPhotoCount }),
    !isFarmAccessible && t('home.noAccess'),
  ];
  return [
    { ...STATUS_BADGES[status], label: t(`domain.status.${status}`) },
    ...warnings.filter(Boolean).map((label) => ({ icon: 'alert', tone: 'warning', label })),
  ];
}

export function SessionRow({ session, headline }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { describeHeadline } = useResultText();
  const navigation = useNavigation();
  const title = getSessionTitle(session);
  const facts = `${formatShortDate(session.date)} · ${t(`domain.context.${session.context}`)}`;
  const pigCount = t('domain.pigCount', { count: session.pigCount });
  const badges = listBadges(t, session);
  const labelParts = [
    title,
    facts,
    pigCount,
    ...badges.map((badge) => badge.label),
    headline && describeHeadline(headline),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(ROUTES.SessionDetail, { sessionId: session.id })}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {facts}
        </Text>
        <View style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
          <Text variant="secondary" color="textSecondary">
            {pigCount}
          </Text>
        </View>
      </View>
      <SessionHeadline headline={headline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
});
