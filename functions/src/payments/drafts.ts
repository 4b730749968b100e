import {
  AppError,
  assessRisk,
  convertAmount,
  EMPTY_RATES,
  getDateInZone,
  getPayeeAccountKey,
  getPayeeNameKey,
  getPaymentDenial,
  getRequiredAuthorizations,
  haveEqualFields,
  NO_RISK,
  validatePaymentFields,
  type Account,
  type Payment,
  type PaymentAction,
  type PaymentFields,
  type Rates,
} from '../../../domain';
import { defineGuardedOperation, type Scope } from '../access/guard';
import { generateId } from '../core/crypto';
import { readPayeeHistory, recordSubmission } from './payeeHistory';
import { recordAction } from './recordAction';
import { applyJournal } from './releaseJournal';

type PaymentContent = PaymentFields &
  Pick<
    Payment,
    | 'reportingAmount'
    | 'requiredAuthorizations'
    | 'payeeNameKey'
    | 'payeeAccountKey'
  >;

// The schema admits only canonical decimals, which every locale reads alike.
const WIRE_LOCALE = 'en';

function requirePermission(
  { user }: Scope,
  payment: Payment,
  action: PaymentAction
): void {
  const denial = getPaymentDenial(user, payment, action);
  if (denial) {
    throw new AppError(denial);
  }
}

async function readReviewedPayment(
  { transaction, user }: Scope,
  { paymentId, version }: { paymentId: string; version: number }
): Promise<Payment> {
  const payment = await transaction.read(
    transaction.collections.payments.doc(paymentId)
  );
  if (payment?.orgId !== user.orgId) {
    throw new AppError('not_found');
  }
  if (payment.version !== version) {
    throw new AppError('version_conflict');
  }
  return payment;
}

async function readDebitAccount(
  { transaction, user }: Scope,
  accountId: string
): Promise<Account> {
  const account = await transaction.read(
    transaction.collections.accounts.doc(accountId)
  );
  if (account?.orgId !== user.orgId) {
    throw new AppError('account_not_found');
  }
  return account;
}

function buildContent(
  { transaction, organization }: Scope,
  entry: PaymentFields,
  rates: Rates
): PaymentContent {
  const today = getDateInZone(transaction.now, organization.timeZone);
  const validation = validatePaymentFields(entry, today, WIRE_LOCALE);
  if (!validation.ok) {
    // A valid form can become invalid at midnight, so that case has its own code.
    const code =
      validation.errors.valueDate === 'date_in_past'
        ? 'value_date_in_past'
        : 'invalid_input';
    throw new AppError(code, `fields: ${JSON.stringify(validation.errors)}`);
  }
  const fields = validation.value;
  const reportingAmount = convertAmount(
    fields,
    organization.reportingCurrency,
    rates
  );
  return {
    ...fields,
    reportingAmount,
    requiredAuthorizations: getRequiredAuthorizations(reportingAmount),
    payeeNameKey: getPayeeNameKey(fields.beneficiaryName),
    payeeAccountKey: getPayeeAccountKey(fields),
  };
}

/** Version 0 is never stored: the first action makes it version 1. */
function buildUnsavedDraft(
  { transaction, user }: Scope,
  content: PaymentContent
): Payment {
  return {
    ...content,
    ...NO_RISK,
    id: generateId(),
    orgId: user.orgId,
    status: 'draft',
    authorizedBy: [],
    createdBy: user.id,
    createdByName: user.displayName,
    updatedBy: user.id,
    version: 0,
    createdAt: transaction.now,
    updatedAt: transaction.now,
  };
}

/** Creates or edits a draft and, with `submit`, submits it in the same transaction. */
export const savePayment = defineGuardedOperation({
  name: 'savePayment',
  access: 'entitled',
  listPreloads: ({ accounts, payments, latestRates }, { draft, fields }) => [
    latestRates,
    accounts.doc(fields.debitAccountId),
    ...(draft ? [payments.doc(draft.paymentId)] : []),
  ],
  async execute(scope, { requestId, draft, fields, submit }) {
    const { transaction } = scope;
    const rates =
      (await transaction.read(transaction.collections.latestRates)) ??
      EMPTY_RATES;
    const stored = draft && (await readReviewedPayment(scope, draft));
    const content = buildContent(scope, fields, rates);
    let payment = stored
      ? { ...stored, ...content }
      : buildUnsavedDraft(scope, content);
    requirePermission(scope, payment, submit ? 'submit' : 'edit');
    const debitAccount = await readDebitAccount(scope, content.debitAccountId);

    if (!submit || (stored && !haveEqualFields(stored, content))) {
      payment = recordAction(scope, payment, { action: 'edit', requestId });
    }
    if (submit) {
      await applyJournal(transaction, payment.orgId);
      const history = await readPayeeHistory(transaction, payment);
      const risk = assessRisk({
        payment,
        debitAccount,
        history,
        rates,
        now: transaction.now,
      });
      payment = recordAction(
        scope,
        { ...payment, ...risk },
        { action: 'submit', requestId }
      );
      await recordSubmission(transaction, payment);
    }
    return { payment };
  },
});

export const cancelPayment = defineGuardedOperation({
  name: 'cancelPayment',
  access: 'entitled',
  listPreloads: ({ payments }, { paymentId }) => [payments.doc(paymentId)],
  async execute(scope, input) {
    const draft = await readReviewedPayment(scope, input);
    requirePermission(scope, draft, 'cancel');
    return {
      payment: recordAction(scope, draft, {
        action: 'cancel',
        requestId: input.requestId,
      }),
    };
  },
});
