import Big from 'big.js';
import { compact } from 'es-toolkit';
import { setTimeout as sleep } from 'node:timers/promises';
import { convertAmount, EMPTY_RATES, toDecimal, type Decimal } from '../domain';
import { requireDocument } from '../functions/src/bank/documents';
import { importStatements } from '../functions/src/bank/importStatements';
import { getCollections } from '../functions/src/core/collections';
import type { ServerContext } from '../functions/src/core/context';

const BOOKING_DELAY_MS = 1500;

async function bookInstruction(
  context: ServerContext,
  paymentId: string
): Promise<void> {
  const { accounts, instructions, latestRates } = getCollections(context.db);
  const instruction = await requireDocument(instructions.doc(paymentId));
  // An imported statement may have booked it during the delay.
  if (instruction.bookedAt !== null) {
    return;
  }
  const account = await requireDocument(
    accounts.doc(instruction.debitAccountId)
  );
  const rates = (await latestRates.get()).data() ?? EMPTY_RATES;
  const debit = convertAmount(instruction, account.currency, rates);
  if (debit === null) {
    throw new Error(
      `No rate converts ${instruction.currency} to ${account.currency} for payment ${paymentId}`
    );
  }
  const subtractDebit = (balance: Decimal | null): Decimal =>
    toDecimal(Big(balance ?? 0).minus(debit), account.currency);
  // Later than the stored balance, which the import would otherwise keep.
  const time = Math.max(context.now(), (account.updatedAt ?? 0) + 1);

  await importStatements(context, [
    {
      account: account.number,
      currency: account.currency,
      ledgerBalance: subtractDebit(account.ledgerBalance),
      availableBalance: subtractDebit(
        account.availableBalance ?? account.ledgerBalance
      ),
      balanceTime: time,
      movements: [
        {
          time,
          amount: `-${debit}`,
          description: compact([
            instruction.beneficiaryName,
            instruction.reference,
          ]).join(' · '),
          endToEndIds: [paymentId],
        },
      ],
    },
  ]);
}

function reportError(error: Error): void {
  if (error.name !== 'AbortError') {
    console.error(`Stand-in bank: ${error.message}`);
  }
}

/** Books each released payment through the statement import. Returns a function that stops it. */
export function startStandInBank(context: ServerContext): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  // Sequential, because each booking computes its balance from the previous one.
  let queue = Promise.resolve();

  function enqueueBooking(paymentId: string): void {
    const dueAt = Date.now() + BOOKING_DELAY_MS;
    queue = queue
      .then(() => sleep(Math.max(0, dueAt - Date.now()), undefined, { signal }))
      .then(() => bookInstruction(context, paymentId))
      .catch(reportError);
  }

  const unsubscribe = getCollections(context.db)
    .instructions.where('bookedAt', '==', null)
    .onSnapshot((snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === 'added') {
          enqueueBooking(doc.id);
        }
      }
    }, reportError);

  return () => {
    unsubscribe();
    controller.abort();
  };
}
