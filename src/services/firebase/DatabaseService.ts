import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  limit,
  orderBy,
  query,
  runTransaction,
  where,
  type Firestore,
} from 'firebase/firestore';
import {
  AppError,
  isAwaitingDecision,
  type Account,
  type ApprovalAction,
  type DeviceToken,
  type Movement,
  type Notification,
  type Organization,
  type Payment,
  type PaymentStatus,
  type PlainDate,
  type Preferences,
  type Rates,
  type User,
  type UserChange,
  type UserRequest,
} from '../../../domain';
import { watchDocument, watchQuery, type Watch } from './watch';

export const RECENT_RECORD_COUNT = 50;

const EARLIER_PAYMENT_COUNT = 4;
const LAST_CHARACTER = '\uFFFF';

function throwUnreachable({ message }: Error): never {
  throw new AppError('unreachable', message);
}

/** Every Firestore read and write that the app makes. */
export class DatabaseService {
  constructor(private readonly db: Firestore) {}

  watchUser(uid: string): Watch<User | null> {
    return watchDocument(doc(this.db, 'users', uid));
  }

  watchOrganization(orgId: string): Watch<Organization | null> {
    return watchDocument(doc(this.db, 'organizations', orgId));
  }

  watchRates(): Watch<Rates | null> {
    return watchDocument(doc(this.db, 'rates', 'latest'));
  }

  watchAccounts(orgId: string): Watch<Account[]> {
    return watchQuery(
      query(
        collection(this.db, 'accounts'),
        where('orgId', '==', orgId),
        orderBy('name')
      )
    );
  }

  watchMovements(
    orgId: string,
    accountId: string,
    date: PlainDate
  ): Watch<Movement[]> {
    return watchQuery(
      query(
        collection(this.db, 'accounts', accountId, 'movements'),
        where('orgId', '==', orgId),
        where('bookingDate', '==', date),
        orderBy('time'),
        orderBy('sequence')
      )
    );
  }

  watchPayment(paymentId: string): Watch<Payment | null> {
    return watchDocument(doc(this.db, 'payments', paymentId));
  }

  watchPayments(
    orgId: string,
    status: PaymentStatus,
    maxCount: number
  ): Watch<Payment[]> {
    if (isAwaitingDecision({ status })) {
      return watchQuery(
        query(
          collection(this.db, 'payments'),
          where('orgId', '==', orgId),
          where('status', '==', status),
          orderBy('valueDate'),
          orderBy('createdAt'),
          limit(maxCount)
        )
      );
    }
    return watchQuery(
      query(
        collection(this.db, 'payments'),
        where('orgId', '==', orgId),
        where('status', '==', status),
        orderBy('updatedAt', 'desc'),
        limit(maxCount)
      )
    );
  }

  watchReleasedToPayee(orgId: string, payeeNameKey: string): Watch<Payment[]> {
    return watchQuery(
      query(
        collection(this.db, 'payments'),
        where('orgId', '==', orgId),
        where('status', '==', 'released'),
        where('payeeNameKey', '==', payeeNameKey),
        orderBy('updatedAt', 'desc'),
        limit(EARLIER_PAYMENT_COUNT)
      )
    );
  }

  watchReleasedByPayeePrefix(orgId: string, prefix: string): Watch<Payment[]> {
    return watchQuery(
      query(
        collection(this.db, 'payments'),
        where('orgId', '==', orgId),
        where('status', '==', 'released'),
        where('payeeNameKey', '>=', prefix),
        where('payeeNameKey', '<', prefix + LAST_CHARACTER),
        orderBy('payeeNameKey'),
        orderBy('updatedAt', 'desc'),
        limit(RECENT_RECORD_COUNT)
      )
    );
  }

  watchTrail(orgId: string, paymentId: string): Watch<ApprovalAction[]> {
    return watchQuery(
      query(
        collection(this.db, 'payments', paymentId, 'approvals'),
        where('orgId', '==', orgId),
        orderBy('version')
      )
    );
  }

  watchNotifications(uid: string): Watch<Notification[]> {
    return watchQuery(
      query(
        collection(this.db, 'notifications'),
        where('userId', '==', uid),
        orderBy('sentAt', 'desc'),
        limit(RECENT_RECORD_COUNT)
      )
    );
  }

  watchPendingRequests(orgId: string): Watch<UserRequest[]> {
    return watchQuery(
      query(
        collection(this.db, 'userRequests'),
        where('orgId', '==', orgId),
        where('status', '==', 'pending'),
        orderBy('createdAt')
      )
    );
  }

  watchRecentRequests(orgId: string): Watch<UserRequest[]> {
    return watchQuery(
      query(
        collection(this.db, 'userRequests'),
        where('orgId', '==', orgId),
        orderBy('createdAt', 'desc'),
        limit(RECENT_RECORD_COUNT)
      )
    );
  }

  watchMembers(orgId: string): Watch<User[]> {
    return watchQuery(
      query(
        collection(this.db, 'users'),
        where('orgId', '==', orgId),
        where('status', 'in', ['active', 'suspended']),
        orderBy('displayName')
      )
    );
  }

  watchUserChanges(orgId: string, uid: string): Watch<UserChange[]> {
    return watchQuery(
      query(
        collection(this.db, 'users', uid, 'changes'),
        where('orgId', '==', orgId),
        orderBy('at', 'desc')
      )
    );
  }

  // Writes use transactions, which fail offline where a plain write would be queued.

  savePreferences(
    uid: string,
    preferences: Partial<Preferences>
  ): Promise<void> {
    return runTransaction(this.db, async (transaction) => {
      transaction.update(doc(this.db, 'users', uid), preferences);
    }).catch(throwUnreachable);
  }

  markNotificationsRead(notificationIds: string[]): Promise<void> {
    return runTransaction(this.db, async (transaction) => {
      for (const id of notificationIds) {
        transaction.update(doc(this.db, 'notifications', id), { read: true });
      }
    }).catch(throwUnreachable);
  }

  saveDeviceToken(token: DeviceToken): Promise<void> {
    return runTransaction(this.db, async (transaction) => {
      transaction.set(doc(this.db, 'deviceTokens', token.id), token);
    }).catch(throwUnreachable);
  }

  /** Skips the SDK's reconnection backoff, which grows to a minute. */
  async reconnect(): Promise<void> {
    await disableNetwork(this.db);
    await enableNetwork(this.db);
  }
}
