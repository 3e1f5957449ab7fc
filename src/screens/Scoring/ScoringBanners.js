import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { spacing } from '../../styles';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useWorkspace } from '../hooks/useWorkspace';
import { useScoring } from './ScoringContext';

/** Shows the most urgent notice only, to leave room for the score buttons. */
export const ScoringBanners = observer(function ScoringBanners() {
  const { t } = useTranslation();
  const { scoringStore, photoStore, platform } = useWorkspace();
  const { editor, cursor } = useScoring();
  const reopening = useAsyncAction(scoringStore.reopenSession);

  const banners = [
    scoringStore.writer.error !== null && {
      tone: 'danger',
      title: t('scoring.saveFailedTitle'),
      message: t('scoring.saveFailedMessage'),
      action: { label: t('common.retry'), onPress: () => scoringStore.writer.flush() },
    },
    !editor.session.isFarmAccessible && { icon: 'lock-outline', message: t('scoring.farmLost') },
    editor.isLocked && {
      icon: 'lock-outline',
      message: reopening.errorMessage ?? t('scoring.completed'),
      action: { label: t('common.reopen'), onPress: () => reopening.run() },
    },
    cursor.hasReadFailed && { tone: 'danger', message: t('scoring.readFailed') },
    cursor.isSessionFull && { tone: 'warning', message: t('scoring.sessionFull') },
    photoStore.isCameraDenied && {
      tone: 'warning',
      icon: 'camera-off-outline',
      message: t('scoring.cameraDenied'),
      action: { label: t('scoring.openSettings'), onPress: () => platform.camera.openSettings() },
    },
  ];
  const banner = banners.find(Boolean);
  return banner ? <Banner isFixedLayout {...banner} style={styles.banner} /> : null;
});

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
