import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROUTES } from '../../navigation/routes';
import { useWorkspace } from '../hooks/useWorkspace';
import { PhotoImage } from '../common/PhotoImage';
import { useScoring } from './ScoringContext';
import { ToolButton } from './ToolButton';

/** Takes the open organ's photo, or shows it once there is one. */
export const PhotoButton = observer(function PhotoButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoStore } = useWorkspace();
  const { editor } = useScoring();
  const { activePhoto: photo, isLocked } = editor;

  async function openCamera() {
    if (await photoStore.requestCameraAccess()) {
      navigation.navigate(ROUTES.Camera, { organ: editor.activeOrgan });
    }
  }

  if (!photo) {
    return (
      <ToolButton
        icon="camera-outline"
        label={t('scoring.photo')}
        disabled={isLocked}
        onPress={openCamera}
      />
    );
  }
  return (
    <ToolButton
      picture={<PhotoImage photo={photo} style={styles.thumbnail} />}
      label={t('scoring.photo')}
      aria-label={t('scoring.viewPhoto')}
      onPress={() =>
        navigation.navigate(ROUTES.PhotoViewer, { photoId: photo.id, isReadOnly: isLocked })
      }
    />
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 32, height: 26, borderRadius: 6, overflow: 'hidden' },
});
