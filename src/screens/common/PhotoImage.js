import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PhotoFileImage } from '../../components/PhotoFileImage';
import { Text } from '../../components/Text';
import { createStylesHook, FIXED_LAYOUT_FONT_SCALE, radius, spacing, useTheme } from '../../styles';
import { usePhotoFile } from '../hooks/usePhotoFile';
import { PHOTO_STATUS_ICONS } from './photoStatusIcons';

const MINIMUM_CAPTION_WIDTH = 128;

function Placeholder({ status }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [hasCaption, setHasCaption] = useState(false);

  if (status === 'loading') {
    return (
      <ActivityIndicator
        color={colors.primary}
        accessible
        accessibilityLabel={t('common.loading')}
      />
    );
  }
  const label = t(`photos.unavailable.${status}.title`);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) =>
        setHasCaption(nativeEvent.layout.width >= MINIMUM_CAPTION_WIDTH)
      }
      style={styles.placeholder}
    >
      <Icon name={PHOTO_STATUS_ICONS[status]} />
      {hasCaption && (
        <Text
          variant="secondary"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

/** A photo in the box that `style` gives it, or the reason why it cannot be shown. */
export const PhotoImage = observer(function PhotoImage({ photo, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, source, reportImageError } = usePhotoFile(photo);
  return (
    <View style={[styles.frame, style]}>
      {status === 'ready' ? (
        <PhotoFileImage
          source={source}
          contentFit="cover"
          recyclingKey={photo.id}
          accessibilityLabel={t('photos.imageLabel', { organ: t(`domain.organ.${photo.organ}`) })}
          onError={reportImageError}
        />
      ) : (
        <Placeholder status={status} />
      )}
      {photo.uploadState === 'failed' && (
        <View
          accessible
          role="img"
          aria-label={t('photos.uploadFailedTitle')}
          style={styles.warning}
        >
          <Icon name="alert" size={14} color="warning" />
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  frame: { justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  placeholder: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm },
  warning: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: spacing.xs,
    borderBottomRightRadius: radius.badge,
    backgroundColor: colors.warningContainer,
  },
}));
