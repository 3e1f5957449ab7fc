import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { getSessionTitle } from '../../domain/sessions';
import { ROUTES } from '../../navigation/routes';
import { createStylesHook, radius, spacing } from '../../styles';

export function DraftCard({ session, pigNo }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <Text variant="secondary" color="onFeatureSecondary">
          {[t('domain.status.draft'), t(`domain.context.${session.context}`)].join(' · ')}
        </Text>
        <Text variant="heading" color="onFeature" numberOfLines={3}>
          {getSessionTitle(session)}
        </Text>
        <Text variant="secondary" color="onFeatureSecondary">
          {t('home.pigsScored', { count: session.pigCount })}
        </Text>
        <Button
          variant="onFeature"
          label={t('home.continueAtPig', { pigNo })}
          trailingIcon="arrow-right"
          onPress={() => navigation.navigate(ROUTES.Scoring, { sessionId: session.id })}
          style={styles.button}
        />
      </View>
      <View aria-hidden>
        <Logo height={112} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    paddingRight: spacing.md,
    backgroundColor: colors.feature,
    borderRadius: radius.card,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  button: { maxWidth: '100%', marginTop: spacing.md },
}));
