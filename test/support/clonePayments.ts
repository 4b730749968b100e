import { getPayeeNameKey } from '../../domain';
import { generateId } from '../../functions/src/core/crypto';
import { buildIban } from './team';

const BATCH_SIZE = 500;
const FIRST_PAYEE_INDEX = 100_000;

/** Stores copies of a real payment, each to its own payee. They sort before it in a list. */
export async function clonePayments(
  team,
  template,
  paymentCount,
  getOverrides = () => ({})
) {
  const payments = Array.from({ length: paymentCount }, (_, index) => {
    const beneficiaryName = `Vendor ${index + 1}`;
    const beneficiaryAccount = buildIban(FIRST_PAYEE_INDEX + index);
    return {
      ...template,
      id: generateId(),
      beneficiaryName,
      beneficiaryAccount,
      payeeNameKey: getPayeeNameKey(beneficiaryName),
      payeeAccountKey: beneficiaryAccount,
      reference: `COPY-${index + 1}`,
      createdAt: template.createdAt - paymentCount + index,
      ...getOverrides(index),
    };
  });
  for (let start = 0; start < paymentCount; start += BATCH_SIZE) {
    const batch = team.context.db.batch();
    payments
      .slice(start, start + BATCH_SIZE)
      .forEach((payment) =>
        batch.create(team.collections.payments.doc(payment.id), payment)
      );
    await batch.commit();
  }
  return payments;
}
