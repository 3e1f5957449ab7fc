import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { LOBE_CODES, LUNG_METHODS } from '../../domain/lungMethods';
import { getOrganScales, getWholeLungValues, SCALES } from '../../domain/referenceImages';
import { getTopic } from '../../domain/referenceTopics';
import { useReferenceText } from '../../i18n/referenceText';
import { spacing } from '../../styles';

function LobeValues({ image, method }) {
  const { t } = useTranslation();
  const { formatValue } = useReferenceText(method);
  const values = getWholeLungValues(image, method);
  const formatLobeValue = (value) =>
    LUNG_METHODS[method].isGraded ? value : formatValue('lobe', value);
  return (
    <View style={styles.lobes}>
      {LOBE_CODES.filter((lobeCode) => values[lobeCode] > 0).map((lobeCode) => (
        <Badge
          key={lobeCode}
          tone="lesion"
          label={`${t(`domain.lobeShort.${lobeCode}`)}: ${formatLobeValue(values[lobeCode])}`}
        />
      ))}
    </View>
  );
}

function Criterion({ title, text, children }) {
  return (
    <View style={styles.criterion}>
      <Text variant="label">{title}</Text>
      <Text variant="bodySmall" color="textSecondary">
        {text}
      </Text>
      {children}
    </View>
  );
}

/** The score, the caption, and the criteria of every scale on which `image` has a true value. */
export function ImageDetails({ image, method }) {
  const { t } = useTranslation();
  const text = useReferenceText(method);
  const criteria = getOrganScales(image.organ)
    .map((scale) => ({ scale, value: SCALES[scale].getValue(image, method) }))
    .filter(({ value }) => value !== undefined);
  return (
    <>
      <View style={styles.criterion}>
        <Text variant="secondary" color="textSecondary">
          {t(`catalogue.topic.${getTopic(image).id}`)}
        </Text>
        <Text role="heading" variant="heading">
          {text.formatScore(image)}
        </Text>
        <Text>{text.getCaption(image)}</Text>
      </View>
      <Card>
        <Text role="heading" variant="subheading">
          {t('criteria.heading')}
        </Text>
        {image.trueValues.lobes && (
          <Criterion title={t('criteria.scale.lobe')} text={t('criteria.introduction.lobe')}>
            <LobeValues image={image} method={method} />
          </Criterion>
        )}
        {criteria.map(({ scale, value }) => (
          <Criterion
            key={scale}
            title={`${t(`criteria.scale.${scale}`)} · ${text.formatValue(scale, value)}`}
            text={text.formatCriterion(scale, value)}
          />
        ))}
      </Card>
      <Text variant="secondary" color="textSecondary">
        {text.formatCredit(image)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  criterion: { gap: 2 },
  lobes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
