import { isEntitled, type User } from '../../../domain';
import {
  selectIsOffline,
  useConnectionStore,
} from '../../stores/connectionStore';
import { useProfileStore, type StoredSession } from '../../stores/profileStore';
import { useSessionStore } from '../../stores/sessionStore';
import { RETRY_DELAY_MS, sleep } from '../async';
import type { CacheService } from '../data/CacheService';
import type { SyncService } from '../data/SyncService';
import type { Unsubscribe } from '../device';
import type { ApiService } from '../firebase/ApiService';
import type { AuthService } from '../firebase/AuthService';
import type { DatabaseService } from '../firebase/DatabaseService';

/**
 * Watches the user's own record. It is the one place that starts and stops the
 * user's listeners and wipes their data.
 */
export class EntitlementMonitor {
  /** The latest entitled record. Asynchronous work for any other record is abandoned. */
  private entitledUser: User | null = null;
  private stopWatchingRecord: Unsubscribe | null = null;

  constructor(
    private readonly api: ApiService,
    private readonly auth: AuthService,
    private readonly database: DatabaseService,
    private readonly sync: SyncService,
    private readonly cache: CacheService
  ) {}

  monitorSession(
    session: StoredSession,
    onSessionEnded: () => void
  ): Unsubscribe {
    this.sync.expectConnection();
    this.watchOwnRecord(session.uid, onSessionEnded);
    const subscriptions = [
      this.auth.onUidChange((uid) => {
        if (uid !== session.uid) {
          onSessionEnded();
        }
      }),
      useConnectionStore.subscribe((state, previousState) => {
        if (selectIsOffline(state) && !selectIsOffline(previousState)) {
          void this.openFromCache();
        }
      }),
    ];
    if (selectIsOffline(useConnectionStore.getState())) {
      void this.openFromCache();
    }
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.stopWatchingRecord?.();
      this.entitledUser = null;
      this.sync.stopListeners();
    };
  }

  wipeUserData(): void {
    this.entitledUser = null;
    this.sync.stopListeners();
    this.cache.wipeCache();
  }

  /**
   * A change that gets another listener refused may never reach this one as a
   * snapshot. So each refusal restarts it, which reads the record afresh.
   */
  private watchOwnRecord(uid: string, onSessionEnded: () => void): void {
    this.stopWatchingRecord?.();
    this.stopWatchingRecord = this.database.watchUser(uid)({
      onData: (user) => {
        if (isEntitled(user)) {
          void this.grantAccess(user, () =>
            this.watchOwnRecord(uid, onSessionEnded)
          );
        } else {
          this.denyAccess(user);
        }
      },
      // The rules refuse a user's own record only when the session is over.
      onRefused: onSessionEnded,
    });
  }

  private denyAccess(user: User | null): void {
    useSessionStore.setState({ phase: 'denied', user, enrollmentTicket: null });
    this.wipeUserData();
  }

  private async grantAccess(
    user: User,
    onListenerRefused: () => void
  ): Promise<void> {
    this.entitledUser = user;
    // Single sign-on needs no typed user ID, so Sign-in remembers the record's.
    useProfileStore.setState({
      lastLogin: { orgId: user.orgId, userId: user.userId },
    });
    while (this.entitledUser === user && !(await this.updateClaims(user))) {
      await sleep(RETRY_DELAY_MS);
    }
    if (this.entitledUser === user) {
      useSessionStore.setState({ phase: 'entitled', user });
      this.sync.startListeners(user, onListenerRefused);
    }
  }

  /** Resolves to whether the token's claims now match `user`, as the rules require. */
  private async updateClaims(user: User): Promise<boolean> {
    const hasCurrentClaims = async (
      forceRefresh: boolean
    ): Promise<boolean> => {
      const { orgId, roles } = await this.auth.getClaims({ forceRefresh });
      return orgId === user.orgId && roles?.join() === user.roles.join();
    };
    try {
      if (await hasCurrentClaims(false)) {
        return true;
      }
      await this.api.callOperation('refreshClaims', {});
      return await hasCurrentClaims(true);
    } catch {
      return false;
    }
  }

  /** A cache exists only for a session that the server has already found entitled. */
  private async openFromCache(): Promise<void> {
    const user = await this.cache.restoreCache();
    if (user && useSessionStore.getState().phase === 'checking') {
      useSessionStore.setState({ phase: 'entitled', user });
    }
  }
}
