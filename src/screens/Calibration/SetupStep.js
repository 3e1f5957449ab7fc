import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import { CALIBRATION_SCALES } from '../../domain/calibration';
import { listLungMethodOptions } from '../../i18n/domainOptions';
import { spacing } from '../../styles';
import { useWorkspace } from '../hooks/useWorkspace';
import { EarlierResults } from './EarlierResults';

export const SetupStep = observer(function SetupStep({
  store,
  resultsQuery,
  settings,
  onChange,
  onBack,
}) {
  const { t } = useTranslation();
  const isCatalogueReady = useWorkspace().catalogueStore.status === 'ready';

  function describeScale(scale) {
    const count = store.countQuestions({ ...settings, scale });
    if (count > 0) return t('catalogue.pictureCount', { count });
    return isCatalogueReady ? t('calibration.tooFewPictures') : t('calibration.unavailable');
  }

  const footer = (
    <Button
      label={t('calibration.start')}
      disabled={store.countQuestions(settings) === 0}
      onPress={() => store.startRound(settings)}
    />
  );

  return (
    <Screen header={<AppBar title={t('calibration.title')} onBack={onBack} />} footer={footer}>
      <Text color="textSecondary">{t('calibration.introduction')}</Text>
      <SectionHeading title={t('calibration.chooseScale')} style={styles.heading} />
      <RowGroup>
        {CALIBRATION_SCALES.map((scale) => (
          <ChoiceRow
            key={scale}
            role="radio"
            title={t(`calibration.scale.${scale}`)}
            note={describeScale(scale)}
            isChecked={scale === settings.scale}
            onPress={() => onChange({ scale })}
            style={styles.choice}
          />
        ))}
      </RowGroup>
      {settings.scale === 'lobe' && (
        <SelectField
          label={t('domain.lungMethodLabel')}
          options={listLungMethodOptions(t)}
          value={settings.method}
          onChange={(method) => onChange({ method })}
        />
      )}
      {resultsQuery.error && (
        <Banner
          tone="danger"
          message={t('calibration.loadFailed')}
          action={{ label: t('common.retry'), onPress: resultsQuery.reload }}
        />
      )}
      <EarlierResults results={store.results} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  choice: { minHeight: 56, paddingHorizontal: spacing.lg },
});
