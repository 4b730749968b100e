import { useEffect, useEffectEvent, useState } from 'react';
import type { DatabaseService } from '../services/firebase/DatabaseService';
import type { Watch } from '../services/firebase/watch';
import { useConnectionStore } from '../stores/connectionStore';
import { storeQueryResult, useDataStore } from '../stores/dataStore';
import { useSessionStore } from '../stores/sessionStore';
import { useServices } from './useServices';

interface LiveQuery<T> {
  /** Undefined until the server or the cache has supplied it. */
  data: T | undefined;
  isRefused: boolean;
}

/**
 * Listens while mounted and connected, and keeps the result for offline use.
 * `key` must identify the query; a null key listens to nothing.
 */
export function useLiveQuery<T>(
  key: string | null,
  createWatch: (database: DatabaseService) => Watch<T>
): LiveQuery<T> {
  const { database } = useServices();
  const [latest, setLatest] = useState<LiveQuery<T> & { key: string }>();
  const cachedData = useDataStore((state) =>
    key === null ? undefined : (state.queryResults[key] as T | undefined)
  );
  const isConnected = useConnectionStore((state) => state.isConnected);
  const getWatch = useEffectEvent(() => createWatch(database));

  useEffect(() => {
    if (key === null || !isConnected) {
      return undefined;
    }
    return getWatch()({
      onData(data) {
        // A snapshot can arrive between the wipe and this component's unmount.
        if (useSessionStore.getState().phase === 'entitled') {
          setLatest({ key, data, isRefused: false });
          storeQueryResult(key, data);
        }
      },
      onRefused: () => setLatest({ key, data: undefined, isRefused: true }),
    });
  }, [key, isConnected]);

  const current = latest?.key === key ? latest : undefined;
  return {
    data: current?.data ?? cachedData,
    isRefused: current?.isRefused ?? false,
  };
}
