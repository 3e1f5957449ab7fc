import { StyleSheet, View } from 'react-native';
import { FeatureCard } from '../../components/FeatureCard';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useReportText } from '../../i18n/reportText';
import { spacing } from '../../styles';

/** The letterhead and session facts, as the PDF's first page has them. */
export function ReportCover({ report }) {
  const { describeAssessor, listFacts } = useReportText();
  const { assessor, session } = report;
  return (
    <FeatureCard>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          {Boolean(assessor.organisation) && (
            <Text variant="label" color="onFeatureSecondary">
              {assessor.organisation}
            </Text>
          )}
          <Text role="heading" variant="heading" color="onFeature">
            {session.farmName}
          </Text>
        </View>
        <Logo height={52} />
      </View>
      <View style={styles.facts}>
        {listFacts(report).map(({ label, value }) => (
          <View accessible key={label} style={styles.fact}>
            <Text variant="secondary" color="onFeatureSecondary">
              {label}
            </Text>
            <Text variant="label" color="onFeature">
              {value}
            </Text>
          </View>
        ))}
      </View>
      {Boolean(assessor.name) && (
        <Text variant="secondary" color="onFeatureSecondary">
          {describeAssessor(assessor)}
        </Text>
      )}
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  // Facts line up in two columns. One that is wider than a column takes a whole line.
  fact: { minWidth: '50%', maxWidth: '100%', paddingRight: spacing.sm },
});
