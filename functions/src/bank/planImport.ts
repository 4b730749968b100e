import { chunk, sortBy, uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { getDateInZone, type Account, type Timestamp } from '../../../domain';
import { getCollections } from '../core/collections';
import type { Instruction } from '../core/records';
import { getBankCollections } from './collections';
import { listDocuments, requireDocument } from './documents';
import { mergeMovements } from './mergeMovements';
import type { ImportState, StoredMovement } from './records';
import {
  isIncludedInBalance,
  type ResolvedStatement,
} from './resolveStatement';

const READ_BATCH_SIZE = 500;

interface Booking {
  kind: 'booking';
  paymentId: string;
  bookedAt: Timestamp;
  /** The earliest balance time that includes the payment. */
  includedAt: Timestamp;
}

export type Change =
  | { kind: 'movement'; movement: StoredMovement; isNew: boolean }
  | Booking
  | { kind: 'balance'; statementHashes: string[] };

export interface ImportPlan {
  /** The plan is valid while the account's import state has this revision. */
  revision: number;
  changes: Change[];
}

function compareSortKeys(left: number[], right: number[]): number {
  return (
    left
      .map((value, index) => value - (right[index] ?? -Infinity))
      .find((difference) => difference !== 0) ?? 0
  );
}

function planBalance(
  statement: ResolvedStatement,
  state: ImportState
): Change[] {
  const order = compareSortKeys(statement.sortKey, state.balanceSortKey);
  const appliedHashes = order === 0 ? state.statementHashes : [];
  return statement.hasBalance &&
    order >= 0 &&
    !appliedHashes.includes(statement.hash)
    ? [{ kind: 'balance', statementHashes: [...appliedHashes, statement.hash] }]
    : [];
}

function listBookings(statement: ResolvedStatement): Booking[] {
  const bookings = statement.entries.flatMap((entry) =>
    entry.paymentIds.map((paymentId): Booking => ({
      kind: 'booking',
      paymentId,
      bookedAt: entry.time,
      includedAt: isIncludedInBalance(entry, statement)
        ? Math.min(entry.time, statement.balanceTime)
        : entry.time,
    }))
  );
  return uniqBy(bookings, ({ paymentId }) => paymentId);
}

async function readStoredMovements(
  db: Firestore,
  { entries, ledgerBalance, timeZone }: ResolvedStatement,
  account: Account
): Promise<StoredMovement[]> {
  if (entries.length === 0) {
    return [];
  }
  const dates = entries.map(({ bookingDate }) => bookingDate);
  // Running balances then count on from the account's last balance.
  if (ledgerBalance === null && account.updatedAt !== null) {
    dates.push(getDateInZone(account.updatedAt, timeZone));
  }
  dates.sort();
  const movements = await listDocuments(
    getBankCollections(db)
      .getMovements(account.id)
      .where('bookingDate', '>=', dates.at(0))
      .where('bookingDate', '<=', dates.at(-1))
  );
  return sortBy(movements, ['time', 'sequence']);
}

async function readInstructions(
  db: Firestore,
  paymentIds: string[]
): Promise<Instruction[]> {
  const { instructions } = getCollections(db);
  const batches = await Promise.all(
    chunk(paymentIds, READ_BATCH_SIZE).map((ids) =>
      db.getAll(...ids.map((id) => instructions.doc(id)))
    )
  );
  return batches
    .flat()
    .flatMap((snapshot) => (snapshot.data() as Instruction | undefined) ?? []);
}

/** Lists what differs between `statement` and the database, with the balance last. Writes nothing. */
export async function planImport(
  db: Firestore,
  statement: ResolvedStatement
): Promise<ImportPlan> {
  const { id, number, currency } = statement.account;
  // Read first, so that `revision` covers every later read.
  const state = await requireDocument(
    getBankCollections(db).getImportStateRef(number, currency)
  );
  const account = await requireDocument(getCollections(db).accounts.doc(id));
  const bookings = listBookings(statement);
  const [storedMovements, instructions] = await Promise.all([
    readStoredMovements(db, statement, account),
    readInstructions(
      db,
      bookings.map(({ paymentId }) => paymentId)
    ),
  ]);
  const instructionsById = new Map(
    instructions
      .filter(({ debitAccountId }) => debitAccountId === id)
      .map((instruction) => [instruction.id, instruction])
  );

  const balanceChanges = planBalance(statement, state);
  const storedIds = new Set(storedMovements.map((movement) => movement.id));
  const movementChanges = mergeMovements({
    statement,
    isNewest: balanceChanges.length > 0,
    account,
    storedMovements,
    releasedPaymentIds: new Set(instructionsById.keys()),
  }).map((movement): Change => ({
    kind: 'movement',
    movement,
    isNew: !storedIds.has(movement.id),
  }));
  const bookingChanges = bookings.filter(
    ({ paymentId }) => instructionsById.get(paymentId)?.bookedAt === null
  );

  return {
    revision: state.revision,
    changes: [...movementChanges, ...bookingChanges, ...balanceChanges],
  };
}
