import { create } from 'zustand';
import type {
  Account,
  Notification,
  Organization,
  Payment,
  PaymentStatus,
  Rates,
  Timestamp,
  UserRequest,
} from '../../domain';

export const WINDOW_STATUSES = [
  'pending_authorization',
  'authorized',
  'draft',
  'released',
  'rejected',
] as const satisfies PaymentStatus[];

export type WindowStatus = (typeof WINDOW_STATUSES)[number];

/** The first payments of one status, in that status's list order. */
export interface PaymentWindow {
  payments: Payment[];
  hasMore: boolean;
}

export type PaymentWindows = Partial<Record<WindowStatus, PaymentWindow>>;

/** The signed-in user's data. Null or absent means not loaded, never empty. */
export interface DataState {
  organization: Organization | null;
  rates: Rates | null;
  accounts: Account[] | null;
  windows: PaymentWindows;
  notifications: Notification[] | null;
  pendingRequests: UserRequest[] | null;
  recentRequests: UserRequest[] | null;
  /** Results of the listeners that screens open, oldest first. */
  queryResults: Record<string, unknown>;
  /** The payments in the server's last reply, which can arrive before the listeners' update. */
  repliedPayments: Record<string, { payment: Payment; isOwnChange: boolean }>;
  /** When the data was last known to be current. */
  cachedAt: Timestamp | null;
}

const MAX_QUERY_RESULT_COUNT = 60;

export const useDataStore = create<DataState>(() => ({
  organization: null,
  rates: null,
  accounts: null,
  windows: {},
  notifications: null,
  pendingRequests: null,
  recentRequests: null,
  queryResults: {},
  repliedPayments: {},
  cachedAt: null,
}));

export function clearData(): void {
  useDataStore.setState(useDataStore.getInitialState());
}

export function storeQueryResult(key: string, result: unknown): void {
  useDataStore.setState(({ queryResults }) => {
    const otherEntries = Object.entries(queryResults).filter(
      ([otherKey]) => otherKey !== key
    );
    return {
      queryResults: Object.fromEntries(
        [...otherEntries, [key, result]].slice(-MAX_QUERY_RESULT_COUNT)
      ),
    };
  });
}

/** Also drops outdated rows, so that a decided payment cannot be picked again. */
export function storeRepliedPayments(
  replies: DataState['repliedPayments'][string][]
): void {
  const repliedPayments = Object.fromEntries(
    replies.map((reply) => [reply.payment.id, reply])
  );
  function isCurrent({ id, version }: Payment): boolean {
    return version >= (repliedPayments[id]?.payment.version ?? 0);
  }

  useDataStore.setState(({ windows }) => ({
    repliedPayments,
    windows: Object.fromEntries(
      Object.entries(windows).map(([status, { payments, hasMore }]) => [
        status,
        { payments: payments.filter(isCurrent), hasMore },
      ])
    ),
  }));
}
