import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, radius, sizes, spacing, useTheme } from '../../styles';

export const SHUTTER_SIZE = 88;

export function CaptureControls({ isFlashOn, isCapturing, onToggleFlash, onCapture }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Touchable
        role="switch"
        aria-label={t('photos.flash')}
        aria-checked={isFlashOn}
        onPress={onToggleFlash}
        style={[styles.side, styles.flash, isFlashOn && styles.flashOn]}
      >
        <Icon
          name={isFlashOn ? 'flash' : 'flash-off'}
          size={28}
          color={isFlashOn ? 'onPrimary' : 'text'}
        />
      </Touchable>
      <Touchable
        aria-label={t('photos.takePhoto')}
        aria-busy={isCapturing}
        disabled={isCapturing}
        onPress={onCapture}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>
          {isCapturing && <ActivityIndicator aria-hidden color={colors.media} />}
        </View>
      </Touchable>
      <View style={styles.side} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  side: { width: sizes.advanceButton, height: sizes.advanceButton },
  flash: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  flashOn: { backgroundColor: colors.primary },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colors.onMedia,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onMedia,
  },
}));
