import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCardRowStyle } from '../../components/useCardRowStyle';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../i18n/formatters';
import { getSeverityColors, radius, spacing } from '../../styles';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useWorkspace } from '../hooks/useWorkspace';
import { describePig } from './describePig';

function FindingChip({ label, severity }) {
  const { fill, text } = getSeverityColors(severity);
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      <Text variant="badge" style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

function FailedPhotosBanner({ photos }) {
  const { t } = useTranslation();
  const { syncStore } = useWorkspace();
  const retry = useAsyncAction(() => Promise.all(photos.map(({ id }) => syncStore.retryPhoto(id))));
  return (
    <Banner
      tone="warning"
      message={retry.errorMessage ?? t('results.pigs.failedPhotos', { count: photos.length })}
      action={{ label: t('common.retry'), isLoading: retry.isRunning, onPress: retry.run }}
      style={styles.banner}
    />
  );
}

export function PigRow({ pig, organs, isDuplicate, isFirst, isLast, onOpen, onDelete }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const cardRowStyle = useCardRowStyle({ isFirst, isLast });
  const { pigNo, notes, photos } = pig;
  const { findings, remarks } = describePig({ t, formatPercent, pig, organs });
  const failedPhotos = photos.filter(({ uploadState }) => uploadState === 'failed');
  const duplicateLabel = isDuplicate && t('results.duplicates.badge');
  const findingLabels = findings.map(({ label }) => label);
  const texts = [t('domain.pig', { pigNo }), duplicateLabel, ...findingLabels, ...remarks, notes];
  return (
    <View style={cardRowStyle}>
      <View style={styles.row}>
        <Touchable
          aria-label={texts.filter(Boolean).join(', ')}
          onPress={onOpen}
          style={styles.pig}
        >
          <Text variant="figureSmall" style={styles.number}>
            {pigNo}
          </Text>
          <View style={styles.details}>
            {(isDuplicate || findings.length > 0) && (
              <View style={styles.chips}>
                {isDuplicate && <Badge tone="warning" icon="alert" label={duplicateLabel} />}
                {findings.map((finding) => (
                  <FindingChip key={finding.label} {...finding} />
                ))}
              </View>
            )}
            {remarks.length > 0 && (
              <Text variant="secondary" color="textSecondary">
                {joinDetails(remarks)}
              </Text>
            )}
            {Boolean(notes) && (
              <Text variant="secondary" numberOfLines={2}>
                {notes}
              </Text>
            )}
          </View>
          {!onDelete && <Icon name="chevron-right" />}
        </Touchable>
        {onDelete && (
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            label={t('results.pigs.delete', { pigNo })}
            onPress={onDelete}
          />
        )}
      </View>
      {failedPhotos.length > 0 && <FailedPhotosBanner photos={failedPhotos} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pig: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  number: { minWidth: 38 },
  details: { flex: 1, gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  banner: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
});
