import type { AmountsByCurrency, Movement, Timestamp } from '../../../domain';

/** One for each account number and currency. No client may read or write it. */
export interface ImportState {
  accountId: string;
  /** Incremented by every import transaction, to detect a concurrent import. */
  revision: number;
  /** The sort key of the statement that set the account's balances. */
  balanceSortKey: number[];
  /** A hash of each statement that was applied with `balanceSortKey`. */
  statementHashes: string[];
  /** Booked payments that stay in `Account.unbookedDebits` until a balance includes them. */
  deferredDebits: AmountsByCurrency;
  /** The earliest balance time that includes all of `deferredDebits`. */
  deferredUntil: Timestamp;
}

/** The extra fields identify the entry when a later statement repeats it. */
export interface StoredMovement extends Movement {
  bankReference: string | null;
  /** False when the bank gave only a date: `time` is then the start of that day. */
  hasTimeOfDay: boolean;
}

/** One pain.001 message. No client may read or write it. */
export interface PaymentMessage {
  id: string;
  paymentCount: number;
  createdAt: Timestamp;
  /** Null until the message's file is complete. */
  writtenAt: Timestamp | null;
}
