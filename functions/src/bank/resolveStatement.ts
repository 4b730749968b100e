import Big from 'big.js';
import {
  AppError,
  DAY_MS,
  getDateInZone,
  toDecimal,
  type Account,
  type Decimal,
  type Timestamp,
} from '../../../domain';
import { getCollections } from '../core/collections';
import type { ServerContext } from '../core/context';
import { hashValues } from '../core/crypto';
import { getBankCollections } from './collections';
import { requireDocument } from './documents';
import type { StoredMovement } from './records';
import type { Statement, StatementMovement } from './statement';
import {
  hasTimeOfDay,
  resolveBalanceTime,
  resolveTime,
} from './statementTimes';

const PAYMENT_ID = /^[0-9a-f]{32}$/;
// Banks date a weekend's or holiday's statement on the next business day.
const MAX_FUTURE_OFFSET_MS = 5 * DAY_MS;

export interface Entry extends Pick<
  StoredMovement,
  | 'time'
  | 'hasTimeOfDay'
  | 'bookingDate'
  | 'amount'
  | 'description'
  | 'bankReference'
> {
  /** The end-to-end IDs of a debit that have the form of a payment ID. */
  paymentIds: string[];
}

/** A statement with its account found, and its times and amounts canonical. */
export interface ResolvedStatement extends Pick<
  Account,
  'ledgerBalance' | 'availableBalance'
> {
  account: Pick<Account, 'id' | 'orgId' | 'number' | 'currency'>;
  timeZone: string;
  hasBalance: boolean;
  balanceTime: Timestamp;
  isIntraday: boolean;
  sortKey: number[];
  hash: string;
  entries: Entry[];
}

export function isIncludedInBalance(
  entry: Entry,
  statement: ResolvedStatement
): boolean {
  return (
    statement.hasBalance &&
    (!statement.isIntraday || entry.time <= statement.balanceTime)
  );
}

function resolveEntry(
  movement: StatementMovement,
  currency: string,
  timeZone: string
): Entry {
  const time = resolveTime(movement.time, timeZone);
  const amount = Big(movement.amount);
  // A credit with a payment's ID is a return or the payee's side, not its booking.
  const endToEndIds = amount.lt(0) ? (movement.endToEndIds ?? []) : [];
  return {
    time,
    hasTimeOfDay: hasTimeOfDay(movement.time),
    bookingDate: getDateInZone(time, timeZone),
    amount: toDecimal(amount, currency),
    description: movement.description,
    bankReference: movement.bankReference ?? null,
    paymentIds: endToEndIds
      .map((id) => id.toLowerCase())
      .filter((id) => PAYMENT_ID.test(id)),
  };
}

function resolveBalance(
  balance: Decimal | null,
  currency: string
): Decimal | null {
  return balance === null ? null : toDecimal(Big(balance), currency);
}

/** Throws for a statement that cannot be imported. Writes nothing. */
export async function resolveStatement(
  { db, now }: ServerContext,
  statement: Statement
): Promise<ResolvedStatement> {
  const { account: number, currency, creationTime } = statement;
  const { accounts, organizations } = getCollections(db);
  const { accountId } = await requireDocument(
    getBankCollections(db).getImportStateRef(number, currency),
    `No account has number=${number} and currency=${currency}`
  );
  const account = await requireDocument(accounts.doc(accountId));
  const { timeZone } = await requireDocument(organizations.doc(account.orgId));

  const balanceTime = resolveBalanceTime(statement, timeZone);
  const entries = statement.movements.map((movement) =>
    resolveEntry(movement, currency, timeZone)
  );
  const latestTime = entries.reduce(
    (maxTime, { time }) => Math.max(maxTime, time),
    balanceTime
  );
  // A future statement would make every correct one look older.
  if (latestTime > now() + MAX_FUTURE_OFFSET_MS) {
    throw new AppError(
      'invalid_input',
      `The statement of account ${number} has the date ${getDateInZone(latestTime, timeZone)}, which is in the future`
    );
  }
  return {
    account,
    timeZone,
    ledgerBalance: resolveBalance(statement.ledgerBalance, currency),
    availableBalance: resolveBalance(statement.availableBalance, currency),
    hasBalance:
      (statement.ledgerBalance ?? statement.availableBalance) !== null,
    balanceTime,
    isIntraday: statement.isIntraday ?? false,
    sortKey: [
      balanceTime,
      resolveTime(creationTime ?? balanceTime, timeZone),
      statement.sequenceNumber ?? 0,
      statement.pageNumber ?? 0,
    ],
    hash: hashValues(JSON.stringify(statement)),
    entries,
  };
}
