import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useToast } from '../../components/Toast';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useWorkspace } from '../hooks/useWorkspace';

export const ReportFooter = observer(function ReportFooter({ store, report }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { shareSheet } = useWorkspace().platform;
  const [lastDestination, setLastDestination] = useState(null);

  const delivery = useAsyncAction(async (destination, isMissingPhotoAllowed) => {
    setLastDestination(destination);
    const isDone = await store.deliverPdf({ report, destination, isMissingPhotoAllowed });
    if (isDone && destination === 'save') {
      showToast(shareSheet.savesToDownloads ? t('report.savedToDownloads') : t('report.saved'));
    }
  });

  const getButtonProps = (destination) => ({
    isLoading: delivery.isRunning && destination === lastDestination,
    onPress: () => delivery.run(destination, false),
  });

  // A banner and not a dialog: iOS cannot open the share sheet while a dialog is closing.
  const count = store.missingPhotoCount;
  return (
    <>
      {count > 0 && (
        <Banner
          isFixedLayout
          tone="warning"
          message={t('report.missingPhotos', { count })}
          action={{
            label: t('report.continueWithout'),
            onPress: () => delivery.run(lastDestination, true),
          }}
        />
      )}
      {delivery.error && <Banner isFixedLayout tone="danger" message={t('report.failed')} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="tray-arrow-down"
          label={t('report.save')}
          {...getButtonProps('save')}
        />
        <Button icon="share-variant" label={t('report.share')} {...getButtonProps('share')} />
      </ButtonRow>
    </>
  );
});
