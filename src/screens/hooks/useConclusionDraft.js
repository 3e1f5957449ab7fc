import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import fieldLimits from '../../domain/fieldLimits.json';
import { normalizeOptionalText } from '../../domain/text';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useWorkspace } from './useWorkspace';

const SAVE_DELAY_MS = 400;
const { maxLength } = fieldLimits.Notes;

const isTooLong = (text) => [...text.trim()].length > maxLength;

/**
 * Saves the text after each pause in typing and on unmount. `saveText` saves at once and resolves
 * to whether the text is stored. Unchanged text is never written over a colleague's later edit.
 */
export function useConclusionDraft({ id, conclusion }) {
  const { t } = useTranslation();
  const { sessionRepository } = useWorkspace();
  const [text, setText] = useState(conclusion ?? '');
  const [saveError, setSaveError] = useState(null);
  const unsavedTextRef = useRef(null);

  const saveText = useCallback(async () => {
    const unsavedText = unsavedTextRef.current;
    if (unsavedText === null) {
      return true;
    }
    if (isTooLong(unsavedText)) {
      return false;
    }
    try {
      await sessionRepository.saveConclusion(id, normalizeOptionalText(unsavedText));
    } catch (error) {
      setSaveError(error);
      return false;
    }
    if (unsavedTextRef.current === unsavedText) {
      unsavedTextRef.current = null;
    }
    setSaveError(null);
    return true;
  }, [sessionRepository, id]);

  useEffect(() => {
    const timer = setTimeout(saveText, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, saveText]);

  useEffect(() => () => void saveText(), [saveText]);

  function changeText(nextText) {
    unsavedTextRef.current = nextText;
    setText(nextText);
  }

  function discardText() {
    unsavedTextRef.current = null;
  }

  const errorMessage = isTooLong(text)
    ? t('common.tooLong', { count: maxLength })
    : saveError && getErrorMessage(t, saveError);
  return { text, errorMessage, changeText, saveText, discardText };
}
