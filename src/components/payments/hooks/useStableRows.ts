import { useCallback, useEffect, useRef, useState } from 'react';

/** Covers the gap between two taps of a selection. */
const RESUME_DELAY_MS = 600;

interface StableRows<Rows> {
  rows: Rows;
  /** Call with true when `source` starts to touch the list, and false when it stops. */
  setTouching(source: 'touch' | 'swipe' | 'scroll', isTouching: boolean): void;
}

/** Holds back live updates while a finger is on the list, so that no row moves under it. */
export function useStableRows<Rows>(liveRows: Rows): StableRows<Rows> {
  const [rows, setRows] = useState(liveRows);
  const [isPaused, setIsPaused] = useState(false);
  const activeSources = useRef(new Set<string>());
  const resumeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  if (!isPaused && rows !== liveRows) {
    setRows(liveRows);
  }
  useEffect(() => () => clearTimeout(resumeTimer.current), []);

  const setTouching = useCallback((source: string, isTouching: boolean) => {
    clearTimeout(resumeTimer.current);
    if (isTouching) {
      activeSources.current.add(source);
      setIsPaused(true);
      return;
    }
    activeSources.current.delete(source);
    if (activeSources.current.size === 0) {
      resumeTimer.current = setTimeout(
        () => setIsPaused(false),
        RESUME_DELAY_MS
      );
    }
  }, []);

  return { rows, setTouching };
}
