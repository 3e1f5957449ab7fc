import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { createStylesHook, FIXED_LAYOUT_FONT_SCALE, radius, spacing } from '../../styles';

/** From the tallest window down. A smaller hero keeps the form in view. */
const LAYOUTS = [
  { minimumHeight: 1000, logoHeight: 240, titleVariant: 'display', paddingVertical: 64 },
  { minimumHeight: 760, logoHeight: 150, titleVariant: 'display', paddingVertical: spacing.xl },
  { minimumHeight: 0, logoHeight: 64, titleVariant: 'title', paddingVertical: spacing.md },
];

export function Hero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const { logoHeight, titleVariant, paddingVertical } = LAYOUTS.find(
    (layout) => height / fontScale >= layout.minimumHeight,
  );
  return (
    <View style={[styles.hero, { paddingVertical }]}>
      <Logo height={logoHeight} />
      <Text
        role="heading"
        variant={titleVariant}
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
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.feature,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
}));
