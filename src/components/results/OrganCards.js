import { useTranslation } from 'react-i18next';
import { isSmallSample } from '../../domain/statistics';
import { Banner } from '../Banner';
import { OrganCard } from './OrganCard';

/** A card for each section of a session's `results`, under one note if the session is small. */
export function OrganCards({ results: { sections, previousSession }, pigCount }) {
  const { t } = useTranslation();
  return (
    <>
      {isSmallSample(pigCount) && <Banner message={t('results.smallSample')} />}
      {sections.map((section) => (
        <OrganCard
          key={section.key}
          section={section}
          pigCount={pigCount}
          previousSession={previousSession}
        />
      ))}
    </>
  );
}
