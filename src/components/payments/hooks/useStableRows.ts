import { useCallback, useEffect, useRef, useState } from 'react';

/** Covers the gap between two taps of a selection. */
const RESUME_DELAY_MS = 600;
/** A cancelled swipe, or a touch on a row that unmounts, reports no end. */
const MAX_PAUSE_MS = 8000;

interface StableRows<Rows> {
  rows: Rows;
  /** Call with true when `source` starts to touch the list, and false when it stops. */
  setTouching(source: 'touch' | 'swipe' | 'scroll', isTouching: boolean): void;
}

/** Holds back live updates while a finger is on the list, so that no row moves under it. */
export function useStableRows<Rows>(
  liveRows: Rows,
  isCovered: boolean
): StableRows<Rows> {
  const [rows, setRows] = useState(liveRows);
  const [isPaused, setIsPaused] = useState(false);
  const activeSources = useRef(new Set<string>());
  const resumeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  if (isPaused && isCovered) {
    setIsPaused(false);
  }
  if (!isPaused && rows !== liveRows) {
    setRows(liveRows);
  }
  useEffect(() => () => clearTimeout(resumeTimer.current), []);

  const setTouching = useCallback((source: string, isTouching: boolean) => {
    const sources = activeSources.current;
    if (isTouching) {
      sources.add(source);
      setIsPaused(true);
    } else {
      sources.delete(source);
    }
    clearTimeout(resumeTimer.current);
    resumeTimer.current = setTimeout(
      () => {
        sources.clear();
        setIsPaused(false);
      },
      sources.size > 0 ? MAX_PAUSE_MS : RESUME_DELAY_MS
    );
  }, []);

  return { rows, setTouching };
}
