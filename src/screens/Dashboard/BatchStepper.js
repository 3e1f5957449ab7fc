import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../i18n/formatters';
import { ROUTES } from '../../navigation/routes';
import { createStylesHook, radius, sizes, spacing } from '../../styles';

/** Names the selected batch and opens it. The arrows reach points that are too close to tap. */
export function BatchStepper({ points, index, onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const styles = useStyles();
  const { session } = points[index];
  const title = t('results.trend.open', { batchId: session.batchId });
  const facts = [
    formatDate(session.date),
    session.status === 'draft' ? t('domain.status.draft') : t(`domain.context.${session.context}`),
  ];
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t('results.trend.earlier')}
        disabled={index === 0}
        onPress={() => onSelect(points[index - 1].session.id)}
      />
      <Touchable
        aria-label={[title, ...facts].join(', ')}
        onPress={() => navigation.navigate(ROUTES.SessionDetail, { sessionId: session.id })}
        style={styles.batch}
      >
        <Text variant="label" color="primary" align="center">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {joinDetails(facts)}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('results.trend.later')}
        disabled={index === points.length - 1}
        onPress={() => onSelect(points[index + 1].session.id)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.background,
    borderRadius: radius.control,
  },
  batch: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingVertical: spacing.xs,
  },
}));
