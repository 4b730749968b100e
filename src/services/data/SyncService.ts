import { EMPTY_RATES, hasRole, type User } from '../../../domain';
import { useConnectionStore } from '../../stores/connectionStore';
import {
  useDataStore,
  WINDOW_STATUSES,
  type DataState,
  type WindowStatus,
} from '../../stores/dataStore';
import { PAGE_SIZE } from '../../stores/paymentSelectors';
import type { DatabaseService } from '../firebase/DatabaseService';
import type { Watch } from '../firebase/watch';
import { ListenerGroup } from './ListenerGroup';

/** Keeps the data store current. What it reads at start does not depend on history. */
export class SyncService {
  private readonly listeners = new ListenerGroup(() => this.onRefused?.());
  private readonly windowSizes = new Map<WindowStatus, number>();
  private user: User | null = null;
  private onRefused: (() => void) | null = null;

  constructor(private readonly database: DatabaseService) {}

  /** Starts the timeout after which cached data replaces the skeleton. */
  expectConnection(): void {
    this.listeners.startStaleTimer();
  }

  /** Does nothing if the listeners that `user` needs are already running. */
  startListeners(user: User, onRefused: () => void): void {
    const isAdministrator = hasRole(user, 'administrator');
    const isRunning =
      this.user !== null &&
      hasRole(this.user, 'administrator') === isAdministrator;
    this.user = user;
    this.onRefused = onRefused;
    if (isRunning) {
      return;
    }
    if (!isAdministrator) {
      // Screens' query results can hold the organization's users.
      useDataStore.setState({
        pendingRequests: [],
        recentRequests: [],
        queryResults: {},
      });
    }
    this.openListeners(user);
  }

  stopListeners(): void {
    this.user = null;
    this.listeners.removeListeners();
    this.windowSizes.clear();
    useConnectionStore.setState({ dataStatus: 'connecting' });
  }

  /** Doubles the window, so that reaching any depth reads each payment about twice. */
  growWindow(status: WindowStatus): void {
    const window = useDataStore.getState().windows[status];
    // A window that is not full is still loading, or is refilling after a decision.
    if (
      this.user &&
      window?.hasMore &&
      window.payments.length >= this.getWindowSize(status)
    ) {
      this.windowSizes.set(status, this.getWindowSize(status) * 2);
      this.openWindow(this.user.orgId, status);
    }
  }

  /** Reads everything again, and resolves once the data is live or has timed out. */
  async refreshData(): Promise<void> {
    if (!this.user || useConnectionStore.getState().dataStatus !== 'live') {
      return this.database.reconnect();
    }
    useConnectionStore.setState({ dataStatus: 'connecting' });
    this.openListeners(this.user);
    void this.database.reconnect();
    return new Promise((resolve) => {
      const unsubscribe = useConnectionStore.subscribe(({ dataStatus }) => {
        if (dataStatus !== 'connecting') {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  private openListeners(user: User): void {
    const { database } = this;
    const { orgId } = user;
    this.listeners.removeListeners();
    this.openField('organization', database.watchOrganization(orgId));
    this.openField('accounts', database.watchAccounts(orgId));
    this.openField('notifications', database.watchNotifications(user.id));
    this.listeners.setListener('rates', database.watchRates(), (rates) =>
      useDataStore.setState({ rates: rates ?? EMPTY_RATES })
    );
    WINDOW_STATUSES.forEach((status) => this.openWindow(orgId, status));
    if (hasRole(user, 'administrator')) {
      this.openField('pendingRequests', database.watchPendingRequests(orgId));
      this.openField('recentRequests', database.watchRecentRequests(orgId));
    }
  }

  private openField<Key extends keyof DataState>(
    key: Key,
    watch: Watch<DataState[Key]>
  ): void {
    this.listeners.setListener(key, watch, (value) =>
      useDataStore.setState({ [key]: value })
    );
  }

  private openWindow(orgId: string, status: WindowStatus): void {
    const size = this.getWindowSize(status);
    // One extra row tells whether more exist.
    this.listeners.setListener(
      status,
      this.database.watchPayments(orgId, status, size + 1),
      (payments) => {
        const window = {
          payments: payments.slice(0, size),
          hasMore: payments.length > size,
        };
        useDataStore.setState(({ windows }) => ({
          windows: { ...windows, [status]: window },
        }));
      }
    );
  }

  private getWindowSize(status: WindowStatus): number {
    return this.windowSizes.get(status) ?? PAGE_SIZE;
  }
}
