import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { OrganCards } from '../../components/results/OrganCards';
import { Text } from '../../components/Text';
import { ConclusionCard } from '../common/ConclusionCard';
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
      <OrganCards results={results} pigCount={session.pigCount} />
      <ConclusionCard session={session} />
      {Boolean(session.authorName) && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('results.summary.assessor', { name: session.authorName })}
        </Text>
      )}
    </ScrollView>
  );
}
