import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { ComparisonHeader, ComparisonRow } from '../../components/results/ComparisonTable';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { MINIMUM_COMPARED_SESSIONS } from '../../domain/comparison';
import { spacing } from '../../styles';
import { useComparison } from '../hooks/useComparison';
import { ComparedSessions } from './ComparedSessions';
import { ComparisonLegend, ComparisonWarnings } from './ComparisonNotes';

function hasTable({ sessions, groups }) {
  return sessions.length >= MINIMUM_COMPARED_SESSIONS && groups.length > 0;
}

function OrganTable({ group: { organ, rows }, sessions, lungMethod }) {
  const { t } = useTranslation();
  return (
    <Card isPadded={false} style={styles.table}>
      <SectionHeading
        title={t(`domain.organ.${organ}`)}
        note={organ === 'lung' && t(`domain.lungMethod.${lungMethod}`)}
        style={styles.heading}
      />
      {rows.map((row) => (
        <ComparisonRow key={row.metricId} hasDetails sessions={sessions} row={row} />
      ))}
    </Card>
  );
}

function Comparison({ comparison, onChooseSessions }) {
  const { t } = useTranslation();
  const { sessions, groups, lungMethod } = comparison;
  return (
    <>
      <ComparisonWarnings comparison={comparison} />
      {hasTable(comparison) ? (
        <>
          {groups.map((group) => (
            <OrganTable
              key={group.organ}
              group={group}
              sessions={sessions}
              lungMethod={lungMethod}
            />
          ))}
          <ComparisonLegend comparison={comparison} />
          <ComparedSessions sessions={sessions} />
        </>
      ) : (
        <EmptyState
          icon="table"
          title={t('results.compare.tooFewTitle')}
          message={t('results.compare.tooFewMessage')}
          action={{ label: t('results.compare.chooseSessions'), onPress: onChooseSessions }}
        />
      )}
    </>
  );
}

export function CompareScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useComparison(route.params.sessionIds);
  const sessions = query.data && hasTable(query.data) ? query.data.sessions : null;
  const header = (
    <>
      <AppBar
        title={t('results.compare.title')}
        subtitle={sessions?.[0].farmName}
        onBack={navigation.goBack}
      />
      {sessions && (
        <View style={styles.columns}>
          <ComparisonHeader sessions={sessions} />
          <Divider />
        </View>
      )}
    </>
  );
  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {(comparison) => (
          <Comparison comparison={comparison} onChooseSessions={navigation.goBack} />
        )}
      </QueryContent>
    </Screen>
  );
}

const CARD_BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  // The fixed column headings line up with the cells inside the cards.
  columns: { paddingHorizontal: spacing.lg + CARD_BORDER_WIDTH + spacing.xs },
  table: { paddingHorizontal: spacing.xs },
  heading: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
