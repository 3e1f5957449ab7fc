import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { getBias } from '../../domain/calibration';
import { useReferenceText } from '../../i18n/referenceText';
import { ROUTES } from '../../navigation/routes';
import { ReferenceImageRow } from '../common/ReferenceImageRow';
import { EarlierResults } from './EarlierResults';
import { formatScaleName } from './formatScaleName';
import { ResultCard } from './ResultCard';

const BIAS_ICONS = { none: 'scale-balance', high: 'trending-up', low: 'trending-down' };

function MissedPictures({ round: { scale, method, answers }, navigation }) {
  const { t } = useTranslation();
  const { formatValue, formatTrueValue } = useReferenceText(method);
  const misses = answers.filter(({ value, trueValue }) => value !== trueValue);
  if (misses.length === 0) return null;

  function openImage(imageId) {
    const imageIds = misses.map(({ image }) => image.id);
    navigation.navigate(ROUTES.CatalogueImage, { imageId, imageIds, lungMethod: method });
  }

  return (
    <>
      <SectionHeading title={t('calibration.missed')} />
      <RowGroup>
        {misses.map(({ image, value }) => (
          <ReferenceImageRow
            key={image.id}
            image={image}
            title={formatTrueValue(image, scale)}
            text={t('calibration.yourAnswer', { answer: formatValue(scale, value) })}
            onPress={() => openImage(image.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export const ResultStep = observer(function ResultStep({ store, navigation }) {
  const { t } = useTranslation();
  const { round, results, saveError } = store;
  const { result } = round;
  const { scale, method, completedAt, higherCount, lowerCount } = result;
  const bias = getBias(result);
  const earlierResults = results.filter(
    (other) =>
      other.scale === scale && other.method === method && other.completedAt !== completedAt,
  );

  const header = (
    <AppBar
      title={t('calibration.resultTitle')}
      subtitle={formatScaleName(t, round)}
      onBack={navigation.goBack}
    />
  );
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('calibration.again')} onPress={() => store.endRound()} />
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={footer}>
      {saveError && (
        <Banner
          tone="danger"
          message={t('calibration.saveFailed')}
          action={{ label: t('common.retry'), onPress: () => store.saveResult() }}
        />
      )}
      <ResultCard result={result} />
      <RowGroup>
        <ListRow
          icon={BIAS_ICONS[bias]}
          title={t(`calibration.bias.${bias}`)}
          subtitle={t('calibration.biasCounts', { higherCount, lowerCount })}
        />
      </RowGroup>
      <MissedPictures round={round} navigation={navigation} />
      <EarlierResults results={earlierResults} />
    </Screen>
  );
});
