import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LobePercentSheet } from '../LobePercentSheet';
import { useScoring } from '../ScoringContext';
import { useSelection } from '../useSelection';
import { ActionTile } from './ActionTile';

const selectHasScar = (editor) => Boolean(editor.getScore('lung')?.scar);
const selectIsNotAssessable = (editor) => editor.getScore('lung')?.lobes === null;

export const ScarAction = observer(function ScarAction() {
  const { t } = useTranslation();
  const { editor } = useScoring();
  const hasScar = useSelection(selectHasScar);
  const toggleScar = useCallback(() => editor.toggleFinding('lung', 'scar'), [editor]);
  return (
    <ActionTile
      isCompact
      role="checkbox"
      icon="bandage"
      label={t('domain.finding.scar')}
      isActive={hasScar}
      disabled={editor.isLocked}
      onPress={toggleScar}
    />
  );
});

export const NotAssessableAction = observer(function NotAssessableAction() {
  const { t } = useTranslation();
  const isNotAssessable = useSelection(selectIsNotAssessable);
  const { editor } = useScoring();
  return (
    <ActionTile
      isCompact
      role="checkbox"
      icon="cancel"
      label={t('scoring.notAssessable')}
      aria-label={t('domain.lobesNotAssessable')}
      isActive={isNotAssessable}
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
          value={editor.selectedLobeValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});
