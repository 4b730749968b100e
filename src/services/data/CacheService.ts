import { hex } from '@scure/base';
import type { User } from '../../../domain';
import { selectIsLive, useConnectionStore } from '../../stores/connectionStore';
import {
  clearData,
  useDataStore,
  type DataState,
} from '../../stores/dataStore';
import { useProfileStore } from '../../stores/profileStore';
import { useSessionStore } from '../../stores/sessionStore';
import type { Device } from '../device';
import { generateRandomId } from '../randomId';
import {
  CACHE_KEY_BYTE_COUNT,
  decryptCache,
  encryptCache,
  type CacheContent,
} from './cacheFormat';

const CACHE_ITEM = 'cache';
const CACHE_KEY_ITEM = 'cacheKey';
const SAVE_DELAY_MS = 1000;
// Encrypting blocks the JavaScript thread, so long lists wait until the app is off screen.
const MAX_LIST_LENGTHS = { foreground: 50, background: 200 };

/** Keeps what has arrived from the server, and takes the rest from the cache. */
function fillMissingData(current: DataState, cached: DataState): DataState {
  const loadedEntries = Object.entries(current).filter(
    ([, value]) => value !== null
  );
  return {
    ...cached,
    ...Object.fromEntries(loadedEntries),
    windows: { ...cached.windows, ...current.windows },
    queryResults: { ...cached.queryResults, ...current.queryResults },
  };
}

/** Keeps an encrypted copy of the data store for one session. */
export class CacheService {
  /** Storage operations run in order, so that a save cannot land after a wipe. */
  private lastOperation: Promise<unknown> = Promise.resolve();
  private saveTimer: ReturnType<typeof setTimeout> | undefined;
  private wipeCount = 0;
  /** When the process was last seen running. A frozen process receives no updates. */
  lastHeartbeatAt = 0;

  constructor(
    private readonly device: Pick<
      Device,
      'clock' | 'storage' | 'secureStorage' | 'getRandomBytes'
    >
  ) {}

  recordHeartbeat(): void {
    this.lastHeartbeatAt = this.device.clock.getTime();
  }

  startSaving(): void {
    this.recordHeartbeat();
    useConnectionStore.subscribe((state, previousState) => {
      if (selectIsLive(state) !== selectIsLive(previousState)) {
        this.markCurrent();
      }
    });
    useDataStore.subscribe(() => {
      this.saveTimer ??= setTimeout(
        () => this.saveCache('foreground'),
        SAVE_DELAY_MS
      );
    });
  }

  saveCache(appState: keyof typeof MAX_LIST_LENGTHS): void {
    if (selectIsLive(useConnectionStore.getState())) {
      this.markCurrent();
    }
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;

    const { session } = useProfileStore.getState();
    const { phase, user } = useSessionStore.getState();
    const data = useDataStore.getState();
    if (session && user && phase === 'entitled' && data.cachedAt !== null) {
      void this.enqueueOperation(() =>
        this.writeContent(
          { user, data },
          session.id,
          MAX_LIST_LENGTHS[appState]
        )
      );
    }
  }

  /** Loads the cache into the data store, and resolves to its user. */
  async restoreCache(): Promise<User | null> {
    const { session } = useProfileStore.getState();
    if (!session || useDataStore.getState().cachedAt !== null) {
      return null;
    }
    const { wipeCount } = this;
    const content = await this.enqueueOperation(() =>
      this.readContent(session.id)
    );
    if (!content || wipeCount !== this.wipeCount) {
      return null;
    }
    useDataStore.setState((current) => fillMissingData(current, content.data));
    return content.user;
  }

  wipeCache(): void {
    this.wipeCount += 1;
    clearData();
    void this.enqueueOperation(() => this.removeItems());
  }

  private markCurrent(): void {
    useDataStore.setState({ cachedAt: this.lastHeartbeatAt });
  }

  /** Any failure drops the cache: the server still has everything in it. */
  private enqueueOperation<T>(operation: () => Promise<T>): Promise<T | null> {
    const result = this.lastOperation.then(operation).catch(async () => {
      await this.removeItems();
      return null;
    });
    this.lastOperation = result;
    return result;
  }

  private async writeContent(
    content: CacheContent,
    sessionId: string,
    maxListLength: number
  ): Promise<void> {
    const { storage, secureStorage } = this.device;
    let key = await secureStorage.getItem(CACHE_KEY_ITEM);
    if (!key) {
      key = generateRandomId(this.device, CACHE_KEY_BYTE_COUNT);
      await secureStorage.setItem(CACHE_KEY_ITEM, key);
    }
    const keys = { encryptionKey: hex.decode(key), sessionId };
    await storage.setItem(
      CACHE_ITEM,
      encryptCache(
        content,
        keys,
        (byteCount) => this.device.getRandomBytes(byteCount),
        maxListLength
      )
    );
  }

  private async readContent(sessionId: string): Promise<CacheContent | null> {
    const text = await this.device.storage.getItem(CACHE_ITEM);
    const key = await this.device.secureStorage.getItem(CACHE_KEY_ITEM);
    return text && key
      ? decryptCache(text, { encryptionKey: hex.decode(key), sessionId })
      : null;
  }

  /** Removing either item makes the cache unreadable. */
  private async removeItems(): Promise<void> {
    await Promise.allSettled([
      this.device.secureStorage.removeItem(CACHE_KEY_ITEM),
      this.device.storage.removeItem(CACHE_ITEM),
    ]);
  }
}
