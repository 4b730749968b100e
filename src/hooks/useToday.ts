import { useSyncExternalStore } from 'react';
import { getDateInZone, type PlainDate } from '../../domain';
import type { Unsubscribe } from '../services/device';
import { getServerTime } from '../services/serverTime';
import { useServices } from './useServices';

const CHECK_INTERVAL_MS = 10_000;

function subscribeToInterval(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The date in `timeZone` by the server's clock. It changes at midnight. */
export function useToday(timeZone: string): PlainDate {
  const { clock } = useServices().device;
  return useSyncExternalStore(subscribeToInterval, () =>
    getDateInZone(getServerTime(clock), timeZone)
  );
}
