import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { MiniDistributionChart } from '../../components/charts/MiniDistributionChart';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getSessionTitle } from '../../domain/sessions';
import { useFormatters } from '../../i18n/formatters';
import { useResultText } from '../../i18n/resultText';
import { ROUTES } from '../../navigation/routes';
import { spacing, useIsTextEnlarged } from '../../styles';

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

export function SessionRow({ session, headline, isFarmNameHidden = false }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { describeHeadline } = useResultText();
  const navigation = useNavigation();
  const isTextEnlarged = useIsTextEnlarged();
  const title = getSessionTitle(session);
  const facts = `${formatShortDate(session.date)} · ${t(`domain.context.${session.context}`)}`;
  const pigCount = t('domain.pigCount', { count: session.pigCount });
  const badges = listBadges(t, session);
  const headlineText = headline && describeHeadline(headline);
  const labelParts = [title, facts, pigCount, ...badges.map((badge) => badge.label), headlineText];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(ROUTES.SessionDetail, { sessionId: session.id })}
      style={styles.row}
    >
      <View style={styles.topLine}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{isFarmNameHidden ? session.batchId : title}</Text>
          <Text variant="secondary" color="textSecondary">
            {`${facts} · ${pigCount}`}
          </Text>
        </View>
        {headline && !isTextEnlarged && (
          <MiniDistributionChart distribution={headline.distribution} />
        )}
      </View>
      <View style={styles.bottomLine}>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
        {headline && (
          <Text variant="secondary" color="textSecondary" style={styles.headline}>
            {headlineText}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  topLine: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  bottomLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  headline: { marginLeft: 'auto' },
});
