import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { OrganCards } from '../../components/results/OrganCards';
import { ConclusionCard } from '../common/ConclusionCard';
import { PhotoPicker } from './PhotoPicker';
import { ReportCover } from './ReportCover';

export function ReportContent({ store, report }) {
  const { t } = useTranslation();
  const { session, photos } = report;
  return (
    <>
      <ReportCover report={report} />
      {session.status === 'draft' && (
        <Banner tone="warning" icon="pencil-outline" message={t('report.draftWarning')} />
      )}
      {photos.length > 0 && <PhotoPicker store={store} photos={photos} />}
      <ConclusionCard session={session} />
      <OrganCards results={report} pigCount={session.pigCount} />
    </>
  );
}
