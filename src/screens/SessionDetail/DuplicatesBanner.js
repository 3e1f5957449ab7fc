import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { isSessionEditable } from '../../domain/sessions';
import { useWorkspace } from '../hooks/useWorkspace';
import { ActionDialog } from '../common/ActionDialog';

const MAXIMUM_LISTED_NUMBERS = 8;

function MergeDialog({ sessionId, onClose }) {
  const { t } = useTranslation();
  const { pigRepository, syncStore } = useWorkspace();
  const isCancelledRef = useRef(false);

  async function mergeDuplicates() {
    // A score that has not been pulled yet can make a pair's organs overlap, which rules it out.
    await syncStore.syncRows();
    if (!isCancelledRef.current) {
      await pigRepository.mergeDuplicates(sessionId);
    }
  }

  function closeDialog() {
    isCancelledRef.current = true;
    onClose();
  }

  return (
    <ActionDialog
      title={t('results.duplicates.confirmTitle')}
      message={t('results.duplicates.confirmMessage')}
      confirmLabel={t('results.duplicates.confirm')}
      onConfirm={mergeDuplicates}
      onClose={closeDialog}
    />
  );
}

export function DuplicatesBanner({ session, duplicates }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isEditable = isSessionEditable(session);
  const canMerge = isEditable && duplicates.some((duplicate) => duplicate.canMerge);
  const listedNumbers = duplicates.slice(0, MAXIMUM_LISTED_NUMBERS).map(({ pigNo }) => pigNo);
  const numbers = listedNumbers.join(', ') + (duplicates.length > listedNumbers.length ? '…' : '');
  const editableMessage = canMerge
    ? t('results.duplicates.mergeMessage')
    : t('results.duplicates.conflictMessage');
  const mergeAction = {
    label: t('results.duplicates.merge'),
    onPress: () => setIsConfirming(true),
  };
  return (
    <>
      <Banner
        tone="warning"
        title={t('results.duplicates.title', { count: duplicates.length, numbers })}
        message={isEditable ? editableMessage : t('results.duplicates.lockedMessage')}
        action={canMerge && mergeAction}
      />
      {isConfirming && (
        <MergeDialog sessionId={session.id} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
