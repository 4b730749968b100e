import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, type ErrorCode } from '../../domain';
import { useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/uiStore';

export interface AsyncTask {
  isBusy: boolean;
  error: ErrorCode | null;
  /** Ignored while an earlier task runs, so that a double tap acts once. */
  runTask(task: () => Promise<unknown>): Promise<void>;
}

/** Tracks one task at a time. If its component has gone, a failure shows as a toast. */
export function useAsyncTask(): AsyncTask {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<ErrorCode | null>(null);
  const isRunning = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function reportError(code: ErrorCode): void {
    if (code === 'biometric_cancelled') {
      return;
    }
    if (isMounted.current) {
      setError(code);
    } else if (useSessionStore.getState().phase === 'entitled') {
      showToast(t(`errors.${code}`), 'danger');
    }
  }

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await task();
    } catch (taskError) {
      reportError(getErrorCode(taskError));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, error, runTask };
}
