import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FIXED_LAYOUT_FONT_SCALE, radius, spacing, useTheme } from '../styles';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';
import { useAnnouncement } from './useAnnouncement';

// The text is inset twice and the button once, so that a one-line banner stays low.
const INSET = 6;
/** The least width of short and of long text beside a button, at the normal text size. */
const TEXT_WIDTHS = { short: 180, long: 320 };
const LONG_MESSAGE_LENGTH = 72;

const DEFAULT_ICONS = {
  neutral: 'information-outline',
  primary: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/**
 * `action` is `{ label, onPress }`. Its button drops below the text where the row is too narrow.
 * `isFixedLayout` limits the text's growth, for a banner outside the scrolling content.
 */
export function Banner({ tone = 'neutral', icon, title, message, action, isFixedLayout, style }) {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  const { fontScale } = useWindowDimensions();
  const maximumScale = isFixedLayout ? FIXED_LAYOUT_FONT_SCALE : undefined;
  const textProps = { color: content, maxFontSizeMultiplier: maximumScale };
  const textWidth = TEXT_WIDTHS[message?.length > LONG_MESSAGE_LENGTH ? 'long' : 'short'];
  const flexBasis = textWidth * Math.min(fontScale, maximumScale ?? Infinity);
  const isAlert = tone === 'warning' || tone === 'danger';
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View accessible role={isAlert ? 'alert' : undefined} style={[styles.content, { flexBasis }]}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={content} />
        <View style={styles.texts}>
          {Boolean(title) && (
            <Text variant="label" {...textProps}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="bodySmall" {...textProps}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Button variant="secondary" size="small" isFixedLayout={isFixedLayout} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: INSET,
    borderRadius: radius.control,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    // Not flexShrink: Yoga zeroes the flexBasis of a sole child that grows and shrinks, so no wrap.
    maxWidth: '100%',
    gap: spacing.sm,
    padding: INSET,
  },
  texts: { flex: 1 },
});
