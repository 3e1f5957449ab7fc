import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { MediaScreen } from '../../components/MediaScreen';
import { PhotoFileImage } from '../../components/PhotoFileImage';
import { createStylesHook } from '../../styles';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useWorkspace } from '../hooks/useWorkspace';
import { CaptureControls } from './CaptureControls';
import { ReviewControls } from './ReviewControls';
import { useIsForeground } from './useIsForeground';
import { useTemporaryPhoto } from './useTemporaryPhoto';

/** Photographs `route.params.organ` of the pig that is open in Scoring. */
export function CameraScreen({ navigation, route }) {
  const { organ } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { platform, scoringStore } = useWorkspace();
  const { CameraView } = platform.camera;
  const cameraRef = useRef(null);
  const isForeground = useIsForeground();
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [cameraError, setCameraError] = useState(null);
  const [temporaryPath, setTemporaryPath] = useTemporaryPhoto();
  const isReviewing = temporaryPath !== null;
  const { discardDialog, disableGuard } = useDiscardGuard(isReviewing, {
    title: t('photos.discardTitle'),
    message: t('photos.discardMessage'),
    cancelLabel: t('common.cancel'),
  });

  const capture = useAsyncAction(async () =>
    setTemporaryPath(await cameraRef.current.capturePhoto()),
  );
  const save = useAsyncAction(async () => {
    await scoringStore.addPhoto(organ, temporaryPath);
    disableGuard();
    navigation.goBack();
  });

  function retakePhoto() {
    save.clearError();
    setTemporaryPath(null);
  }

  const pigName = t('domain.pig', { pigNo: scoringStore.scoring.editor.pigNo });
  const header = (
    <AppBar title={pigName} subtitle={t(`domain.organ.${organ}`)} onBack={navigation.goBack} />
  );

  if (cameraError && !isReviewing) {
    return (
      <MediaScreen isScrollable header={header}>
        <EmptyState
          icon="camera-off-outline"
          title={t('photos.cameraFailedTitle')}
          message={t('photos.cameraFailedMessage')}
          action={{ label: t('common.tryAgain'), onPress: () => setCameraError(null) }}
        />
      </MediaScreen>
    );
  }

  const footer = isReviewing ? (
    <>
      {save.error && (
        <Banner
          tone="danger"
          title={t('photos.saveFailedTitle')}
          message={t('photos.saveFailedMessage')}
        />
      )}
      <ReviewControls isSaving={save.isRunning} onRetake={retakePhoto} onSave={save.run} />
    </>
  ) : (
    <>
      {capture.error && <Banner tone="danger" message={t('photos.captureFailed')} />}
      <CaptureControls
        isFlashOn={isFlashOn}
        isCapturing={capture.isRunning}
        onToggleFlash={() => setIsFlashOn(!isFlashOn)}
        onCapture={capture.run}
      />
    </>
  );

  // The camera keeps running behind the review, so that Retake is immediate.
  return (
    <MediaScreen header={header} footer={footer}>
      <CameraView
        ref={cameraRef}
        isActive={isForeground}
        isFlashOn={isFlashOn}
        onError={setCameraError}
        style={styles.photoArea}
      />
      {isReviewing && (
        <View style={[StyleSheet.absoluteFill, styles.photoArea]}>
          <PhotoFileImage
            source={{ uri: platform.files.getUri(temporaryPath) }}
            accessibilityLabel={t('photos.reviewLabel')}
          />
        </View>
      )}
      {discardDialog}
    </MediaScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  photoArea: { flex: 1, backgroundColor: colors.media },
}));
