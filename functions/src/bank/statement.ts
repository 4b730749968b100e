import type { Decimal, Timestamp } from '../../../domain';

/** Epoch milliseconds, or ISO 8601. Text without an offset is read in the organization's zone. */
export type StatementTime = Timestamp | string;

export interface StatementMovement {
  time: StatementTime;
  /** Negative for a debit. */
  amount: Decimal;
  description: string;
  bankReference?: string;
  /** A batch entry has several. */
  endToEndIds?: string[];
}

/** What the bank reports about one account, independent of the file format. */
export interface Statement {
  /** The account number. */
  account: string;
  currency: string;
  ledgerBalance: Decimal | null;
  availableBalance: Decimal | null;
  balanceTime: StatementTime;
  movements: StatementMovement[];
  /** An intraday report can list movements that its balances do not include yet. */
  isIntraday?: boolean;
  // These three order statements that have the same `balanceTime`.
  creationTime?: StatementTime;
  sequenceNumber?: number;
  pageNumber?: number;
}
