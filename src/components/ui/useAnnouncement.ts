import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { LockContext } from './LockContext';

/** Speaks `message` through the screen reader when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const { isLocked } = useContext(LockContext);
  useEffect(() => {
    if (message && !isLocked) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isLocked]);
}
