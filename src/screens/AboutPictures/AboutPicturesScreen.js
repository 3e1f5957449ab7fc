import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useReferenceText } from '../../i18n/referenceText';
import { spacing } from '../../styles';
import { useWorkspace } from '../hooks/useWorkspace';

const STATEMENT_ICONS = {
  illustrations: 'palette-outline',
  review: 'alert-circle-outline',
  trueValues: 'ruler',
  ownPhotos: 'camera-outline',
};

export const AboutPicturesScreen = observer(function AboutPicturesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatCredit } = useReferenceText();
  const credits = useWorkspace().catalogueStore.images.map(formatCredit);
  const countImages = (credit) => credits.filter((other) => other === credit).length;
  return (
    <Screen header={<AppBar title={t('catalogue.about.title')} onBack={navigation.goBack} />}>
      <RowGroup>
        {Object.entries(STATEMENT_ICONS).map(([statementId, icon]) => (
          <View key={statementId} style={styles.statement}>
            <Icon name={icon} color="primary" />
            <View style={styles.texts}>
              <Text role="heading" variant="bodyStrong">
                {t(`catalogue.about.${statementId}.title`)}
              </Text>
              <Text variant="bodySmall" color="textSecondary">
                {t(`catalogue.about.${statementId}.text`)}
              </Text>
            </View>
          </View>
        ))}
      </RowGroup>
      {credits.length > 0 && (
        <>
          <SectionHeading title={t('catalogue.about.credits')} />
          <RowGroup>
            {[...new Set(credits)].map((credit) => (
              <ListRow
                key={credit}
                title={credit}
                value={t('catalogue.pictureCount', { count: countImages(credit) })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
});
