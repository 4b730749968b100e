import Big from 'big.js';
import { groupBy, sortBy } from 'es-toolkit';
import { isDeepStrictEqual } from 'node:util';
import { toDecimal, type Account, type Timestamp } from '../../../domain';
import { generateId } from '../core/crypto';
import type { StoredMovement } from './records';
import {
  isIncludedInBalance,
  type Entry,
  type ResolvedStatement,
} from './resolveStatement';

export interface MergeInput {
  statement: ResolvedStatement;
  /** True when the statement's balances replace the account's. */
  isNewest: boolean;
  account: Account;
  storedMovements: StoredMovement[];
  /** The payments that were released from this account. */
  releasedPaymentIds: ReadonlySet<string>;
}

interface MatchedEntry extends Entry {
  storedMovement: StoredMovement | undefined;
}

function getMatchKey({ bookingDate, amount }: Entry | StoredMovement): string {
  return `${bookingDate} ${amount}`;
}

/** `entry` and `movement` have the same match key. */
function isSameBooking(entry: Entry, movement: StoredMovement): boolean {
  if (entry.bankReference && movement.bankReference) {
    return entry.bankReference === movement.bankReference;
  }
  if (entry.paymentIds.length > 0 && movement.paymentId) {
    return entry.paymentIds.includes(movement.paymentId);
  }
  const hasOtherTime =
    entry.hasTimeOfDay && movement.hasTimeOfDay && entry.time !== movement.time;
  return entry.description === movement.description && !hasOtherTime;
}

/** Matches one to one, so that identical entries of a statement stay separate movements. */
function matchEntries({ statement, storedMovements }: MergeInput): {
  entries: MatchedEntry[];
  otherMovements: StoredMovement[];
} {
  const candidatesByKey = groupBy(storedMovements, getMatchKey);
  const entries = statement.entries.map((entry): MatchedEntry => {
    const candidates = candidatesByKey[getMatchKey(entry)] ?? [];
    const index = candidates.findIndex((movement) =>
      isSameBooking(entry, movement)
    );
    const [storedMovement] = index < 0 ? [] : candidates.splice(index, 1);
    // An end-of-day statement often omits the time that an intraday report gave.
    const { time, hasTimeOfDay } = storedMovement?.hasTimeOfDay
      ? storedMovement
      : entry;
    return { ...entry, time, hasTimeOfDay, storedMovement };
  });
  return {
    entries: sortBy(entries, ['time']),
    otherMovements: Object.values(candidatesByKey).flat(),
  };
}

function sumAmounts(items: Pick<Entry, 'amount'>[]): Big {
  return items.reduce((total, { amount }) => total.plus(amount), Big(0));
}

/** The ledger balance before the first entry, from the statement's balance or else the account's. */
function computeOpeningBalance(
  { statement, account }: MergeInput,
  entries: Entry[],
  otherMovements: StoredMovement[]
): Big | null {
  const startTime = entries[0]?.time ?? 0;
  const sumMovementsSince = (balanceTime: Timestamp): Big =>
    sumAmounts(
      otherMovements.filter(
        ({ time }) => time > balanceTime && time <= startTime
      )
    );

  if (statement.ledgerBalance !== null) {
    const includedEntries = entries.filter((entry) =>
      isIncludedInBalance(entry, statement)
    );
    return includedEntries.length > 0
      ? Big(statement.ledgerBalance).minus(sumAmounts(includedEntries))
      : Big(statement.ledgerBalance).plus(
          sumMovementsSince(statement.balanceTime)
        );
  }
  const { ledgerBalance, updatedAt } = account;
  return ledgerBalance !== null && updatedAt !== null && updatedAt < startTime
    ? Big(ledgerBalance).plus(sumMovementsSince(updatedAt))
    : null;
}

/** At equal times, an older statement's entries precede `otherMovements` and any other's follow them. */
function getFirstSequence(
  { statement, isNewest }: MergeInput,
  otherMovements: StoredMovement[]
): number {
  const sequences = otherMovements.map(({ sequence }) => sequence);
  if (sequences.length === 0) {
    return 0;
  }
  const isOlder = !isNewest && statement.ledgerBalance !== null;
  return isOlder
    ? sequences.reduce((a, b) => Math.min(a, b)) - statement.entries.length
    : sequences.reduce((a, b) => Math.max(a, b)) + 1;
}

/** A batch entry links to no single payment. */
function findPaymentId(
  { paymentIds }: Entry,
  releasedPaymentIds: ReadonlySet<string>
): string | undefined {
  return paymentIds.length === 1
    ? paymentIds.find((id) => releasedPaymentIds.has(id))
    : undefined;
}

/**
 * Returns the movements to write. The newest statement replaces the movements
 * that it repeats; any other only fills in what they lack.
 */
export function mergeMovements(input: MergeInput): StoredMovement[] {
  const { account, isNewest, releasedPaymentIds } = input;
  const { entries, otherMovements } = matchEntries(input);
  const firstSequence = getFirstSequence(input, otherMovements);
  const changedMovements: StoredMovement[] = [];
  let balance = computeOpeningBalance(input, entries, otherMovements);

  for (const [index, entry] of entries.entries()) {
    const { storedMovement } = entry;
    let movement: StoredMovement = {
      id: storedMovement?.id ?? generateId(),
      orgId: account.orgId,
      accountId: account.id,
      time: entry.time,
      hasTimeOfDay: entry.hasTimeOfDay,
      bookingDate: entry.bookingDate,
      sequence: firstSequence + index,
      amount: entry.amount,
      description: entry.description,
      runningBalance:
        balance && toDecimal(balance.plus(entry.amount), account.currency),
      paymentId:
        storedMovement?.paymentId ??
        findPaymentId(entry, releasedPaymentIds) ??
        null,
      bankReference: storedMovement?.bankReference ?? entry.bankReference,
    };
    if (storedMovement && !isNewest) {
      movement = {
        ...storedMovement,
        runningBalance:
          storedMovement.runningBalance ?? movement.runningBalance,
        paymentId: movement.paymentId,
      };
    }
    if (!isDeepStrictEqual(movement, storedMovement)) {
      changedMovements.push(movement);
    }
    balance =
      movement.runningBalance === null ? null : Big(movement.runningBalance);
  }
  return changedMovements;
}
