import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { spacing } from '../../styles';
import { useWorkspace } from '../hooks/useWorkspace';

export const OfflineBadge = observer(function OfflineBadge() {
  const { t } = useTranslation();
  const isReady = useWorkspace().catalogueStore.status === 'ready';
  return isReady && <Badge tone="primary" icon="check" label={t('catalogue.availableOffline')} />;
});

export const DownloadProgress = observer(function DownloadProgress() {
  const { t } = useTranslation();
  const { catalogueStore } = useWorkspace();
  const { status, images, missingImages } = catalogueStore;
  if (status === 'ready') return null;

  const imageCount = images.length;
  const downloadedCount = imageCount - missingImages.length;
  const countText = t('catalogue.downloadCount', { downloadedCount, imageCount });
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="label">{t(`catalogue.download.${status}`)}</Text>
          <Text variant="secondary" color="textSecondary">
            {countText}
          </Text>
        </View>
        {status === 'failed' && (
          <Button
            variant="secondary"
            size="small"
            label={t('common.retry')}
            onPress={() => catalogueStore.refresh()}
          />
        )}
      </View>
      <ProgressBar progress={downloadedCount / imageCount} label={countText} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexGrow: 1, flexBasis: 160, gap: 2 },
});
