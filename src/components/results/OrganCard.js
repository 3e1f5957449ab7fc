import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAIN_FIGURES } from '../../domain/metrics';
import { isSmallSample } from '../../domain/statistics';
import { joinDetails } from '../../domain/text';
import { spacing } from '../../styles';
import { Button } from '../Button';
import { Card } from '../Card';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';
import { AllFiguresSheet } from './AllFiguresSheet';
import { ExplainedChange } from './ExplainedChange';
import { FindingBars } from './FindingBars';
import { KeyFigures } from './KeyFigures';
import { OrganCharts } from './OrganCharts';

function describeCoverage(t, { organ, lungMethod, scoredCount, metrics }, pigCount) {
  const assessedCount = metrics[MAIN_FIGURES[organ].prevalenceId].scoredCount;
  const notAssessableCount = scoredCount - assessedCount;
  return joinDetails([
    t('results.summary.scoredOfPigs', { scoredCount, count: pigCount }),
    notAssessableCount > 0 && t('results.summary.notAssessable', { size: notAssessableCount }),
    // A small session has one note above all of its cards.
    isSmallSample(assessedCount || scoredCount) &&
      !isSmallSample(pigCount) &&
      t('results.summary.smallSampleNote'),
    lungMethod && t(`domain.lungMethod.${lungMethod}`),
  ]);
}

export function OrganCard({ section, pigCount, previousSession }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const organName = t(`domain.organ.${section.organ}`);
  if (section.scoredCount === 0) {
    return (
      <Card>
        <SectionHeading title={organName} note={t('domain.notScored')} />
      </Card>
    );
  }
  const { change } = section.metrics[MAIN_FIGURES[section.organ].prevalenceId];
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <SectionHeading
          title={organName}
          trailing={
            <ExplainedChange
              change={change}
              previousSession={previousSession}
              style={styles.change}
            />
          }
        />
        <Text variant="secondary" color="textSecondary">
          {describeCoverage(t, section, pigCount)}
        </Text>
      </View>
      <KeyFigures section={section} />
      <OrganCharts section={section} />
      <FindingBars section={section} />
      <Button
        variant="text"
        size="small"
        trailingIcon="chevron-right"
        label={t('results.summary.allFigures')}
        aria-label={t('results.summary.allFiguresOf', { organ: organName })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.allFigures}
      />
      {isSheetOpen && (
        <AllFiguresSheet
          section={section}
          previousSession={previousSession}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  heading: { gap: 2 },
  // The 48 dp target overlaps the lines around it, so that the heading stays one line high.
  change: { marginVertical: -spacing.md },
  allFigures: { marginTop: -spacing.sm },
});
