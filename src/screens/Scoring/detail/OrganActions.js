import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteSheet } from '../NoteSheet';
import { useScoring } from '../ScoringContext';
import { ActionTile } from './ActionTile';

export const NoteAction = observer(function NoteAction({ isCompact }) {
  const { t } = useTranslation();
  const { editor } = useScoring();
  const { notes, isLocked } = editor;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionTile
        icon={notes === null ? 'note-outline' : 'note-text'}
        label={t('scoring.note')}
        isActive={notes !== null}
        isCompact={isCompact}
        disabled={isLocked && notes === null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NoteSheet
          title={t('scoring.pigNote', { pigNo: editor.pigNo })}
          initialText={notes}
          isLocked={isLocked}
          onChangeText={editor.setNotes}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});

export const NotScoredAction = observer(function NotScoredAction({ organ, isCompact }) {
  const { t } = useTranslation();
  const { editor } = useScoring();
  return (
    <ActionTile
      role="checkbox"
      icon="eye-off-outline"
      label={t('domain.notScored')}
      isActive={editor.skippedOrgans.includes(organ)}
      isCompact={isCompact}
      disabled={editor.isLocked}
      onPress={() => editor.toggleSkipped(organ)}
    />
  );
});
