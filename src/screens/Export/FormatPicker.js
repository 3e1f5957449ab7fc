import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { FORMAT_NAMES } from '../../stores/ExportStore';
import { spacing } from '../../styles';

export const FormatPicker = observer(function FormatPicker({ store }) {
  const { t } = useTranslation();
  return (
    <Card role="radiogroup" aria-label={t('export.formatLabel')} style={styles.card}>
      {FORMAT_NAMES.map((format) => (
        <ChoiceRow
          key={format}
          role="radio"
          title={t(`export.format.${format}.name`)}
          subtitle={t(`export.format.${format}.description`)}
          isChecked={store.format === format}
          onPress={() => store.setFormat(format)}
        />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, gap: spacing.xs },
});
