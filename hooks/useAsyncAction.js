import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../contexts/AdaptersContext.js';
import { useShowToast } from '../contexts/OverlayContext.js';

/** Returns `showError(error, messageKey)`, which reports the error and tells the user. */
export function useShowError() {
  const { t } = useTranslation();
  const { crashReporter } = useAdapters();
  const showToast = useShowToast();

  return function showError(error, messageKey = 'common:errors.saveFailed') {
    crashReporter.reportError(error);
    showToast({ message: t(messageKey), isError: true });
  };
}

/**
 * Returns `[run, isRunning]` for a press handler. `run` ignores calls while `action` is running,
 * and shows the translation of `errorMessageKey` if it rejects.
 */
export function useAsyncAction(action, errorMessageKey) {
  const showError = useShowError();
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late to stop a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function run(...parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      showError(error, errorMessageKey);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return [run, isRunning];
}
