import { useImperativeHandle } from 'react';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

// The default container on iOS is HEIC, and the server accepts only JPEG.
const PHOTO_OPTIONS = {
  containerFormat: 'jpeg',
  targetResolution: CommonResolutions.FHD_4_3,
  quality: 0.85,
};

/** The back camera's preview. `ref.capturePhoto()` resolves to the path of a temporary JPEG file. */
export function CameraView({ ref, style, isActive, isFlashOn, onError }) {
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const flashMode = isFlashOn ? 'on' : 'off';
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return filePath;
    },
  }));

  return (
    <Camera
      style={style}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
    />
  );
}
