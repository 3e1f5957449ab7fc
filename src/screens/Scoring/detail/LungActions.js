import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LobePercentSheet } from '../LobePercentSheet';
import { useScoring } from '../ScoringContext';
import { ActionTile } from './ActionTile';

export const ScarAction = observer(function ScarAction() {
  const { t } = useTranslation();
  const { editor } = useScoring();
  const toggleScar = useCallback(() => editor.toggleFinding('lung', 'scar'), [editor]);
  return (
    <ActionTile
      isCompact
      role="checkbox"
      icon="bandage"
      label={t('domain.finding.scar')}
      isActive={Boolean(editor.getScore('lung')?.scar)}
      disabled={editor.isLocked}
      onPress={toggleScar}
    />
  );
});

export const NotAssessableAction = observer(function NotAssessableAction() {
  const { t } = useTranslation();
  const { editor } = useScoring();
  return (
    <ActionTile
      isCompact
      role="checkbox"
      icon="cancel"
      label={t('scoring.notAssessable')}
      aria-label={t('domain.lobesNotAssessable')}
      isActive={editor.getScore('lung')?.lobes === null}
      disabled={editor.isLocked}
      onPress={editor.toggleLobesAssessable}
    />
  );
});

export const ExactPercentAction = observer(function ExactPercentAction() {
  const { t } = useTranslation();
  const { editor } = useScoring();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionTile
        isCompact
        icon="dialpad"
        label={t('scoring.exactPercent')}
        disabled={editor.isLocked}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LobePercentSheet
          lobeCode={editor.selectedLobeCode}
          value={editor.getScore('lung')?.lobes?.[editor.selectedLobeCode]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});
