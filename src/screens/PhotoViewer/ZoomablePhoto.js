import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { PhotoFileImage } from '../../components/PhotoFileImage';
import { screenContentStyle } from '../../components/Screen';
import { ZoomableView } from '../../components/ZoomableView';
import { createStylesHook } from '../../styles';
import { usePhotoFile } from '../hooks/usePhotoFile';
import { PHOTO_STATUS_ICONS } from '../common/photoStatusIcons';

export const ZoomablePhoto = observer(function ZoomablePhoto({ photo }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, source, reload, reportImageError } = usePhotoFile(photo);

  if (status === 'loading') {
    return <LoadingState />;
  }
  if (status !== 'ready') {
    return (
      <ScrollView contentContainerStyle={screenContentStyle}>
        <EmptyState
          icon={PHOTO_STATUS_ICONS[status]}
          title={t(`photos.unavailable.${status}.title`)}
          message={t(`photos.unavailable.${status}.message`)}
          action={{ label: t('common.tryAgain'), onPress: reload }}
        />
      </ScrollView>
    );
  }
  return (
    <ZoomableView style={styles.photoArea}>
      <PhotoFileImage
        source={source}
        // expo-image would decode at the view's size, which blurs the zoomed photo.
        allowDownscaling={false}
        accessibilityLabel={t('photos.imageLabel', { organ: t(`domain.organ.${photo.organ}`) })}
        onError={reportImageError}
      />
    </ZoomableView>
  );
});

const useStyles = createStylesHook((colors) => ({
  photoArea: { flex: 1, backgroundColor: colors.media },
}));
