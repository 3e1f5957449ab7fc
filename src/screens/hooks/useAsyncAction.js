import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/getErrorMessage';

/** Tracks an async `action`. `run` never rejects, and ignores a call while one is in progress. */
export function useAsyncAction(action) {
  const { t } = useTranslation();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function run(...actionArguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    run,
    isRunning,
    error,
    errorMessage: error ? getErrorMessage(t, error) : null,
    clearError: () => setError(null),
  };
}
