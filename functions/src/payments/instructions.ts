import {
  AppError,
  getDateInZone,
  pickPaymentFields,
  sumByCurrency,
  type Payment,
} from '../../../domain';
import type { Scope } from '../access/guard';

/** Orders the bank to execute `payment`, and counts it against its account until it is booked. */
export async function writeInstruction(
  { transaction, organization }: Scope,
  payment: Payment
): Promise<void> {
  const { accounts, instructions } = transaction.collections;
  const accountRef = accounts.doc(payment.debitAccountId);
  const account = await transaction.read(accountRef);
  if (!account) {
    throw new AppError('account_not_found');
  }
  const today = getDateInZone(transaction.now, organization.timeZone);
  transaction.set(instructions.doc(payment.id), {
    ...pickPaymentFields(payment),
    id: payment.id,
    orgId: payment.orgId,
    debtorName: organization.name,
    debitAccountNumber: account.number,
    debitBankCode: account.bankCode,
    debitCurrency: account.currency,
    executionDate: payment.valueDate < today ? today : payment.valueDate,
    releasedBy: payment.updatedBy,
    releasedAt: transaction.now,
    messageId: null,
    bookedAt: null,
  });
  transaction.set(accountRef, {
    ...account,
    unbookedDebits: sumByCurrency([payment], account.unbookedDebits),
  });
}
