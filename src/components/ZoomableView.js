import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, radius, spacing } from '../styles';
import { IconButton } from './IconButton';
import { useZoomGesture } from './useZoomGesture';

/**
 * Zooms `children` by pinch, double tap or a button, which also works in gloves. `onSwipe` gets 1
 * for a swipe towards the next item and -1 towards the previous. A new `key` resets the zoom.
 */
export function ZoomableView({ onSwipe, style, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { transform, isZoomed, toggleZoom, viewProps } = useZoomGesture(onSwipe);
  const contentStyle = {
    transform: [
      { translateX: transform.x },
      { translateY: transform.y },
      { scale: transform.scale },
    ],
  };
  return (
    <View style={[styles.frame, style]}>
      <View {...viewProps} testID="zoomArea" style={StyleSheet.absoluteFill}>
        <View style={[styles.content, contentStyle]}>{children}</View>
      </View>
      <IconButton
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={isZoomed ? t('catalogue.zoomOut') : t('catalogue.zoomIn')}
        color="onMedia"
        onPress={() => toggleZoom()}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: 'hidden' },
  // Touches must land on the untransformed parent, whose coordinates the gesture uses.
  content: { flex: 1, pointerEvents: 'none' },
  button: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
