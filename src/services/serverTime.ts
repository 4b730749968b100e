import type { Timestamp } from '../../domain';
import { useProfileStore } from '../stores/profileStore';
import type { Clock } from './device';

/** The device's time, corrected by the offset measured at sign-in. */
export function getServerTime(clock: Clock): Timestamp {
  return (
    clock.getTime() + (useProfileStore.getState().session?.clockOffsetMs ?? 0)
  );
}
