import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../i18n/formatters';
import { spacing } from '../../styles';
import { formatScaleName } from './formatScaleName';

export function EarlierResults({ results }) {
  const { t } = useTranslation();
  const { formatNumber, formatDateTime } = useFormatters();
  if (results.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('calibration.earlierResults')} style={styles.heading} />
      <RowGroup>
        {results.map(({ completedAt, correctCount, questionCount, kappa, ...settings }) => (
          <ListRow
            key={completedAt}
            title={formatScaleName(t, settings)}
            subtitle={joinDetails([
              formatDateTime(completedAt),
              t('calibration.correctCount', { correctCount, questionCount }),
            ])}
            trailing={
              <Badge label={t('calibration.kappaShort', { kappa: formatNumber(kappa, 2) })} />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.xs } });
