import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIXED_LAYOUT_FONT_SCALE, spacing } from '../styles';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header of a screen that was pushed onto the stack. */
export function AppBar({ title, subtitle, onBack, trailing }) {
  const { t } = useTranslation();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE };
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
      <View style={styles.texts}>
        <Text role="heading" variant="subheading" {...lineProps}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textSecondary" {...lineProps}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  texts: { flex: 1 },
});
