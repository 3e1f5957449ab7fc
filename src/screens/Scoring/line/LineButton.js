import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, getSeverityColors, radius, sizes } from '../../../styles';
import { useScoring } from '../ScoringContext';

const FIGURE_PATTERN = /\d/;
const LONG_WORD_LENGTH = 9;
const WIDE_CELL_RATIO = 1.4;

/** The target fills its cell; the gap between buttons is drawn inside it. */
export const LineButton = memo(function LineButton({ button, isActive, disabled }) {
  const styles = useStyles();
  const { editor } = useScoring();
  const { label, accessibleName, severity } = button;
  const activeColors = isActive ? getSeverityColors(severity) : undefined;
  const isLongWord = label.length >= LONG_WORD_LENGTH;
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibleName}
      aria-checked={isActive}
      disabled={disabled}
      onPress={() => button.toggle(editor, isActive)}
      style={[styles.cell, isLongWord && styles.wideCell]}
    >
      <View
        style={[
          styles.face,
          isActive && [styles.activeFace, { backgroundColor: activeColors.fill }],
          disabled && !isActive && styles.disabledFace,
        ]}
      >
        <Text
          variant={FIGURE_PATTERN.test(label) ? 'figureSmall' : 'badge'}
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={[isLongWord && styles.longWord, isActive && { color: activeColors.text }]}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: { flex: 1, minWidth: sizes.touchTarget, padding: 2 },
  // Yoga shares only the width above minWidth, so minWidth needs the same ratio as flex.
  wideCell: { flex: WIDE_CELL_RATIO, minWidth: sizes.touchTarget * WIDE_CELL_RATIO },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  // A shadow thickens the border without a new layout.
  activeFace: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  disabledFace: { opacity: 0.45 },
  longWord: { fontSize: 11, letterSpacing: -0.2 },
}));
