import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { OrganCard } from '../../components/results/OrganCard';
import { isSmallSample } from '../../domain/statistics';
import { ConclusionCard } from '../shared/ConclusionCard';
import { PhotoPicker } from './PhotoPicker';
import { ReportCover } from './ReportCover';

export function ReportContent({ store, report }) {
  const { t } = useTranslation();
  const { session, sections, previousSession, photos } = report;
  return (
    <>
      <ReportCover report={report} />
      {session.status === 'draft' && (
        <Banner tone="warning" icon="pencil-outline" message={t('report.draftWarning')} />
      )}
      {photos.length > 0 && <PhotoPicker store={store} photos={photos} />}
      <ConclusionCard session={session} />
      {isSmallSample(session.pigCount) && <Banner message={t('results.smallSample')} />}
      {sections.map((section) => (
        <OrganCard
          key={section.key}
          section={section}
          pigCount={session.pigCount}
          previousSession={previousSession}
        />
      ))}
    </>
  );
}
