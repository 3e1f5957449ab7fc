import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import fieldLimits from '../../domain/fieldLimits.json';

const { maxLength } = fieldLimits.Notes;

/** Saves every keystroke through `onChangeText`, so closing it in any way loses nothing. */
export function NoteSheet({ title, initialText, isLocked, onChangeText, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText ?? '');

  function changeText(nextText) {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <TextField
        multiline
        isLabelHidden
        label={title}
        autoFocus={!isLocked}
        readOnly={isLocked}
        maxLength={maxLength}
        error={text.length >= maxLength ? t('common.tooLong', { count: maxLength }) : undefined}
        value={text}
        onChangeText={changeText}
      />
    </Sheet>
  );
}
