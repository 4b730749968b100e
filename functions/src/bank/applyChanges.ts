import Big from 'big.js';
import {
  listAmounts,
  sumByCurrency,
  type AmountsByCurrency,
} from '../../../domain';
import type { ServerContext } from '../core/context';
import { runTransaction } from '../core/transaction';
import { getBankCollections } from './collections';
import { requireInTransaction } from './documents';
import type { ImportPlan } from './planImport';
import type { ResolvedStatement } from './resolveStatement';

/** Omits a currency whose total becomes zero. */
function subtractAmounts(
  totals: AmountsByCurrency,
  amounts: AmountsByCurrency
): AmountsByCurrency {
  const negatedAmounts = listAmounts(amounts).map(({ amount, currency }) => ({
    amount: `-${amount}`,
    currency,
  }));
  return Object.fromEntries(
    Object.entries(sumByCurrency(negatedAmounts, totals)).filter(
      ([, total]) => !Big(total).eq(0)
    )
  );
}

/** Writes `changes` atomically. Returns false, and writes nothing, when `revision` is stale. */
export function applyChanges(
  context: ServerContext,
  statement: ResolvedStatement,
  { revision, changes }: ImportPlan
): Promise<boolean> {
  const { id, number, currency } = statement.account;
  const { getImportStateRef, getMovements } = getBankCollections(context.db);
  const stateRef = getImportStateRef(number, currency);
  const movements = getMovements(id);

  return runTransaction(context, async (transaction) => {
    const { accounts, instructions } = transaction.collections;
    const accountRef = accounts.doc(id);
    const instructionRefs = changes
      .filter((change) => change.kind === 'booking')
      .map(({ paymentId }) => instructions.doc(paymentId));
    await transaction.preload([stateRef, accountRef, ...instructionRefs]);
    const state = await requireInTransaction(transaction, stateRef);
    const account = await requireInTransaction(transaction, accountRef);
    if (state.revision !== revision) {
      return false;
    }

    for (const change of changes) {
      switch (change.kind) {
        case 'movement':
          transaction.set(movements.doc(change.movement.id), change.movement);
          break;
        case 'booking': {
          const instructionRef = instructions.doc(change.paymentId);
          const instruction = await requireInTransaction(
            transaction,
            instructionRef
          );
          transaction.set(instructionRef, {
            ...instruction,
            bookedAt: change.bookedAt,
          });
          state.deferredDebits = sumByCurrency(
            [instruction],
            state.deferredDebits
          );
          state.deferredUntil = Math.max(
            state.deferredUntil,
            change.includedAt
          );
          break;
        }
        case 'balance':
          account.ledgerBalance = statement.ledgerBalance;
          account.availableBalance = statement.availableBalance;
          account.updatedAt = statement.balanceTime;
          state.balanceSortKey = statement.sortKey;
          state.statementHashes = change.statementHashes;
          break;
      }
    }
    // Releasing a debit before the balance includes it would overstate what is available.
    if ((account.updatedAt ?? 0) >= state.deferredUntil) {
      account.unbookedDebits = subtractAmounts(
        account.unbookedDebits,
        state.deferredDebits
      );
      state.deferredDebits = {};
    }
    transaction.set(accountRef, account);
    transaction.set(stateRef, { ...state, revision: revision + 1 });
    return true;
  });
}
