import { useConnectionStore } from '../../stores/connectionStore';
import type { Unsubscribe } from '../device';
import type { Watch } from '../firebase/watch';

/** Also absorbs the brief `fromCache` snapshots that Firestore emits while online. */
export const STALE_TIMEOUT_MS = 3000;

/** A set of named listeners. It reports `dataStatus` as live only while all of them are. */
export class ListenerGroup {
  private readonly subscriptionsByKey = new Map<string, Unsubscribe>();
  private readonly unconfirmedKeys = new Set<string>();
  private staleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onRefused: () => void) {}

  /** Replacing a listener, as when a window grows, leaves its earlier data counted as live. */
  setListener<T>(
    key: string,
    watch: Watch<T>,
    onData: (data: T) => void
  ): void {
    const unsubscribePrevious = this.subscriptionsByKey.get(key);
    if (!unsubscribePrevious) {
      this.markUnconfirmed(key);
    }
    let hasData = false;
    const unsubscribe = watch({
      onData: (data) => {
        hasData = true;
        unsubscribePrevious?.();
        onData(data);
        this.markConfirmed(key);
      },
      onRefused: this.onRefused,
      onStale: () => {
        if (hasData) {
          this.markUnconfirmed(key);
        }
      },
    });
    this.subscriptionsByKey.set(key, () => {
      unsubscribePrevious?.();
      unsubscribe();
    });
  }

  /** The data counts as stale unless every listener is confirmed before the timeout. */
  startStaleTimer(): void {
    this.staleTimer ??= setTimeout(
      () => useConnectionStore.setState({ dataStatus: 'stale' }),
      STALE_TIMEOUT_MS
    );
  }

  removeListeners(): void {
    this.subscriptionsByKey.forEach((unsubscribe) => unsubscribe());
    this.subscriptionsByKey.clear();
    this.unconfirmedKeys.clear();
    this.stopStaleTimer();
  }

  private markUnconfirmed(key: string): void {
    this.unconfirmedKeys.add(key);
    this.startStaleTimer();
  }

  private markConfirmed(key: string): void {
    if (this.unconfirmedKeys.delete(key) && this.unconfirmedKeys.size === 0) {
      this.stopStaleTimer();
      useConnectionStore.setState({ dataStatus: 'live' });
    }
  }

  private stopStaleTimer(): void {
    clearTimeout(this.staleTimer);
    this.staleTimer = undefined;
  }
}
