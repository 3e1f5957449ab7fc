import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useConclusionDraft } from '../hooks/useConclusionDraft';

/** Closes only when the text is stored, or when the user has agreed to lose what is not. */
export function ConclusionEditor({ session, onClose }) {
  const { t } = useTranslation();
  const { text, errorMessage, changeText, saveText, discardText } = useConclusionDraft(session);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function finishEditing() {
    if (await saveText()) {
      onClose();
    }
  }

  async function dismissEditor() {
    if (await saveText()) {
      onClose();
    } else {
      setIsConfirmingDiscard(true);
    }
  }

  function discardChanges() {
    discardText();
    onClose();
  }

  // Not a dialog: iOS leaves a modal on screen if it closes together with one that it presents.
  const footer = (
    <>
      {isConfirmingDiscard && Boolean(errorMessage) && (
        <Banner
          isFixedLayout
          tone="warning"
          title={t('common.discardTitle')}
          action={{ label: t('common.discard'), onPress: discardChanges }}
        />
      )}
      <Button label={t('common.done')} onPress={finishEditing} />
    </>
  );

  return (
    <Sheet title={t('results.conclusion.title')} footer={footer} onClose={dismissEditor}>
      <TextField
        multiline
        autoFocus
        label={t('results.conclusion.label')}
        hint={t('results.conclusion.hint')}
        error={errorMessage}
        value={text}
        onChangeText={changeText}
      />
    </Sheet>
  );
}
