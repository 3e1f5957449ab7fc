import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../hooks/useWorkspace';

/** Returns `note`, or the explanation of the placeholders while thumbnails are still missing. */
export function useScaleNote(note) {
  const { t } = useTranslation();
  const { catalogueStore } = useWorkspace();
  return catalogueStore.areThumbnailsReady ? note : t('scoring.imageAfterSync');
}
