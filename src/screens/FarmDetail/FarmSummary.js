import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FeatureCard } from '../../components/FeatureCard';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import { FIXED_LAYOUT_FONT_SCALE, spacing, useIsTextEnlarged } from '../../styles';

function Fact({ label, value }) {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <Text variant="figureSmall" color="onFeature" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
        {value}
      </Text>
      <Text variant="secondary" color="onFeatureSecondary">
        {label}
      </Text>
    </View>
  );
}

export function FarmSummary({ farm }) {
  const { t } = useTranslation();
  const isTextEnlarged = useIsTextEnlarged();
  const { formatNumber, formatShortDate } = useFormatters();
  return (
    <FeatureCard style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text
            role="heading"
            variant="heading"
            color="onFeature"
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {farm.name}
          </Text>
          {Boolean(farm.location) && (
            <Text variant="bodySmall" color="onFeatureSecondary">
              {farm.location}
            </Text>
          )}
        </View>
        {!isTextEnlarged && <Icon name="barn" size={44} color="onFeatureSecondary" />}
      </View>
      <View style={styles.facts}>
        <Fact label={t('home.title')} value={formatNumber(farm.sessionCount)} />
        {farm.lastSessionDate !== null && (
          <Fact
            label={t('farms.detail.lastSession')}
            value={formatShortDate(farm.lastSessionDate)}
          />
        )}
        <Fact
          label={t('farms.detail.yourRole')}
          value={farm.isOwner ? t('farms.role.owner') : t('farms.role.member')}
        />
      </View>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.md },
});
