import type { PlainDate, Timestamp } from '../dates';
import type { AmountsByCurrency, Decimal } from '../money/amounts';

export interface Account {
  id: string;
  orgId: string;
  name: string;
  number: string;
  bankCode: string;
  currency: string;
  /** Null until the bank reports a balance. */
  ledgerBalance: Decimal | null;
  availableBalance: Decimal | null;
  /** Released payments that the bank has not booked, by payment currency. */
  unbookedDebits: AmountsByCurrency;
  /** The time at which the bank says the balances held. */
  updatedAt: Timestamp | null;
}

export interface Movement {
  id: string;
  orgId: string;
  accountId: string;
  time: Timestamp;
  /** False when the bank gave only a date; `time` is then the start of that day. */
  hasTimeOfDay: boolean;
  /** The date of `time` in the organization's zone. */
  bookingDate: PlainDate;
  /** Orders movements that have the same `time`. */
  sequence: number;
  /** Negative for a debit. */
  amount: Decimal;
  description: string;
  /** Null when the bank has reported no balance to count from. */
  runningBalance: Decimal | null;
  paymentId: string | null;
}
