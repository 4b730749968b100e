import Big from 'big.js';
import {
  getCurrentRisk,
  getPaymentDenial,
  type Decision,
  type DecisionItem,
  type DecisionResult,
  type ErrorCode,
  type OperationInput,
  type Payment,
  type User,
} from '../../../domain';
import {
  defineGuardedOperation,
  requireProof,
  type Scope,
} from '../access/guard';
import { writeInstruction } from './instructions';
import { getPayeeRefs, recordRejection } from './payeeHistory';
import { recordAction } from './recordAction';
import { appendToJournal } from './releaseJournal';

function matchesReviewedItem(payment: Payment, item: DecisionItem): boolean {
  return (
    payment.version === item.version &&
    payment.amount === item.amount &&
    payment.currency === item.currency &&
    payment.beneficiaryAccount === item.beneficiaryAccount
  );
}

function getTypedAmountError(
  payment: Payment,
  { typedAmount }: DecisionItem
): ErrorCode | null {
  if (!typedAmount) {
    return 'typed_amount_required';
  }
  return Big(typedAmount).eq(payment.amount) ? null : 'typed_amount_mismatch';
}

function getItemError(
  user: User,
  payment: Payment,
  action: Decision,
  item: DecisionItem
): ErrorCode | null {
  if (!matchesReviewedItem(payment, item)) {
    return 'version_conflict';
  }
  const denial = getPaymentDenial(user, payment, action);
  if (denial) {
    return denial;
  }
  return payment.riskFlag && action !== 'reject'
    ? getTypedAmountError(payment, item)
    : null;
}

async function decideItem(
  scope: Scope,
  input: OperationInput<'decidePayments'>,
  item: DecisionItem
): Promise<DecisionResult> {
  const { transaction, user, organization } = scope;
  const { paymentId } = item;
  const stored = await transaction.read(
    transaction.collections.payments.doc(paymentId)
  );
  if (stored?.orgId !== user.orgId) {
    return { paymentId, ok: false, error: 'not_found', payment: null };
  }
  const payment = { ...stored, ...getCurrentRisk(stored, organization.roster) };
  const error = getItemError(user, payment, input.action, item);
  if (error) {
    return { paymentId, ok: false, error, payment: stored };
  }
  return { paymentId, ok: true, payment: recordAction(scope, payment, input) };
}

async function completeReleases(
  scope: Scope,
  payments: Payment[]
): Promise<void> {
  const { transaction, organization } = scope;
  const { accounts, releaseJournals } = transaction.collections;
  await transaction.preload([
    releaseJournals.doc(organization.id),
    ...payments.map(({ debitAccountId }) => accounts.doc(debitAccountId)),
  ]);
  for (const payment of payments) {
    await writeInstruction(scope, payment);
  }
  await appendToJournal(transaction, organization.id, payments);
}

async function completeRejections(
  { transaction }: Scope,
  payments: Payment[]
): Promise<void> {
  await transaction.preload(
    payments.map((payment) => getPayeeRefs(transaction, payment)[0])
  );
  for (const payment of payments) {
    await recordRejection(transaction, payment);
  }
}

/** Decides a batch in one transaction. A refused item does not stop the others. */
export const decidePayments = defineGuardedOperation({
  name: 'decidePayments',
  access: 'entitled',
  listPreloads: ({ payments }, { items }) =>
    items.map(({ paymentId }) => payments.doc(paymentId)),
  async execute(scope, input) {
    // A rejection only stops money, so it needs no step-up.
    if (input.action !== 'reject') {
      requireProof(scope);
    }
    const results: DecisionResult[] = [];
    for (const item of input.items) {
      results.push(await decideItem(scope, input, item));
    }
    const decidedPayments = results.flatMap((result) =>
      result.ok ? result.payment : []
    );
    if (input.action === 'release' && decidedPayments.length > 0) {
      await completeReleases(scope, decidedPayments);
    } else if (input.action === 'reject') {
      await completeRejections(scope, decidedPayments);
    }
    return { results };
  },
});
