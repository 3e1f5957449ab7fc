import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { createStylesHook, FIXED_LAYOUT_FONT_SCALE, radius, spacing } from '../../styles';

const COMPACT_WINDOW_HEIGHT = 760;

export function Hero() {
  const { t } = useTranslation();
  const styles = useStyles();
  // A smaller logo keeps the form in view on a short screen.
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={[styles.hero, isCompact && styles.compact]}>
      <Logo height={isCompact ? 64 : 150} />
      <Text
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        color="onFeature"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {t('common.appName')}
      </Text>
      <Text
        color="onFeatureSecondary"
        align="center"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {t('account.tagline')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hero: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    backgroundColor: colors.feature,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  compact: { paddingTop: spacing.md, paddingBottom: spacing.lg },
}));
