import {
  onSnapshot,
  type DocumentReference,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';
import { RETRY_DELAY_MS } from '../async';
import type { Unsubscribe } from '../device';

export interface Observer<T> {
  /** Receives only data that the server has confirmed. */
  onData(data: T): void;
  /** The listener has lost the server. It reconnects by itself. */
  onStale?(): void;
  /** The security rules refused the listener. It retries by itself. */
  onRefused?(): void;
}

export type Watch<T> = (observer: Observer<T>) => Unsubscribe;

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Firestore ends a listener at its first error, so this opens another. */
function listenWithRetry<T>(
  observer: Observer<T>,
  listen: (onError: (error: FirestoreError) => void) => Unsubscribe
): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = listen(handleError);

  function handleError(error: FirestoreError): void {
    retryTimer = setTimeout(() => {
      unsubscribe = listen(handleError);
    }, RETRY_DELAY_MS);
    observer.onStale?.();
    if (error.code === 'permission-denied') {
      observer.onRefused?.();
    }
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

// Offline, a new listener emits an empty `fromCache` snapshot, which must never pass for data.

export function watchDocument<T>(ref: DocumentReference): Watch<T | null> {
  return (observer) =>
    listenWithRetry(observer, (onError) =>
      onSnapshot(
        ref,
        LISTEN_OPTIONS,
        (snapshot) => {
          if (snapshot.metadata.fromCache) {
            observer.onStale?.();
          } else {
            observer.onData((snapshot.data() as T | undefined) ?? null);
          }
        },
        onError
      )
    );
}

export function watchQuery<T>(query: Query): Watch<T[]> {
  return (observer) =>
    listenWithRetry(observer, (onError) => {
      // Unchanged records keep their identity, so that their rows do not render again.
      const records: T[] = [];
      return onSnapshot(
        query,
        LISTEN_OPTIONS,
        (snapshot) => {
          for (const { oldIndex, newIndex, doc } of snapshot.docChanges()) {
            if (oldIndex >= 0) {
              records.splice(oldIndex, 1);
            }
            if (newIndex >= 0) {
              records.splice(newIndex, 0, doc.data() as T);
            }
          }
          if (snapshot.metadata.fromCache) {
            observer.onStale?.();
          } else {
            observer.onData([...records]);
          }
        },
        onError
      );
    });
}
