import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { FeatureCard } from '../../components/FeatureCard';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { getSessionTitle } from '../../domain/sessions';
import { joinDetails } from '../../domain/text';
import { ROUTES } from '../../navigation/routes';
import { spacing, useIsTextEnlarged } from '../../styles';

// On a narrower screen the full-size logo would wrap the button's label.
const FULL_LOGO_SCREEN_WIDTH = 390;

export function DraftCard({ session, pigNo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextEnlarged = useIsTextEnlarged();
  const logoHeight = useWindowDimensions().width < FULL_LOGO_SCREEN_WIDTH ? 80 : 112;
  return (
    <FeatureCard style={styles.card}>
      <View style={styles.texts}>
        <Text variant="secondary" color="onFeatureSecondary">
          {joinDetails([t('domain.status.draft'), t(`domain.context.${session.context}`)])}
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
      {!isTextEnlarged && (
        <View aria-hidden>
          <Logo height={logoHeight} />
        </View>
      )}
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.md },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  button: { maxWidth: '100%', marginTop: spacing.md },
});
