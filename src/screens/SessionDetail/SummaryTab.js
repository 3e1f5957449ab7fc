import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { OrganCard } from '../../components/results/OrganCard';
import { Text } from '../../components/Text';
import { isSmallSample } from '../../domain/statistics';
import { ConclusionCard } from '../shared/ConclusionCard';
import { tabStyles } from './tabStyles';

export function SummaryTab({ session, results, status, onSelectTab }) {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tabStyles.content}>
      {status}
      {session.failedPhotoCount > 0 && (
        <Banner
          tone="warning"
          message={t('results.pigs.failedPhotos', { count: session.failedPhotoCount })}
          action={{ label: t('results.detail.showPigs'), onPress: () => onSelectTab('pigs') }}
        />
      )}
      {results.lungMethods.length > 1 && (
        <Banner
          tone="warning"
          title={t('results.summary.twoMethodsTitle')}
          message={t('results.summary.twoMethodsMessage')}
        />
      )}
      {isSmallSample(session.pigCount) && <Banner message={t('results.smallSample')} />}
      {results.sections.map((section) => (
        <OrganCard
          key={section.key}
          section={section}
          pigCount={session.pigCount}
          previousSession={results.previousSession}
        />
      ))}
      <ConclusionCard session={session} />
      {Boolean(session.authorName) && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('results.summary.assessor', { name: session.authorName })}
        </Text>
      )}
    </ScrollView>
  );
}
