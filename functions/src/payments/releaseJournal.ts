import { pick } from 'es-toolkit';
import type { Payment } from '../../../domain';
import type { ServerContext } from '../core/context';
import { PAYEE_PAYMENT_FIELDS, type PayeePayment } from '../core/records';
import { runTransaction, type BufferedTransaction } from '../core/transaction';
import { getPayeeRefs, recordRelease } from './payeeHistory';

// Updating two payee records for each payment would double the cost of a batch
// release. A release appends to its organization's journal instead, and a submit
// applies the journal before it reads any history, so no release is ever missed.

// Keeps the journal under Firestore's document limit if the trigger falls behind.
const MAX_JOURNAL_LENGTH = 200;

function toJournalEntry(payment: Payment): PayeePayment {
  return pick(payment, PAYEE_PAYMENT_FIELDS);
}

/** Moves the journal's releases into the payee records. */
export async function applyJournal(
  transaction: BufferedTransaction,
  orgId: string
): Promise<void> {
  const journalRef = transaction.collections.releaseJournals.doc(orgId);
  const journal = await transaction.read(journalRef);
  if (!journal) {
    return;
  }
  await transaction.preload(
    journal.payments.flatMap((payment) => getPayeeRefs(transaction, payment))
  );
  for (const payment of journal.payments) {
    await recordRelease(transaction, payment);
  }
  transaction.delete(journalRef);
}

export async function appendToJournal(
  transaction: BufferedTransaction,
  orgId: string,
  releasedPayments: Payment[]
): Promise<void> {
  const journalRef = transaction.collections.releaseJournals.doc(orgId);
  const journal = await transaction.read(journalRef);
  const payments = [
    ...(journal?.payments ?? []),
    ...releasedPayments.map(toJournalEntry),
  ];
  transaction.set(journalRef, { payments });
  if (payments.length > MAX_JOURNAL_LENGTH) {
    await applyJournal(transaction, orgId);
  }
}

export function flushJournal(
  context: ServerContext,
  orgId: string
): Promise<void> {
  return runTransaction(context, (transaction) =>
    applyJournal(transaction, orgId)
  );
}
