import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radius, spacing } from '../../../styles';
import { ReferenceThumbnail } from '../../shared/ReferenceThumbnail';
import { useScoring } from '../ScoringContext';

const THUMBNAIL_SCALES = { heart: 'heartFinding', liver: 'liverFinding' };

export const FindingRow = memo(function FindingRow({ organ, finding, isChecked, disabled }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { editor } = useScoring();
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
        style={styles.thumbnail}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="secondary" color="textSecondary">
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
  thumbnail: { width: 60, height: 60, borderRadius: radius.badge, overflow: 'hidden' },
  texts: { flex: 1 },
}));
