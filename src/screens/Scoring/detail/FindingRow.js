import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, FIXED_LAYOUT_FONT_SCALE, radius, spacing } from '../../../styles';
import { ReferenceThumbnail } from '../../common/ReferenceThumbnail';
import { useScoring } from '../ScoringContext';
import { useHeightClass } from './useHeightClass';

const THUMBNAIL_SIZES = { compact: 42, regular: 60, tall: 112 };
const THUMBNAIL_SCALES = { heart: 'heartFinding', liver: 'liverFinding' };

export const FindingRow = memo(function FindingRow({ organ, finding, isChecked, disabled }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { editor } = useScoring();
  const thumbnailSize = THUMBNAIL_SIZES[useHeightClass()];
  const name = t(`domain.finding.${finding}`);
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => editor.toggleFinding(organ, finding)}
      style={[styles.row, isChecked && styles.checkedRow]}
    >
      <ReferenceThumbnail
        scale={THUMBNAIL_SCALES[organ]}
        value={finding}
        style={[styles.thumbnail, { width: thumbnailSize, height: thumbnailSize }]}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {name}
        </Text>
        <Text
          variant="secondary"
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          color="textSecondary"
        >
          {t(`scoring.findingHint.${finding}`)}
        </Text>
      </View>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={isChecked ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  checkedRow: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  thumbnail: { borderRadius: radius.badge, overflow: 'hidden' },
  texts: { flex: 1 },
}));
