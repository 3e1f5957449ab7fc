import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { spacing } from '../../styles';
import { SHUTTER_SIZE } from './CaptureControls';

export function ReviewControls({ isSaving, onRetake, onSave }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        size="large"
        label={t('photos.retake')}
        disabled={isSaving}
        onPress={onRetake}
        style={styles.button}
      />
      <Button
        size="large"
        label={t('photos.usePhoto')}
        isLoading={isSaving}
        onPress={onSave}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the shutter's row, so that the photo appears exactly where the viewfinder was.
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: SHUTTER_SIZE },
  button: { flex: 1 },
});
