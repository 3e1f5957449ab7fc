import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, FIXED_LAYOUT_FONT_SCALE, radius, sizes } from '../../../styles';
import { ReferenceThumbnail } from '../../common/ReferenceThumbnail';

/** One value of a scale, with its reference thumbnail when `thumbnailHeight` is given. */
export const ScoreButton = memo(function ScoreButton({
  scale,
  value,
  lobeCode,
  lungMethod,
  groupName,
  label,
  caption,
  thumbnailHeight,
  isSelected,
  disabled,
  onSelect,
}) {
  const styles = useStyles();
  const textProps = { align: 'center', maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE };
  return (
    <Touchable
      role="radio"
      aria-label={`${groupName}: ${label}`}
      accessibilityHint={caption}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onSelect(value)}
      style={[
        styles.button,
        isSelected && styles.selected,
        disabled && !isSelected && styles.disabled,
      ]}
    >
      {thumbnailHeight !== undefined && (
        <Thumbnail
          scale={scale}
          value={value}
          lobeCode={lobeCode}
          method={lungMethod}
          height={thumbnailHeight}
        />
      )}
      <View style={[styles.texts, Boolean(caption) && styles.captionedTexts]}>
        <Text variant="subheading" color={isSelected ? 'onPrimary' : 'text'} {...textProps}>
          {label}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color={isSelected ? 'onPrimary' : 'textSecondary'} {...textProps}>
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const Thumbnail = memo(function Thumbnail({ height, ...thumbnailProps }) {
  return <ReferenceThumbnail {...thumbnailProps} style={{ width: '100%', height }} />;
});

const useStyles = createStylesHook((colors) => ({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  selected: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
    boxShadow: `0 0 0 2px ${colors.primary}`,
  },
  disabled: { opacity: 0.5 },
  texts: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, paddingVertical: 3 },
  // Labels stay level when the captions of a row differ in line count.
  captionedTexts: { justifyContent: 'flex-start' },
}));
