import {
  getAvailableApproval,
  hasRole,
  type Entitlement,
  type Payment,
} from '../../domain';
import type { DataState, PaymentWindows, WindowStatus } from './dataStore';

export const PAGE_SIZE = 50;

export interface PaymentList {
  payments: Payment[];
  /** The window to grow for the next rows. Null when the list is complete. */
  nextWindow: WindowStatus | null;
}

/** The order of Firestore's query for payments that await a decision. */
function compareByValueDate(left: Payment, right: Payment): number {
  if (left.valueDate !== right.valueDate) {
    return left.valueDate < right.valueDate ? -1 : 1;
  }
  return left.createdAt - right.createdAt;
}

export function listByStatus(
  windows: PaymentWindows,
  status: WindowStatus
): PaymentList | null {
  const window = windows[status];
  return window
    ? { payments: window.payments, nextWindow: window.hasMore ? status : null }
    : null;
}

/**
 * What `user` can authorize or release, earliest value date first. The list
 * stops where the first incomplete window ends, so that growing it only appends.
 */
export function listNeedsAction(
  windows: PaymentWindows,
  user: Entitlement
): PaymentList | null {
  const lists = [
    ...(hasRole(user, 'authorizer')
      ? [listByStatus(windows, 'pending_authorization')]
      : []),
    ...(hasRole(user, 'releaser') ? [listByStatus(windows, 'authorized')] : []),
  ];
  if (!lists.every((list) => list !== null)) {
    return null;
  }
  let payments = lists
    .flatMap((list) => list.payments)
    .sort(compareByValueDate);
  let nextWindow: WindowStatus | null = null;
  for (const list of lists.filter((candidate) => candidate.nextWindow)) {
    const lastLoaded = list.payments.at(-1);
    const loadedCount = lastLoaded ? payments.indexOf(lastLoaded) + 1 : 0;
    if (!lastLoaded || loadedCount > 0) {
      payments = payments.slice(0, loadedCount);
      nextWindow = list.nextWindow;
    }
  }
  return {
    payments: dropOutdatedCopies(payments).filter((payment) =>
      getAvailableApproval(user, payment)
    ),
    nextWindow,
  };
}

/** Each window has its own listener, so a payment can briefly be in two. */
export function dropOutdatedCopies(payments: Payment[]): Payment[] {
  const newestById = new Map<string, Payment>();
  for (const payment of payments) {
    if (payment.version > (newestById.get(payment.id)?.version ?? 0)) {
      newestById.set(payment.id, payment);
    }
  }
  return [...newestById.values()];
}

export function listLoadedPayments(windows: PaymentWindows): Payment[] {
  return dropOutdatedCopies(
    Object.values(windows).flatMap(({ payments }) => payments)
  );
}

/** The newest copy of a payment that the app holds. */
export function findPayment(
  { windows, repliedPayments }: Pick<DataState, 'windows' | 'repliedPayments'>,
  paymentId: string
): Payment | undefined {
  const copies = [
    ...Object.values(windows).map(({ payments }) =>
      payments.find(({ id }) => id === paymentId)
    ),
    repliedPayments[paymentId]?.payment,
  ];
  return dropOutdatedCopies(copies.filter((copy) => copy !== undefined))[0];
}
